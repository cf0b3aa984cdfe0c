import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import {
  getComplaintReference,
  getPublicComplaintReference,
} from '../complaints/complaintAccess';
import { updateEachDocument } from '../database/bulkWrites';
import { parseDocument } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import { deleteAttachmentObjects } from '../media/attachments';
import type { ServerContext } from '../runtime/context';

/** The public projection has none of these fields, so it needs no change. */
async function anonymiseComplaint(
  context: ServerContext,
  { id, attachments }: Complaint,
): Promise<void> {
  // Delete the objects first: after the update, a retry could not find them.
  await deleteAttachmentObjects(
    context,
    attachments.filter(({ kind }) => kind !== 'photo'),
  );
  const changes: Partial<Complaint> = {
    userId: null,
    displayName: null,
    addressNote: null,
    attachments: attachments.filter(({ kind }) => kind === 'photo'),
  };
  await getComplaintReference(context, id).update(changes);
}

function removeComplaintSupport(
  context: ServerContext,
  supportReference: DocumentReference,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const support = await transaction.get(supportReference);
    if (!support.exists) {
      return;
    }
    // The complaint is not parsed, so that a malformed one cannot block the erasure.
    const snapshots = await transaction.getAll(
      getComplaintReference(context, support.get('complaintId')),
      getPublicComplaintReference(context, support.get('complaintId')),
    );
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      transaction.update(snapshot.ref, {
        supportCount: FieldValue.increment(-1),
      });
    }
    transaction.delete(supportReference);
  });
}

export async function eraseComplaintData(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { firestore } = context;
  await processEachDocument(
    firestore.collection('complaintSupports').where('userId', '==', userId),
    snapshot => removeComplaintSupport(context, snapshot.ref),
  );
  await processEachDocument(
    firestore.collection('complaints').where('userId', '==', userId),
    snapshot =>
      anonymiseComplaint(context, parseDocument(complaintSchema, snapshot)),
  );
  await updateEachDocument(
    firestore.collectionGroup('events').where('authorId', '==', userId),
    { authorId: null },
  );
  await updateEachDocument(
    firestore.collectionGroup('internalNotes').where('authorId', '==', userId),
    { authorId: null, authorName: null },
  );
}
