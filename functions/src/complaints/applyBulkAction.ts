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
import { commitAssignment } from '../assignments/assignComplaint';
import type { CallerContext } from '../runtime/context';
import { addComplaintReply } from './addComplaintReply';
import { advanceComplaintStatus } from './changeComplaintStatus';

type Input = CallableInput<typeof applyBulkActionContract>;
type Result = CallableResult<typeof applyBulkActionContract>;
type Target = Input['targets'][number];

/** Resolves to true if it changed the complaint's assignee. */
async function applyAction(
  context: CallerContext,
  { requestId, isEdited, action }: Input,
  target: Target,
  isAssigneeAlerted: boolean,
): Promise<boolean> {
  const request = { ...target, requestId, isEdited };
  switch (action.name) {
    case 'assign':
      return commitAssignment(
        context,
        { ...request, ...action },
        { isSilent: isAssigneeAlerted },
      );
    case 'reply':
      await addComplaintReply(context, { ...request, ...action });
      return false;
    case 'receive':
      await advanceComplaintStatus(context, {
        ...request,
        toStatus: 'received',
        text: null,
        resolutionNote: null,
      });
      return false;
    case 'resolve':
      await advanceComplaintStatus(context, {
        ...request,
        toStatus: 'resolved',
        text: null,
        resolutionNote: action.text,
        isSharedWithGroup: action.isSharedWithGroup,
      });
      return false;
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
  let isAssigneeAlerted = input.isAssigneeAlerted ?? false;
  for (const target of input.targets) {
    const { complaintId } = target;
    try {
      const isAssigned = await applyAction(
        context,
        input,
        target,
        isAssigneeAlerted,
      );
      isAssigneeAlerted ||= isAssigned;
    } catch (error) {
      const details = convertToRefusal(context, complaintId, error);
      refusals.push({ complaintId, details });
    }
  }
  return { refusals, isAssigneeAlerted };
}
