import { forceCancelAppointment } from '../appointments/forceCancelAppointment';
import { deleteEachDocument, updateEachDocument } from '../database/bulkWrites';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { eraseComplaintData } from './eraseComplaintData';
import { eraseConversationData } from './eraseConversationData';

/** Handles `accountDeletions/{id}`. Each step finds only what is left, so a retry completes a partial run. */
export async function eraseAccountData(
  context: ServerContext,
  { id: userId }: { id: string },
): Promise<void> {
  const { auth, firestore } = context;
  await eraseComplaintData(context, userId);
  await eraseConversationData(context, userId);
  await processEachDocument(
    firestore.collection('appointments').where('userId', '==', userId),
    async snapshot => {
      await forceCancelAppointment(context, snapshot.id);
      await snapshot.ref.update({ userId: null, displayName: null });
    },
  );
  await updateEachDocument(
    firestore.collection('announcements').where('authorId', '==', userId),
    { authorId: null },
  );
  await updateEachDocument(
    firestore.collection('abuseReports').where('reporterId', '==', userId),
    { reporterId: null },
  );
  await updateEachDocument(
    firestore.collection('abuseReports').where('authorId', '==', userId),
    { authorId: null, excerpt: null },
  );
  await deleteEachDocument(
    firestore.collection('notifications').where('userId', '==', userId),
  );

  // Unlike `deleteUser`, this accepts a user that a previous run has deleted.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors.length > 0) {
    throw errors[0].error;
  }
  await firestore.doc(`accountDeletions/${userId}`).delete();
}
