import type { ReactNode } from 'react';
import { MODERATION_REASON_LENGTH } from '../../../domain/moderation/contracts';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  setComplaintHidden,
  setLostFoundPostHidden,
} from '../../services/moderationService';
import AppButton from '../AppButton';
import ModalButton from '../dialogs/ModalButton';
import ReasonSheet from '../form/ReasonSheet';

interface HideOrRestoreButtonProps {
  contentType: 'complaint' | 'lostFoundPost';
  content: { id: string; hidden: boolean };
}

export default function HideOrRestoreButton({
  contentType,
  content,
}: HideOrRestoreButtonProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();

  async function setHidden(
    hidden: boolean,
    moderationReason: string | null,
  ): Promise<void> {
    await (contentType === 'complaint'
      ? setComplaintHidden(firebase, {
          complaintId: content.id,
          hidden,
          moderationReason,
        })
      : setLostFoundPostHidden(firebase, {
          postId: content.id,
          hidden,
          moderationReason,
        }));
    showMessage(
      'success',
      t(hidden ? 'moderation.wasHidden' : 'moderation.wasRestored'),
    );
  }

  const restoreAction = useServerAction(() => setHidden(false, null));
  if (content.hidden) {
    return (
      <AppButton
        variant="successTint"
        isCompact
        icon="eye-outline"
        label={t('moderation.restore')}
        isPending={restoreAction.isPending}
        onPress={restoreAction.execute}
      />
    );
  }
  return (
    <ModalButton icon="eye-off-outline" label={t('moderation.hide')}>
      {closeModal => (
        <ReasonSheet
          title={t('moderation.hideTitle')}
          hint={t('moderation.hideHint')}
          length={MODERATION_REASON_LENGTH}
          onSubmit={reason => setHidden(true, reason)}
          onClose={closeModal}
        />
      )}
    </ModalButton>
  );
}
