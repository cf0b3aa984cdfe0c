import { useState, type ReactNode } from 'react';
import {
  getLocalisedName,
  type BilingualName,
} from '../../../../domain/language';
import { isRefusal, type RefusalReason } from '../../../../domain/refusal';
import { isolateUserText } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import ConfirmationDialog from '../../../components/dialogs/ConfirmationDialog';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useCloseForm } from '../../../hooks/useCloseForm';
import type { OpenComplaintsWarning } from '../../../hooks/useOpenComplaintsWarning';
import { useLocale } from '../../../i18n/useLocale';

const IN_USE_REASONS: RefusalReason[] = [
  'has-announcements',
  'has-categories',
  'has-closures',
  'has-complaints',
  'has-officers',
  'has-services',
  'service-in-use',
];

interface DeleteEntryButtonProps {
  entry: BilingualName;
  deactivationWarning?: OpenComplaintsWarning;
  onDelete(): Promise<unknown>;
  onDeactivate(): Promise<unknown>;
}

/** When the server refuses to delete an entry that is in use, the dialog shows the reason and offers deactivation. */
export default function DeleteEntryButton({
  entry,
  deactivationWarning,
  onDelete,
  onDeactivate,
}: DeleteEntryButtonProps): ReactNode {
  const { t, language } = useLocale();
  const closeForm = useCloseForm();
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<{
    text: string;
    isInUse: boolean;
  } | null>(null);
  const isInUse = failure?.isInUse ?? false;

  function closeDialog(): void {
    setIsOpen(false);
    setFailure(null);
  }

  const confirmAction = useServerAction(
    async () => {
      await (isInUse ? onDeactivate() : onDelete());
      closeDialog();
      closeForm(t(isInUse ? 'common.saved' : 'common.deleted'));
    },
    (text, error) =>
      setFailure({
        text,
        isInUse:
          isInUse || IN_USE_REASONS.some(reason => isRefusal(error, reason)),
      }),
  );

  return (
    <>
      <AppButton
        variant="dangerTint"
        isCompact
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmationDialog
          isDestructive={!isInUse}
          title={t(
            isInUse ? 'catalogue.deactivateTitle' : 'common.deleteNamedTitle',
            { name: isolateUserText(getLocalisedName(entry, language)) },
          )}
          message={t(
            isInUse ? 'catalogue.activeHint' : 'catalogue.deleteMessage',
          )}
          confirmLabel={t(isInUse ? 'catalogue.deactivate' : 'common.delete')}
          isPending={confirmAction.isPending}
          isConfirmDisabled={isInUse && deactivationWarning?.isLoading}
          onConfirm={confirmAction.execute}
          onClose={closeDialog}
        >
          {failure && <InlineNotice tone="danger" text={failure.text} />}
          {isInUse && deactivationWarning?.notice}
        </ConfirmationDialog>
      )}
    </>
  );
}
