import type { ReactNode } from 'react';
import { isolateUserText } from '../../../domain/text/bidi';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useLocale } from '../../i18n/useLocale';
import ModalButton from './ModalButton';
import ServerActionDialog from './ServerActionDialog';

interface DeleteButtonProps {
  /** The item's name or title, if it has one. */
  name?: string;
  /** The item's text, if it has no name. */
  subject?: string;
  /** Shows what the deletion removes. */
  message: string;
  /** True when the screen shows only the deleted item. */
  isClosingScreen?: boolean;
  isAllowedWhenSuspended?: boolean;
  isDisabled?: boolean;
  onDelete(): Promise<unknown>;
}

export default function DeleteButton({
  name,
  subject,
  message,
  isClosingScreen = false,
  isAllowedWhenSuspended,
  isDisabled,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useLocale();
  const showMessage = useFlashMessage();
  const closeForm = useCloseForm();

  async function confirmDeletion(): Promise<void> {
    await onDelete();
    if (isClosingScreen) {
      closeForm(t('common.deleted'));
    } else {
      showMessage('success', t('common.deleted'));
    }
  }

  return (
    <ModalButton
      variant="dangerTint"
      icon="trash-outline"
      label={t('common.delete')}
      isDisabled={isDisabled}
    >
      {closeModal => (
        <ServerActionDialog
          isDestructive
          isAllowedWhenSuspended={isAllowedWhenSuspended}
          title={
            name
              ? t('common.deleteNamedTitle', { name: isolateUserText(name) })
              : t('common.deleteTitle')
          }
          subject={subject}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeModal}
        />
      )}
    </ModalButton>
  );
}
