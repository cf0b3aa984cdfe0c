import { useState, type ReactNode } from 'react';
import type { BulkAction } from '../../../../../domain/complaints/bulkActions';
import type { Complaint } from '../../../../../domain/complaints/complaint';
import { useFlashMessage } from '../../../../hooks/useFlashMessage';
import { useLocale } from '../../../../i18n/useLocale';
import AssigneePickerSheet from '../../assignment/AssigneePickerSheet';
import BulkActionBar from './BulkActionBar';
import BulkAssignDialog from './BulkAssignDialog';
import BulkReceiveDialog from './BulkReceiveDialog';
import BulkResultSheet from './BulkResultSheet';
import BulkTextSheet from './BulkTextSheet';
import { formatBulkResult } from './formatBulkResult';
import { useSelection } from './selectionStore';
import type { BulkResult } from './useBulkAction';

interface OpenAction {
  name: BulkAction['name'];
  /** As they were when the action was opened, so that a retry sends the same targets. */
  complaints: Complaint[];
  /** Undefined until it is picked. */
  assigneeId?: string | null;
}

interface BulkActionsProps {
  departmentId: string;
  /** The live copies, which replace the selected ones. */
  loadedComplaints: Complaint[];
}

/** The selection's pinned bar, each action's form and the result, which outlives the selection. */
export default function BulkActions({
  departmentId,
  loadedComplaints,
}: BulkActionsProps): ReactNode {
  const { t } = useLocale();
  const showMessage = useFlashMessage();
  const { isSelecting, complaintsById, selectUnsentComplaints, endSelection } =
    useSelection(state => state);
  const [openAction, setOpenAction] = useState<OpenAction | null>(null);
  const [result, setResult] = useState<BulkResult | null>(null);
  const loadedById = new Map(
    loadedComplaints.map(complaint => [complaint.id, complaint]),
  );
  const selectedComplaints = [...complaintsById].map(
    ([id, complaint]) => loadedById.get(id) ?? complaint,
  );

  function showResult(newResult: BulkResult): void {
    const { action, refusals, unsentComplaints } = newResult;
    const isStopped = unsentComplaints.length > 0;
    if (isStopped) {
      selectUnsentComplaints(unsentComplaints, action);
    } else {
      endSelection();
    }
    if (isStopped || refusals.length > 0) {
      setResult(newResult);
    } else {
      showMessage('success', formatBulkResult(newResult, t));
    }
  }

  function renderAction(action: OpenAction): ReactNode {
    const { name, complaints, assigneeId } = action;
    const onClose = (): void => setOpenAction(null);
    const actionProps = { complaints, onResult: showResult, onClose };
    if (name === 'receive') {
      return <BulkReceiveDialog {...actionProps} />;
    }
    if (name !== 'assign') {
      return <BulkTextSheet name={name} {...actionProps} />;
    }
    return assigneeId === undefined ? (
      <AssigneePickerSheet
        title={t('queue.actionTitle.assign', {
          complaints: t('queue.complaintCount', { count: complaints.length }),
        })}
        departmentId={departmentId}
        onSelect={id => setOpenAction({ ...action, assigneeId: id })}
        onClose={onClose}
      />
    ) : (
      <BulkAssignDialog assigneeId={assigneeId} {...actionProps} />
    );
  }

  return (
    <>
      {isSelecting && (
        <BulkActionBar
          complaints={selectedComplaints}
          onPress={name =>
            setOpenAction({ name, complaints: selectedComplaints })
          }
        />
      )}
      {openAction && renderAction(openAction)}
      {result && (
        <BulkResultSheet result={result} onClose={() => setResult(null)} />
      )}
    </>
  );
}
