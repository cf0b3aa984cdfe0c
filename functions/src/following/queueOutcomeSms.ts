import type { DocumentReference } from 'firebase-admin/firestore';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { formatNotificationText } from '../../../domain/notifications/notificationText';
import { getComplaintReference } from '../complaints/complaintAccess';
import { parseDocument, parseOptionalDocument } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { addQueuedSms } from '../sms/addQueuedSms';
import { formatSmsText } from '../sms/formatSmsText';
import { findQuietHoursEnd } from '../sms/quietHours';
import { findActiveUser } from '../users/findActiveUser';

/** Clears `smsDueAt` in the commit that queues the message, so that it is queued once. */
function queueSmsIfUnread(
  context: ServerContext,
  notificationReference: DocumentReference,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const notification = parseOptionalDocument(
      inboxNotificationSchema,
      await transaction.get(notificationReference),
    );
    if (!notification?.smsDueAt) {
      return;
    }
    transaction.update(notificationReference, { smsDueAt: null });
    if (notification.read) {
      return;
    }
    const [recipient, complaintSnapshot] = await Promise.all([
      findActiveUser(context, notification.userId),
      getComplaintReference(context, notification.targetId).get(),
    ]);
    const { userId, refNo, status } = parseDocument(
      complaintSchema,
      complaintSnapshot,
    );
    // The complaint can have been reopened, or detached from a wrong number.
    const isCurrent =
      userId === notification.userId &&
      status === notification.parameters?.status;
    if (isCurrent && recipient?.notificationPreferences.outcomeSms) {
      const { language } = recipient;
      const { body } = formatNotificationText(
        'complaint_status_changed',
        { refNo, status },
        language,
      );
      addQueuedSms(context, transaction, recipient, {
        text: formatSmsText(body, language),
        isDaytimeOnly: true,
      });
    }
  });
}

/** Texts each owner whose resolution or rejection is still unread. */
export async function queueOutcomeSms(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  // An item that is read during the night needs no message in the morning.
  if (findQuietHoursEnd(now, await findPublicSettings(context))) {
    return;
  }
  await processEachDocument(
    firestore.collection('notifications').where('smsDueAt', '<=', now),
    ({ ref }) => queueSmsIfUnread(context, ref),
  );
}
