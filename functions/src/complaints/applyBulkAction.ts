import type { DocumentReference } from 'firebase-admin/firestore';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { applyBulkActionContract } from '../../../domain/complaints/bulkActions';
import {
  isRefusal,
  RefusalError,
  type RefusalDetails,
} from '../../../domain/refusal';
import { assignComplaint } from '../assignments/assignComplaint';
import { deriveDocumentId } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { addComplaintReply } from './addComplaintReply';
import { advanceComplaintStatus } from './changeComplaintStatus';

type Input = CallableInput<typeof applyBulkActionContract>;
type Result = CallableResult<typeof applyBulkActionContract>;
type Target = Input['targets'][number];

/** Every request and retry of one selection has the same `requestId`. */
function getAlertReference(
  { firestore, caller }: CallerContext,
  requestId: string,
  assigneeId: string | null,
): DocumentReference | undefined {
  return assigneeId === null
    ? undefined
    : firestore.doc(
        `notifications/${deriveDocumentId(caller.id, requestId, assigneeId)}`,
      );
}

async function applyAction(
  context: CallerContext,
  { requestId, isEdited, action }: Input,
  target: Target,
): Promise<void> {
  const request = { ...target, requestId, isEdited };
  switch (action.name) {
    case 'assign':
      await assignComplaint(
        context,
        { ...request, ...action },
        {
          alertReference: getAlertReference(
            context,
            requestId,
            action.assigneeId,
          ),
        },
      );
      return;
    case 'reply':
      await addComplaintReply(context, { ...request, ...action });
      return;
    case 'receive':
      await advanceComplaintStatus(context, {
        ...request,
        toStatus: 'received',
        text: null,
        resolutionNote: null,
      });
      return;
    case 'resolve':
      await advanceComplaintStatus(context, {
        ...request,
        toStatus: 'resolved',
        text: null,
        resolutionNote: action.text,
        isSharedWithGroup: action.isSharedWithGroup,
      });
      return;
  }
}

/** Rethrows a refusal of the caller's account, which ends the whole request. */
function convertToRefusal(
  { logger }: CallerContext,
  complaintId: string,
  error: unknown,
): RefusalDetails {
  if (
    isRefusal(error, 'unauthenticated') ||
    isRefusal(error, 'account-suspended')
  ) {
    throw error;
  }
  if (error instanceof RefusalError) {
    return error.details;
  }
  logger.logError(error, { complaintId });
  return { reason: 'server-error' };
}

/**
 * Each target has its own commit, so a failure stops no other. The commits are sequential,
 * because each one locks the caller's `users` document.
 */
export async function applyBulkAction(
  context: CallerContext,
  input: Input,
): Promise<Result> {
  const refusals: Result['refusals'] = [];
  for (const target of input.targets) {
    const { complaintId } = target;
    try {
      await applyAction(context, input, target);
    } catch (error) {
      const details = convertToRefusal(context, complaintId, error);
      refusals.push({ complaintId, details });
    }
  }
  return { refusals };
}
