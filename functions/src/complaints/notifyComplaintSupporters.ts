import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';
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

type SupporterUpdate =
  'resolved' | 'rejected' | 'reopened' | 'withdrawn' | 'unpublished';

function getSupporterUpdate(event: ComplaintEvent): SupporterUpdate | null {
  const { kind, toStatus } = event;
  if (kind === 'unpublished') {
    return kind;
  }
  if (
    toStatus === 'resolved' ||
    toStatus === 'rejected' ||
    toStatus === 'withdrawn'
  ) {
    return toStatus;
  }
  return isReopeningEvent(event) ? 'reopened' : null;
}

/** Supporters are notified of no change to a private or hidden complaint. `complaint` can have changed since `event`. */
function isDisclosable(event: ComplaintEvent, complaint: Complaint): boolean {
  return event.kind === 'unpublished'
    ? !isPubliclyVisible(complaint)
    : event.wasPublic || isPubliclyVisible(complaint);
}

/** Runs after the event's commit, because the number of supporters has no bound. Safe to run twice. */
export async function notifyComplaintSupporters(
  context: ServerContext,
  event: ComplaintEvent,
): Promise<void> {
  const { firestore } = context;
  const { id: eventId, complaintId } = event;
  const update = getSupporterUpdate(event);
  if (update === null) {
    return;
  }
  const complaint = parseOptionalDocument(
    complaintSchema,
    await getComplaintReference(context, complaintId).get(),
  );
  if (!complaint || !isDisclosable(event, complaint)) {
    return;
  }
  const notification: NewNotification = {
    kind: `supported_complaint_${update}`,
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
