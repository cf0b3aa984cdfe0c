import { DAY_MS } from '../../../domain/dateTime';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import type { PendingSms } from './queuedSms';

/** Longer than a day, so that a message outlasts an exhausted budget. */
const DEFAULT_SEND_WINDOW_MS = 2 * DAY_MS;
export const QUEUED_SMS_LIFETIME_MS = 30 * DAY_MS;

/** A `User`, or a number without an account. */
interface SmsRecipient {
  id: string | null;
  /** E.164. */
  phone: string;
}

interface NewQueuedSms {
  text: string;
  /** With a fixed id, a second write of the same message fails its commit. */
  id?: string;
  causeId?: string;
  /** The message fails if it is still pending at this time. */
  sendBefore?: Date;
  isDaytimeOnly?: boolean;
  /** Precedes every other message and is exempt from the daily budget, so the caller must rate-limit it. */
  isPriority?: boolean;
}

/** Adds an SMS to the commit of its cause, for `sendQueuedSms`. A null `recipient`, a deleted account, gets none. */
export function addQueuedSms(
  { firestore, now }: Pick<ServerContext, 'firestore' | 'now'>,
  writer: AtomicWriter,
  recipient: SmsRecipient | null,
  {
    text,
    id,
    causeId,
    sendBefore,
    isDaytimeOnly = false,
    isPriority = false,
  }: NewQueuedSms,
): void {
  if (!recipient) {
    return;
  }
  const queue = firestore.collection('queuedSms');
  const message: PendingSms = {
    id: id ?? queue.doc().id,
    causeId: causeId ?? null,
    status: 'pending',
    userId: recipient.id,
    phone: recipient.phone,
    text,
    rejectedAttemptCount: 0,
    unconfirmedAttemptCount: 0,
    isDaytimeOnly,
    isPriority,
    nextAttemptAt: now,
    sendBefore: sendBefore ?? new Date(now.getTime() + DEFAULT_SEND_WINDOW_MS),
    createdAt: now,
    expiresAt: new Date(now.getTime() + QUEUED_SMS_LIFETIME_MS),
  };
  writer.create(queue.doc(message.id), message);
}
