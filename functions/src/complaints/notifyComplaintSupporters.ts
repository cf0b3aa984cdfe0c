import type { ComplaintEvent } from '../../../domain/complaints/complaintEvent';
import { deriveDocumentId } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

/** Runs after the resolution's commit, because the number of supporters has no bound. Safe to run twice. */
export async function notifyComplaintSupporters(
  context: ServerContext,
  { id: eventId, complaintId, toStatus }: ComplaintEvent,
): Promise<void> {
  const { firestore } = context;
  if (toStatus !== 'resolved') {
    return;
  }
  // Without a projection the complaint is private or hidden, and its progress is not for supporters.
  const projection = await firestore
    .doc(`publicComplaints/${complaintId}`)
    .get();
  if (!projection.exists) {
    return;
  }

  async function notifySupporter(userId: string): Promise<void> {
    const id = deriveDocumentId(complaintId, eventId, userId);
    const [supporter, existingNotification] = await Promise.all([
      findActiveUser(context, userId),
      firestore.doc(`notifications/${id}`).get(),
    ]);
    if (!existingNotification.exists) {
      const batch = firestore.batch();
      addNotification(context, batch, supporter, {
        id,
        kind: 'supported_complaint_resolved',
        targetId: complaintId,
        parameters: { refNo: projection.get('refNo') },
      });
      await batch.commit();
    }
  }

  await processEachDocument(
    firestore
      .collection('complaintSupports')
      .where('complaintId', '==', complaintId),
    snapshot => notifySupporter(snapshot.get('userId')),
  );
}
