import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { addInternalNoteContract } from '../../../domain/officerTools/contracts';
import type { InternalNote } from '../../../domain/officerTools/officerTools';
import {
  getComplaintReference,
  requireComplaintStaff,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import { getIdempotentReference } from '../database/getIdempotentReference';
import type { CallerContext } from '../runtime/context';
import { notifyOfAdminNote } from './notifyOfAdminNote';

export async function addInternalNote(
  context: CallerContext,
  {
    requestId,
    complaintId,
    text,
  }: CallableInput<typeof addInternalNoteContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  const noteReference = getIdempotentReference(
    complaintReference.collection('internalNotes'),
    caller.id,
    requestId,
  );
  await firestore.runTransaction(async transaction => {
    const [complaintSnapshot, noteSnapshot] = await transaction.getAll(
      complaintReference,
      noteReference,
    );
    // Precedes the access check, because the complaint can have been transferred since.
    if (noteSnapshot.exists) {
      return;
    }

    const complaint = parseDocument(complaintSchema, complaintSnapshot);
    requireComplaintStaff(complaint, caller);
    const note: InternalNote = {
      id: noteReference.id,
      authorId: caller.id,
      authorName: caller.displayName,
      authorRole: caller.role,
      text,
      createdAt: now,
    };
    transaction.create(noteReference, note);
    transaction.update(complaintReference, {
      lastInternalNoteAt: now,
      // Retention visits a complaint again only after its `updatedAt` changes.
      ...(complaint.isAnonymised && { updatedAt: now }),
    });
    if (caller.role === 'admin') {
      await notifyOfAdminNote(context, transaction, complaint);
    }
  });
}
