import type { DocumentReference } from 'firebase-admin/firestore';
import type { ChangeIdentity } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import { getIdempotentReference } from '../database/getIdempotentReference';
import type { CallerIdContext } from '../runtime/context';
import { getComplaintReference } from './complaintAccess';

interface ChangeRequest extends ChangeIdentity {
  complaintId: string;
}

/** The event exists if the caller has already made the change with this `requestId`. */
export function getChangeEventReference(
  context: CallerIdContext,
  { complaintId, requestId }: ChangeRequest,
): DocumentReference {
  const events = getComplaintReference(context, complaintId).collection(
    'events',
  );
  return requestId
    ? getIdempotentReference(events, context.caller.id, requestId)
    : events.doc();
}

/** Events are immutable, so a replay that would drop an edit is refused, and the form keeps its text. */
export function requireUneditedReplay(
  { complaintId, isEdited }: ChangeRequest,
  matchesSavedChange: boolean,
): void {
  if (isEdited && !matchesSavedChange) {
    throw new RefusalError(
      'change-already-saved',
      `complaintId=${complaintId} has a change with this requestId and different content`,
    );
  }
}
