import type { DocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { dateTimeSchema } from '../../../domain/dateTime';
import {
  computeRetentionCutoff,
  RECORD_TYPES,
  type RecordType,
} from '../../../domain/personalData/retention';
import { JOB_PAGE_SIZE } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { expireDependents } from './dependentRules';
import {
  buildExpiredRecordsQuery,
  getProgressReference,
  readExpiredRecords,
  readProgress,
  RECORD_RULES,
} from './recordRules';

const MAX_CONCURRENT_RECORD_COUNT = 20;
/** Bounds the progress document during an outage. */
const MAX_FAILED_RECORD_COUNT = 500;

/** Resolves to null until an admin has chosen a period. */
async function findCutoff(context: ServerContext): Promise<Date | null> {
  const monthCount = (await findPublicSettings(context))?.retentionMonths;
  return monthCount ? computeRetentionCutoff(context.now, monthCount) : null;
}

/** Resolves to the ids of the records that failed. */
async function expireEachRecord(
  context: ServerContext,
  recordType: RecordType,
  records: DocumentSnapshot[],
): Promise<string[]> {
  const failedIds: string[] = [];
  await pMap(
    records,
    async record => {
      try {
        // The record goes last, because a retry finds its dependents through it.
        await expireDependents(context, recordType, record);
        await RECORD_RULES[recordType].expireRecord(record, context);
      } catch (error) {
        context.logger.logError(error, { path: record.ref.path });
        failedIds.push(record.id);
      }
    },
    { concurrency: MAX_CONCURRENT_RECORD_COUNT },
  );
  return failedIds;
}

async function expireRecordType(
  context: ServerContext,
  recordType: RecordType,
): Promise<void> {
  let cutoff = await findCutoff(context);
  if (!cutoff) {
    return;
  }
  const progressReference = getProgressReference(context, recordType);
  const progress = await readProgress(context, recordType);
  if (progress.failedIds.length > 0) {
    progress.failedIds = await expireEachRecord(
      context,
      recordType,
      await readExpiredRecords(context, recordType, progress.failedIds, cutoff),
    );
    await progressReference.set(progress);
  }

  while (cutoff && progress.failedIds.length < MAX_FAILED_RECORD_COUNT) {
    const { docs } = await buildExpiredRecordsQuery(
      context,
      recordType,
      cutoff,
      progress.cursor,
    )
      .limit(JOB_PAGE_SIZE)
      .get();
    const lastRecord = docs.at(-1);
    if (!lastRecord) {
      break;
    }
    progress.failedIds.push(
      ...(await expireEachRecord(context, recordType, docs)),
    );
    progress.cursor = {
      id: lastRecord.id,
      time: dateTimeSchema.parse(
        lastRecord.get(RECORD_RULES[recordType].timeField),
      ),
    };
    await progressReference.set(progress);
    // An admin can correct the period during a long run.
    cutoff = await findCutoff(context);
  }

  if (progress.failedIds.length > 0) {
    throw new Error(
      `failureCount=${progress.failedIds.length} records failed, starting with path=${recordType}/${progress.failedIds[0]}`,
    );
  }
}

/** Saves its progress after each page, so the next run continues one that timed out. */
export async function applyRetention(context: ServerContext): Promise<void> {
  await pMap(
    RECORD_TYPES,
    recordType => expireRecordType(context, recordType),
    { stopOnError: false },
  );
}
