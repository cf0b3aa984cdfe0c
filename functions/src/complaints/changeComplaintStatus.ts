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
import { RefusalError } from '../../../domain/refusal';
import { hasLetterOrDigit } from '../../../domain/text/normalisation';
import { parseDocument } from '../database/documents';
import { propagateTransition } from '../duplicates/propagation';
import { verifyAttachment } from '../media/attachments';
import type { CallerContext } from '../runtime/context';
import {
  applyTransitions,
  requireForwardTransitions,
} from './applyTransitions';
import { getChangeEventReference, requireUneditedReplay } from './changeReplay';
import {
  getComplaintReference,
  requireComplaintActor,
} from './complaintAccess';
import { copyResolutionToEvent } from './copyResolutionToEvent';

type Input = CallableInput<typeof changeComplaintStatusContract>;

/** Returns the transitions that `input` requests, or refuses. */
type TransitionResolver = (
  context: CallerContext,
  complaint: Complaint,
  input: Input,
) => ComplaintTransition[];

function requireCurrentStatus(
  { status }: Complaint,
  { fromStatus }: Input,
): void {
  if (status !== fromStatus) {
    throw new RefusalError(
      'stale-status',
      `fromStatus=${fromStatus} differs from status=${status}`,
    );
  }
}

function requireSingleTransition(
  { caller, now }: CallerContext,
  complaint: Complaint,
  input: Input,
): ComplaintTransition[] {
  const { fromStatus, toStatus, text } = input;
  const actor = requireComplaintActor(complaint, caller);
  requireCurrentStatus(complaint, input);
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
  return [transition];
}

function requireAdvancement(
  { caller }: CallerContext,
  complaint: Complaint,
  input: Input,
): ComplaintTransition[] {
  requireComplaintActor(complaint, caller);
  requireCurrentStatus(complaint, input);
  return requireForwardTransitions(complaint, input.toStatus);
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
    !eventSnapshot.get('isSharedWithGroup') === !input.isSharedWithGroup &&
    (input.toStatus !== 'resolved' || hasSameResolution) &&
    (input.toStatus !== 'closed' || complaint.rating === (input.rating ?? null))
  );
}

async function writeTransitions(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
  requireTransitions: TransitionResolver,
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

  const transitions = requireTransitions(context, complaint, input);
  const resolutionPhoto =
    input.toStatus === 'resolved' && input.resolutionPhoto
      ? await verifyAttachment(context, input.resolutionPhoto, {
          ownerType: 'complaint',
          ownerId: complaint.id,
        })
      : null;
  if (transitions[0].name === 'reopen') {
    // The owner can reopen before `npm run migrate` reaches this complaint.
    await copyResolutionToEvent(transaction, complaintSnapshot);
  }
  const changedComplaint = await applyTransitions(
    context,
    transaction,
    complaint,
    transitions,
    {
      eventId: eventSnapshot.id,
      text: input.text,
      rating: input.rating,
      resolutionNote: input.resolutionNote,
      resolutionPhoto,
    },
  );
  if (input.isSharedWithGroup) {
    // An edited replay is compared with this choice.
    transaction.update(eventSnapshot.ref, { isSharedWithGroup: true });
  }
  await propagateTransition(
    context,
    transaction,
    changedComplaint,
    transitions[transitions.length - 1],
    input,
  );
}

/** `changeComplaintStatus` inside the caller's transaction. */
export function writeStatusChange(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
): Promise<void> {
  return writeTransitions(context, transaction, input, requireSingleTransition);
}

/** `advanceComplaintStatus` inside the caller's transaction. */
export function writeAdvancement(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
): Promise<void> {
  return writeTransitions(context, transaction, input, requireAdvancement);
}

export async function changeComplaintStatus(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await context.firestore.runTransaction(transaction =>
    writeStatusChange(context, transaction, input),
  );
}

/** Like `changeComplaintStatus`, for a `toStatus` that is one or more forward transitions ahead. */
export async function advanceComplaintStatus(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await context.firestore.runTransaction(transaction =>
    writeAdvancement(context, transaction, input),
  );
}
