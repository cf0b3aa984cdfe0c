import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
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
import { parseDocument, type AtomicWriter } from '../database/documents';
import {
  commitWithLockFallback,
  createPreconditionWriter,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import { propagateTransition } from '../duplicates/propagation';
import { verifyAttachment } from '../media/attachments';
import type { CallerContext, CallerIdContext } from '../runtime/context';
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

export function listStatusChangeReads(
  context: CallerIdContext,
  input: Input,
): DocumentReference[] {
  return [
    getComplaintReference(context, input.complaintId),
    ...(input.requestId ? [getChangeEventReference(context, input)] : []),
  ];
}

async function writeTransitions(
  context: CallerContext,
  commitWriter: AtomicWriter,
  input: Input,
  requireTransitions: TransitionResolver,
): Promise<void> {
  const [complaintSnapshot, eventSnapshot] = await readDocuments(
    context,
    listStatusChangeReads(context, input),
  );
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  if (input.requestId && eventSnapshot.exists) {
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
  const eventReference = getChangeEventReference(context, input);
  const writer = createPreconditionWriter(commitWriter, complaintSnapshot);
  const [changedComplaint] = await Promise.all([
    applyTransitions(context, writer, complaint, transitions, {
      eventId: eventReference.id,
      text: input.text,
      rating: input.rating,
      resolutionNote: input.resolutionNote,
      resolutionPhoto,
    }),
    // The owner can reopen before `npm run migrate` reaches this complaint.
    transitions[0].name === 'reopen' &&
      copyResolutionToEvent(writer, complaintSnapshot),
  ]);
  if (input.isSharedWithGroup) {
    // An edited replay is compared with this choice.
    writer.update(eventReference, { isSharedWithGroup: true });
  }
  await propagateTransition(
    context,
    writer,
    changedComplaint,
    transitions[transitions.length - 1],
    input,
  );
}

/** Adds the writes of `changeComplaintStatus` to a commit, which fails if the complaint changes first. */
export function writeStatusChange(
  context: CallerContext,
  writer: AtomicWriter,
  input: Input,
): Promise<void> {
  return writeTransitions(context, writer, input, requireSingleTransition);
}

/** Like `writeStatusChange`, for `advanceComplaintStatus`. */
export function writeAdvancement(
  context: CallerContext,
  writer: AtomicWriter,
  input: Input,
): Promise<void> {
  return writeTransitions(context, writer, input, requireAdvancement);
}

export async function changeComplaintStatus(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await commitWithLockFallback(
    context.firestore,
    getComplaintReference(context, input.complaintId),
    writer => writeStatusChange(context, writer, input),
  );
}

/** Like `changeComplaintStatus`, for a `toStatus` that is one or more forward transitions ahead. */
export async function advanceComplaintStatus(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await commitWithLockFallback(
    context.firestore,
    getComplaintReference(context, input.complaintId),
    writer => writeAdvancement(context, writer, input),
  );
}
