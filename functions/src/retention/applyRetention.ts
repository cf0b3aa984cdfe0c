import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import pMap from 'p-map';
import { dateTimeSchema } from '../../../domain/dateTime';
import {
  computeRetentionCutoff,
  RECORD_TYPES,
  type RecordType,
} from '../../../domain/personalData/retention';
import {
  JOB_PAGE_SIZE,
  processEachDocument,
} from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { expireDependents } from './dependentRules';
import {
  buildDueFailuresQuery,
  buildExpiredRecordsQuery,
  getFailureCollection,
  getProgressReference,
  readCursor,
  RECORD_RULES,
} from './recordRules';

const MAX_CONCURRENT_RECORD_COUNT = 20;

/** Resolves to null until an admin has chosen a period. */
async function findCutoff(context: ServerContext): Promise<Date | null> {
  const monthCount = (await findPublicSettings(context))?.retentionMonths;
  return monthCount ? computeRetentionCutoff(context.now, monthCount) : null;
}

async function expireRecord(
  context: ServerContext,
  recordType: RecordType,
  record: DocumentSnapshot,
): Promise<void> {
  // The record is expired last, because a retry finds its dependents through it.
  await expireDependents(context, recordType, record);
  await RECORD_RULES[recordType].expireRecord(record, context);
}

/** Adds each record that fails to the failure collection, so that the cursor can pass it. */
async function expireNewRecords(
  context: ServerContext,
  recordType: RecordType,
): Promise<void> {
  const { timeField } = RECORD_RULES[recordType];

  async function attemptRecord(record: DocumentSnapshot): Promise<void> {
    try {
      await expireRecord(context, recordType, record);
    } catch (error) {
      context.logger.logError(error, { path: record.ref.path });
      await getFailureCollection(context, recordType)
        .doc(record.id)
        .set({ time: record.get(timeField) });
    }
  }

  let cursor = await readCursor(context, recordType);
  let cutoff = await findCutoff(context);
  while (cutoff) {
    const { docs } = await buildExpiredRecordsQuery(
      context,
      recordType,
      cutoff,
      cursor,
    )
      .limit(JOB_PAGE_SIZE)
      .get();
    const lastRecord = docs.at(-1);
    if (!lastRecord) {
      return;
    }
    await pMap(docs, attemptRecord, {
      concurrency: MAX_CONCURRENT_RECORD_COUNT,
    });
    cursor = {
      id: lastRecord.id,
      time: dateTimeSchema.parse(lastRecord.get(timeField)),
    };
    await getProgressReference(context, recordType).set({ cursor });
    // An admin can correct the period during a long run.
    cutoff = await findCutoff(context);
  }
}

async function retryFailedRecords(
  context: ServerContext,
  recordType: RecordType,
): Promise<void> {
  const cutoff = await findCutoff(context);
  if (!cutoff) {
    return;
  }
  const { timeField } = RECORD_RULES[recordType];
  const records = context.firestore.collection(recordType);
  await processEachDocument(
    buildDueFailuresQuery(context, recordType, cutoff),
    async failure => {
      const record = await records.doc(failure.id).get();
      // A record with a later time has moved ahead of the cursor again.
      if (isDeepStrictEqual(record.get(timeField), failure.get('time'))) {
        await expireRecord(context, recordType, record);
      }
      await failure.ref.delete();
    },
  );
}

/** Saves its progress after each page, so the next run continues one that timed out. */
export async function applyRetention(context: ServerContext): Promise<void> {
  await pMap(
    RECORD_TYPES,
    async recordType => {
      // In this order, so that retries cannot use up the job's timeout first.
      await expireNewRecords(context, recordType);
      await retryFailedRecords(context, recordType);
    },
    { stopOnError: false },
  );
}
