import { useState, type ReactNode } from 'react';
import { MODERATION_REASON_LENGTH } from '../../../domain/moderation/contracts';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { setUserSuspended } from '../../services/moderationService';
import { createUserSource } from '../../services/userService';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ReasonSheet from '../form/ReasonSheet';
import Panel from '../Panel';

interface SuspendAuthorButtonProps {
  userId: string;
  /** The complaint, post or message, whose case the suspension closes. */
  contentId: string;
}

export default function SuspendAuthorButton({
  userId,
  contentId,
}: SuspendAuthorButtonProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { formatAccountWithRole } = useAccountDescription();
  const account = useRemoteValue(createUserSource(firebase, userId)).value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function suspendAuthor(moderationReason: string): Promise<void> {
    await setUserSuspended(firebase, {
      userId,
      suspended: true,
      moderationReason,
      caseId: contentId,
    });
    showMessage('success', t('moderation.wasSuspended'));
  }

  if (!account) {
    return null;
  }
  // Suspending an account again removes the end date of an inherited suspension.
  const isSuspended = account.suspended && account.suspensionEndsAt === null;
  return (
    <>
      {!account.deleted && account.role !== 'admin' && (
        <AppButton
          isCompact
          variant="dangerTint"
          label={t(
            isSuspended
              ? 'moderation.authorSuspended'
              : 'moderation.suspendAuthor',
          )}
          isDisabled={isSuspended}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ReasonSheet
          title={t('moderation.suspendTitle')}
          hint={t('moderation.suspendHint')}
          submitLabel={t('moderation.suspend')}
          length={MODERATION_REASON_LENGTH}
          onSubmit={suspendAuthor}
          onClose={() => setIsSheetOpen(false)}
        >
          <Panel color="surfaceMuted">
            <AppText variant="label">{formatAccountWithRole(account)}</AppText>
          </Panel>
          <AppText variant="secondary">
            {t('moderation.suspendMessage')}
          </AppText>
        </ReasonSheet>
      )}
    </>
  );
}
