import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { isolateUserText } from '../../../../../domain/text/bidi';
import ConfirmationDialog from '../../../../components/dialogs/ConfirmationDialog';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useLocale } from '../../../../i18n/useLocale';
import { useColleagueName } from '../ColleaguesProvider';
import BulkProgressBar from './BulkProgressBar';
import { useBulkAction, type BulkActionProps } from './useBulkAction';

interface BulkAssignDialogProps extends BulkActionProps {
  assigneeId: string | null;
}

/** Picking the assignee was the confirmation, so it starts when it mounts. Its button retries. */
export default function BulkAssignDialog({
  complaints,
  assigneeId,
  onResult,
  onClose,
}: BulkAssignDialogProps): ReactNode {
  const { t } = useLocale();
  const count = complaints.length;
  const assigneeName =
    useColleagueName(assigneeId) ?? t('assignment.unnamedOfficer');
  const [errorText, setErrorText] = useState<string | null>(null);
  const { progress, stopAction, sendAction } = useBulkAction({
    complaints,
    onResult,
  });
  const { execute } = useSubmission(async () => {
    setErrorText(null);
    await sendAction({ name: 'assign', assigneeId });
    onClose();
  }, setErrorText);

  const startAssignment = useEffectEvent(execute);
  useEffect(() => {
    startAssignment();
  }, []);

  return (
    <ConfirmationDialog
      title={t(
        assigneeId === null
          ? 'queue.actionTitle.unassign'
          : 'queue.actionTitle.assign',
        {
          complaints: t('queue.complaintCount', { count }),
        },
      )}
      message={
        assigneeId === null
          ? undefined
          : t('queue.toAssignee', { name: isolateUserText(assigneeName) })
      }
      confirmLabel={t(errorText === null ? 'common.sending' : 'common.retry')}
      cancelLabel={t('common.close')}
      isPending={errorText === null}
      errorText={errorText}
      progressBar={<BulkProgressBar {...progress} />}
      stopAction={stopAction}
      onConfirm={execute}
      onClose={onClose}
    />
  );
}
