import { MINUTE_MS } from '../../../domain/dateTime';
import type { InboxNotification } from '../../../domain/notifications/notification';
import {
  findRetryTime,
  usageSchema,
  type RateLimit,
} from '../../../domain/rateLimit';
import type { User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { ServerContext } from '../runtime/context';
import { addQueuedSms } from '../sms/addQueuedSms';
import { formatSmsText } from '../sms/formatSmsText';
import { findActiveUser } from '../users/findActiveUser';

const URGENT_SMS_LIMIT: RateLimit = {
  name: 'urgentSms',
  maxCount: 1,
  windowMs: 30 * MINUTE_MS,
  reason: 'rate-limited',
};

async function commitUrgentSms(
  context: ServerContext,
  { id, body }: InboxNotification,
  recipient: User,
): Promise<boolean> {
  const { firestore, now } = context;
  const recipientContext = { ...context, caller: recipient };
  const [smsSnapshot, usageSnapshot] = await firestore.getAll(
    firestore.doc(`queuedSms/${id}`),
    getUsageReference(recipientContext, URGENT_SMS_LIMIT),
  );
  const usedAt =
    parseOptionalDocument(usageSchema, usageSnapshot)?.usedAt ?? [];
  if (smsSnapshot.exists || findRetryTime(URGENT_SMS_LIMIT, usedAt, now)) {
    return false;
  }
  const batch = firestore.batch();
  consumeRateLimit(recipientContext, batch, URGENT_SMS_LIMIT, usageSnapshot);
  addQueuedSms(context, batch, recipient, {
    id,
    text: formatSmsText(body, recipient.language),
    isPriority: true,
  });
  await batch.commit();
  return true;
}

/**
 * Queues an urgent alert's SMS for a supervisor or admin. It runs after the complaint's commit, because
 * every urgent submission would otherwise contend for the recipient's limit. Safe to run twice.
 * Resolves to true if it queued a message.
 */
export async function queueUrgentSms(
  context: ServerContext,
  notification: InboxNotification,
): Promise<boolean> {
  if (notification.kind !== 'complaint_urgent') {
    return false;
  }
  const recipient = await findActiveUser(context, notification.userId);
  if (!recipient?.isSupervisor && recipient?.role !== 'admin') {
    return false;
  }
  return retryOnWriteConflict(() =>
    commitUrgentSms(context, notification, recipient),
  );
}
