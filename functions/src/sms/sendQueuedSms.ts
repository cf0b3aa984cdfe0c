import {
  GrpcStatus,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { MINUTE_MS } from '../../../domain/dateTime';
import {
  pendingSmsSchema,
  queuedSmsSchema,
  type PendingSms,
} from '../../../domain/sms/queuedSms';
import { parseDocument } from '../database/documents';
import { hasGrpcStatus, isWriteConflict } from '../database/optimisticWrites';
import {
  JOB_PAGE_SIZE,
  processEachDocument,
} from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import {
  findPublicSettings,
  loadPrivateSettings,
} from '../settings/loadSettings';
import { attemptSms } from './attemptSms';
import { findQuietHoursEnd } from './quietHours';
import { reportBudgetUse } from './reportBudgetUse';
import { incrementSentCount, readSentCount } from './sendCounter';
import { getSmsBudget, type SmsBudget } from './smsBudget';

const MAX_CONCURRENT_SEND_COUNT = 10;
/** The delay doubles from one minute, so the attempts span about four hours. */
const MAX_REJECTED_ATTEMPT_COUNT = 9;
/** Each such attempt can be a delivery, so this bounds the copies that a recipient gets. */
const MAX_UNCONFIRMED_ATTEMPT_COUNT = 2;
/** A page that starts before this ends within the job's timeout, even if every send times out. */
const PAGE_START_TIMEOUT_MS = 5 * MINUTE_MS;
/** Longer than the job's timeout, so that a lease expires only after its run has ended. */
const LEASE_MS = 10 * MINUTE_MS;

/** Replaces the document, which removes the recipient and the text. */
async function settleMessage(
  { firestore, logger }: ServerContext,
  message: PendingSms,
  status: 'sent' | 'failed',
): Promise<void> {
  await firestore
    .doc(`queuedSms/${message.id}`)
    .set(queuedSmsSchema.parse({ ...message, status }));
  if (status === 'failed') {
    logger.logError('queued SMS failed', { queuedSmsId: message.id });
  }
}

async function sendMessage(
  context: ServerContext,
  budget: SmsBudget,
  quietHoursEnd: Date | null,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const { firestore, now } = context;
  const message = parseDocument(pendingSmsSchema, snapshot);
  const { rejectedAttemptCount, unconfirmedAttemptCount } = message;
  if (
    message.sendBefore <= now ||
    unconfirmedAttemptCount >= MAX_UNCONFIRMED_ATTEMPT_COUNT
  ) {
    return settleMessage(context, message, 'failed');
  }
  if (message.isDaytimeOnly && quietHoursEnd) {
    await snapshot.ref.update(
      { nextAttemptAt: quietHoursEnd },
      { lastUpdateTime: snapshot.updateTime },
    );
    return;
  }

  // The precondition gives the lease to one of several overlapping runs.
  const leaseBatch = firestore.batch();
  leaseBatch.update(
    snapshot.ref,
    {
      unconfirmedAttemptCount: unconfirmedAttemptCount + 1,
      nextAttemptAt: new Date(now.getTime() + LEASE_MS),
    },
    { lastUpdateTime: snapshot.updateTime },
  );
  incrementSentCount(leaseBatch, budget, 1);
  const [lease] = await leaseBatch.commit();

  // After an unknown outcome, as after a crash, the message is due when its lease expires.
  const outcome = await attemptSms(context, message.phone, message.text);
  if (outcome === 'accepted') {
    await settleMessage(context, message, 'sent');
  } else if (outcome === 'rejected') {
    const retryBatch = firestore.batch();
    retryBatch.update(
      snapshot.ref,
      {
        unconfirmedAttemptCount,
        rejectedAttemptCount: rejectedAttemptCount + 1,
        nextAttemptAt: new Date(
          now.getTime() + MINUTE_MS * 2 ** rejectedAttemptCount,
        ),
      },
      { lastUpdateTime: lease.writeTime },
    );
    incrementSentCount(retryBatch, budget, -1);
    await retryBatch.commit();
    if (rejectedAttemptCount + 1 >= MAX_REJECTED_ATTEMPT_COUNT) {
      await settleMessage(context, message, 'failed');
    }
  }
}

/** Another run holds the lease, or the recipient's account deletion removed the message. */
function ignoreConcurrentChange(error: unknown): void {
  if (!isWriteConflict(error) && !hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) {
    throw error;
  }
}

/** Needs no budget, so admins see these failures while the other messages wait. Skips a leased message. */
function failExpiredMessages(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  return processEachDocument(
    firestore.collection('queuedSms').where('sendBefore', '<=', now),
    async snapshot => {
      const message = parseDocument(pendingSmsSchema, snapshot);
      if (message.nextAttemptAt <= now) {
        await settleMessage(context, message, 'failed');
      }
    },
  );
}

/** Sends the due messages, oldest first. Those beyond the day's budget stay pending. */
export async function sendQueuedSms(context: ServerContext): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(PAGE_START_TIMEOUT_MS);
  // Each processed message stops matching, so the query needs no cursor.
  const dueQuery = context.firestore
    .collection('queuedSms')
    .where('nextAttemptAt', '<=', context.now)
    .orderBy('nextAttemptAt')
    .limit(JOB_PAGE_SIZE);
  const [settings, privateSettings] = await Promise.all([
    findPublicSettings(context),
    loadPrivateSettings(context),
  ]);
  const budget = getSmsBudget(context, settings, privateSettings, 'queued');
  const quietHoursEnd = findQuietHoursEnd(context.now, settings);

  while (!timeoutSignal.aborted) {
    const { docs } = await dueQuery.get();
    if (docs.length === 0) {
      return;
    }
    const remainingCount = budget.maxCount - (await readSentCount(budget));
    if (remainingCount <= 0) {
      await reportBudgetUse(context, budget);
      return failExpiredMessages(context);
    }
    await pMap(
      docs.slice(0, remainingCount),
      snapshot =>
        sendMessage(context, budget, quietHoursEnd, snapshot).catch(
          ignoreConcurrentChange,
        ),
      { concurrency: MAX_CONCURRENT_SEND_COUNT, stopOnError: false },
    );
    await reportBudgetUse(context, budget);
  }
}
