import { complaintSchema } from '../../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { dateTimeSchema } from '../../../domain/dateTime';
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
  const complaintReference = getComplaintReference(context, complaintId);
  const [complaintSnapshot, eventSnapshot] = await firestore.getAll(
    complaintReference,
    complaintReference.collection('events').doc(eventId),
  );
  const complaint = parseOptionalDocument(complaintSchema, complaintSnapshot);
  const eventCommitTime = eventSnapshot.createTime;
  if (!complaint || !eventCommitTime) {
    return;
  }
  // An admin can have restored a hidden complaint since the event.
  if (change === 'unpublished' && isPubliclyVisible(complaint)) {
    return;
  }
  // Tasks can run in any order, and the inbox sorts by `createdAt`.
  const eventContext = {
    ...context,
    now: dateTimeSchema.parse(eventSnapshot.get('createdAt')),
  };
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
      addNotification(eventContext, batch, supporter, { ...notification, id });
      await batch.commit();
    }
  }

  await processEachDocument(
    firestore
      .collection('complaintSupports')
      .where('complaintId', '==', complaintId),
    async support => {
      if (support.createTime < eventCommitTime) {
        await notifySupporter(support.get('userId'));
      }
    },
  );
}
