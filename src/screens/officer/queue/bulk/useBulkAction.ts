import { useRef, useState } from 'react';
import {
  MAX_BULK_TARGET_COUNT,
  type BulkAction,
} from '../../../../../domain/complaints/bulkActions';
import type { Complaint } from '../../../../../domain/complaints/complaint';
import {
  RefusalError,
  type RefusalDetails,
} from '../../../../../domain/refusal';
import type { StopAction } from '../../../../components/StopButton';
import { useContentRequestId } from '../../../../hooks/useContentRequestId';
import { useFormRequestId } from '../../../../hooks/useFormRequestId';
import { useDependencies } from '../../../../platform/DependenciesContext';
import { applyBulkAction } from '../../../../services/complaintQueueService';
import { splitIntoBatches } from '../../../../utils/splitIntoBatches';
import type { BulkProgressBarProps } from './BulkProgressBar';
import { useSelection } from './selectionStore';

type RunState = 'idle' | 'running' | 'stopping';

interface BulkRefusal {
  complaint: Complaint;
  details: RefusalDetails;
}

interface BulkProgress {
  /** Includes the refused complaints. */
  processedCount: number;
  refusals: BulkRefusal[];
}

export interface BulkResult {
  action: BulkAction;
  appliedCount: number;
  refusals: BulkRefusal[];
  /** Empty unless the user stopped the action. */
  unsentComplaints: Complaint[];
}

export interface BulkActionProps {
  complaints: Complaint[];
  onResult(result: BulkResult): void;
  onClose(): void;
}

interface BulkActionSender {
  progress: BulkProgressBarProps;
  /** Null if one request covers every complaint. */
  stopAction: StopAction | null;
  /** After a failure, another call resumes at the batch that got no response. */
  sendAction(action: BulkAction): Promise<void>;
}

function countApplied({ processedCount, refusals }: BulkProgress): number {
  return processedCount - refusals.length;
}

export function useBulkAction({
  complaints,
  onResult,
}: Omit<BulkActionProps, 'onClose'>): BulkActionSender {
  const { firebase } = useDependencies();
  const deselectComplaints = useSelection(state => state.deselectComplaints);
  const identifyRequest = useFormRequestId();
  const { getRequestId } = useContentRequestId();
  const [progress, setProgress] = useState<BulkProgress>({
    processedCount: 0,
    refusals: [],
  });
  const [hasUnconfirmedBatch, setHasUnconfirmedBatch] = useState(false);
  const [runState, setRunState] = useState<RunState>('idle');
  // The running loop cannot read a later render's `runState`.
  const isStopRequested = useRef(false);

  async function sendBatch(
    action: BulkAction,
    batch: Complaint[],
    { processedCount, refusals }: BulkProgress,
  ): Promise<BulkProgress> {
    const result = await applyBulkAction(firebase, {
      // An edited reply is a new message. Any other action commits once.
      ...(action.name === 'reply'
        ? { requestId: getRequestId(JSON.stringify(action)) }
        : identifyRequest(action)),
      action,
      targets: batch.map(({ id, status, assigneeId }) => ({
        complaintId: id,
        fromStatus: status,
        requiresUnassigned: assigneeId === null,
      })),
    });
    const batchRefusals = batch.flatMap(complaint =>
      result.refusals
        .filter(({ complaintId }) => complaintId === complaint.id)
        .map(({ details }) => ({ complaint, details })),
    );
    // If the user leaves after a later batch fails, the selection holds only the remaining work.
    deselectComplaints(
      batch.filter(
        ({ id }) =>
          !result.refusals.some(({ complaintId }) => complaintId === id),
      ),
    );
    return {
      processedCount: processedCount + batch.length,
      refusals: [...refusals, ...batchRefusals],
    };
  }

  async function sendRemainingBatches(action: BulkAction): Promise<void> {
    let latestProgress = progress;
    for (const batch of splitIntoBatches(
      complaints.slice(progress.processedCount),
      MAX_BULK_TARGET_COUNT,
    )) {
      latestProgress = await sendBatch(action, batch, latestProgress);
      setProgress(latestProgress);
      if (isStopRequested.current) {
        break;
      }
    }
    onResult({
      action,
      appliedCount: countApplied(latestProgress),
      refusals: latestProgress.refusals,
      unsentComplaints: complaints.slice(latestProgress.processedCount),
    });
  }

  async function sendAction(action: BulkAction): Promise<void> {
    isStopRequested.current = false;
    setRunState('running');
    setHasUnconfirmedBatch(false);
    try {
      await sendRemainingBatches(action);
    } catch (error) {
      setHasUnconfirmedBatch(!(error instanceof RefusalError));
      throw error;
    } finally {
      setRunState('idle');
    }
  }

  function requestStop(): void {
    isStopRequested.current = true;
    setRunState('stopping');
  }

  const hasSeveralBatches = complaints.length > MAX_BULK_TARGET_COUNT;
  return {
    progress: {
      isBarVisible:
        hasSeveralBatches &&
        (runState !== 'idle' || progress.processedCount > 0),
      processedCount: progress.processedCount,
      appliedCount: countApplied(progress),
      totalCount: complaints.length,
      hasUnconfirmedBatch,
    },
    stopAction: hasSeveralBatches
      ? { isStopping: runState === 'stopping', onStop: requestStop }
      : null,
    sendAction,
  };
}
