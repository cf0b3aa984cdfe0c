import {
  GrpcStatus,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { MINUTE_MS } from '../../../domain/dateTime';
import { parseDocument } from '../database/documents';
import { hasGrpcStatus, isWriteConflict } from '../database/optimisticWrites';
import {
  JOB_PAGE_SIZE,
  processEachDocument,
} from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { loadAllSettings } from '../settings/loadSettings';
import { attemptSms } from './attemptSms';
import {
  pendingSmsSchema,
  queuedSmsSchema,
  type PendingSms,
} from './queuedSms';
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

interface SendRestrictions {
  budget?: SmsBudget;
  quietHoursEnd?: Date | null;
}

async function sendMessage(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot,
  { budget, quietHoursEnd }: SendRestrictions,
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
  if (budget) {
    incrementSentCount(leaseBatch, budget, 1);
  }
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
    if (budget) {
      incrementSentCount(retryBatch, budget, -1);
    }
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

async function sendMessages(
  context: ServerContext,
  snapshots: QueryDocumentSnapshot[],
  restrictions: SendRestrictions = {},
): Promise<void> {
  await pMap(
    snapshots,
    snapshot =>
      sendMessage(context, snapshot, restrictions).catch(
        ignoreConcurrentChange,
      ),
    { concurrency: MAX_CONCURRENT_SEND_COUNT, stopOnError: false },
  );
}

/** Sends the due messages that have `isPriority`. It never rejects, because the next job run retries them. */
export async function sendPrioritySms(context: ServerContext): Promise<void> {
  const { firestore, logger, now } = context;
  try {
    const { docs } = await firestore
      .collection('queuedSms')
      .where('isPriority', '==', true)
      .get();
    await sendMessages(
      context,
      docs.filter(snapshot => snapshot.get('nextAttemptAt').toDate() <= now),
    );
  } catch (error) {
    logger.logError(error, { operation: 'sendPrioritySms' });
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
  await sendPrioritySms(context);
  // Each processed message stops matching, so the query needs no cursor.
  const dueQuery = context.firestore
    .collection('queuedSms')
    .where('nextAttemptAt', '<=', context.now)
    .orderBy('nextAttemptAt')
    .limit(JOB_PAGE_SIZE);
  const { settings, privateSettings } = await loadAllSettings(context);
  const budget = getSmsBudget(context, settings, privateSettings, 'queued');
  const quietHoursEnd = findQuietHoursEnd(context.now, settings);

  while (!timeoutSignal.aborted) {
    const { docs } = await dueQuery.get();
    if (docs.length === 0) {
      return;
    }
    const sentCount = await readSentCount(context, budget);
    const remainingCount = budget.maxCount - sentCount;
    if (remainingCount <= 0) {
      await reportBudgetUse(context, budget, sentCount);
      return failExpiredMessages(context);
    }
    await sendMessages(context, docs.slice(0, remainingCount), {
      budget,
      quietHoursEnd,
    });
    await reportBudgetUse(
      context,
      budget,
      await readSentCount(context, budget),
    );
  }
}
