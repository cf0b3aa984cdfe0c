import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import type { changeComplaintStatusContract } from '../../../domain/complaints/contracts';
import {
  isWithinReopenWindow,
  listTransitions,
  type ComplaintTransition,
} from '../../../domain/complaints/transitions';
import { DAY_MS } from '../../../domain/dateTime';
import { RefusalError } from '../../../domain/refusal';
import { hasLetterOrDigit } from '../../../domain/text/normalisation';
import { parseDocument } from '../database/documents';
import { verifyAttachment } from '../media/attachments';
import type { CallerContext } from '../runtime/context';
import { buildStatusChange, changeComplaint } from './changeComplaint';
import { getChangeEventReference, requireUneditedReplay } from './changeReplay';
import {
  getComplaintReference,
  requireComplaintActor,
} from './complaintAccess';
import { copyResolutionToEvent } from './copyResolutionToEvent';

type Input = CallableInput<typeof changeComplaintStatusContract>;

function requireTransition(
  { caller, now }: CallerContext,
  complaint: Complaint,
  { fromStatus, toStatus, text }: Input,
): ComplaintTransition {
  const actor = requireComplaintActor(complaint, caller);
  if (complaint.status !== fromStatus) {
    throw new RefusalError(
      'stale-status',
      `fromStatus=${fromStatus} differs from status=${complaint.status}`,
    );
  }
  const transition = listTransitions(fromStatus, actor).find(
    candidate => candidate.toStatus === toStatus,
  );
  if (!transition) {
    throw new RefusalError(
      'invalid-transition',
      `actor=${actor} cannot change fromStatus=${fromStatus} to toStatus=${toStatus}`,
    );
  }
  if (transition.name === 'reopen' && !isWithinReopenWindow(complaint, now)) {
    throw new RefusalError(
      'reopen-deadline-exceeded',
      `complaintId=${complaint.id} is past its reopen deadline`,
    );
  }
  if (transition.isTextRequired && !hasLetterOrDigit(text ?? '')) {
    throw new RefusalError(
      'reply-required',
      `transition=${transition.name} requires text`,
      { field: 'text' },
    );
  }
  return transition;
}

/** Returns the fields, other than the status, that a transition changes. */
async function buildFieldChanges(
  context: CallerContext,
  complaint: Complaint,
  transition: ComplaintTransition,
  input: Input,
): Promise<Partial<Complaint>> {
  const { now } = context;
  switch (transition.name) {
    case 'resolve':
      return {
        hasUnansweredReply: false,
        resolvedAt: now,
        resolutionDays:
          (now.getTime() - complaint.createdAt.getTime()) / DAY_MS,
        isResolvedOnTime: now < complaint.dueAt,
        resolutionNote: input.resolutionNote,
        resolutionPhoto: input.resolutionPhoto
          ? await verifyAttachment(context, input.resolutionPhoto, {
              ownerType: 'complaint',
              ownerId: complaint.id,
            })
          : null,
      };
    case 'reopen':
      return {
        hasUnansweredReply: true,
        resolvedAt: null,
        resolutionDays: null,
        isResolvedOnTime: null,
        resolutionNote: null,
        resolutionPhoto: null,
      };
    case 'close':
      return { hasUnansweredReply: false, rating: input.rating ?? null };
    default:
      return {
        hasUnansweredReply: complaint.hasUnansweredReply && !input.text,
      };
  }
}

function matchesSavedTransition(
  complaint: Complaint,
  eventSnapshot: DocumentSnapshot,
  input: Input,
): boolean {
  const hasSameResolution =
    eventSnapshot.get('resolutionNote') === input.resolutionNote &&
    eventSnapshot.get('resolutionPhoto')?.url === input.resolutionPhoto?.url;
  return (
    eventSnapshot.get('text') === input.text &&
    (input.toStatus !== 'resolved' || hasSameResolution) &&
    (input.toStatus !== 'closed' || complaint.rating === (input.rating ?? null))
  );
}

async function writeTransition(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
): Promise<void> {
  const [complaintSnapshot, eventSnapshot] = await transaction.getAll(
    getComplaintReference(context, input.complaintId),
    getChangeEventReference(context, input),
  );
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  if (eventSnapshot.exists) {
    requireUneditedReplay(
      input,
      matchesSavedTransition(complaint, eventSnapshot, input),
    );
    return;
  }

  const transition = requireTransition(context, complaint, input);
  const changes = await buildFieldChanges(
    context,
    complaint,
    transition,
    input,
  );
  const isReopening = transition.name === 'reopen';
  if (isReopening) {
    // The owner can reopen before `npm run migrate` reaches this complaint.
    await copyResolutionToEvent(transaction, complaintSnapshot);
  }
  await changeComplaint(context, transaction, complaint, {
    ...buildStatusChange(
      context.caller,
      { ...changes, status: input.toStatus },
      input.text,
    ),
    event: { id: eventSnapshot.id, kind: 'status_change', text: input.text },
    officerNotificationKind: isReopening ? 'complaint_reopened' : undefined,
  });
}

export async function changeComplaintStatus(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await context.firestore.runTransaction(transaction =>
    writeTransition(context, transaction, input),
  );
}
