import { useState, type ReactNode } from 'react';
import { MODERATION_REASON_LENGTH } from '../../../domain/moderation/contracts';
import type { User } from '../../../domain/users/user';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useOpenComplaintsWarning } from '../../hooks/useOpenComplaintsWarning';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { setUserSuspended } from '../../services/moderationService';
import AppText from '../AppText';
import ReasonSheet from '../form/ReasonSheet';
import Panel from '../Panel';

export interface SuspensionCaseProps {
  /** The complaint, post or message, whose case the suspension closes. */
  contentId: string;
  /** Set on a screen that shows that case. */
  reportCount?: number;
}

interface SuspensionSheetProps extends SuspensionCaseProps {
  account: User;
  onClose(): void;
}

export default function SuspensionSheet({
  account,
  contentId,
  reportCount,
  onClose,
}: SuspensionSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { formatAccountWithRole } = useAccountDescription();
  const warning = useOpenComplaintsWarning(account.departmentId, account.id);
  // The sheet covers the case, so the admin does not see a later report.
  const [seenReportCount] = useState(reportCount);

  async function suspendAuthor(moderationReason: string): Promise<void> {
    await setUserSuspended(firebase, {
      userId: account.id,
      suspended: true,
      moderationReason,
      caseId: contentId,
      seenReportCount,
    });
    showMessage('success', t('moderation.wasSuspended'));
  }

  return (
    <ReasonSheet
      title={t('moderation.suspendTitle')}
      hint={t('moderation.suspendHint')}
      submitLabel={t('moderation.suspend')}
      length={MODERATION_REASON_LENGTH}
      isSubmitDisabled={warning.isLoading}
      onSubmit={suspendAuthor}
      onClose={onClose}
    >
      <Panel color="surfaceMuted">
        <AppText variant="label">{formatAccountWithRole(account)}</AppText>
      </Panel>
      {warning.notice}
      <AppText variant="secondary">{t('moderation.suspendMessage')}</AppText>
    </ReasonSheet>
  );
}
