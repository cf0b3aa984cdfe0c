import { complaintSchema } from '../../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import {
  addNotification,
  type NewNotification,
} from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { getComplaintReference } from './complaintAccess';
import type { SupporterUpdate } from './supporterUpdate';

/** Runs as a task, because the number of supporters has no bound. Safe to run twice. */
export async function notifyComplaintSupporters(
  context: ServerContext,
  { complaintId, eventId, change }: SupporterUpdate,
): Promise<void> {
  const { firestore } = context;
  const complaint = parseOptionalDocument(
    complaintSchema,
    await getComplaintReference(context, complaintId).get(),
  );
  // An admin can have restored a hidden complaint since the event.
  if (
    !complaint ||
    (change === 'unpublished' && isPubliclyVisible(complaint))
  ) {
    return;
  }
  const notification: NewNotification = {
    kind: `supported_complaint_${change}`,
    targetId: complaintId,
    parameters: { refNo: complaint.refNo },
  };

  async function notifySupporter(userId: string): Promise<void> {
    const id = deriveDocumentId(complaintId, eventId, userId);
    const [supporter, existingNotification] = await Promise.all([
      findActiveUser(context, userId),
      firestore.doc(`notifications/${id}`).get(),
    ]);
    if (!existingNotification.exists) {
      const batch = firestore.batch();
      addNotification(context, batch, supporter, { ...notification, id });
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
