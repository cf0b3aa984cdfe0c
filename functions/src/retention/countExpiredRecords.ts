import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { countExpiredRecordsContract } from '../../../domain/personalData/contracts';
import {
  computeRetentionCutoff,
  RECORD_TYPES,
} from '../../../domain/personalData/retention';
import type { ServerContext } from '../runtime/context';
import { buildExpiredRecordsQuery, readProgress } from './recordRules';

export async function countExpiredRecords(
  context: ServerContext,
  { retentionMonths }: CallableInput<typeof countExpiredRecordsContract>,
): Promise<CallableResult<typeof countExpiredRecordsContract>> {
  const cutoff = computeRetentionCutoff(context.now, retentionMonths);
  return Object.fromEntries(
    await Promise.all(
      RECORD_TYPES.map(async recordType => {
        const { cursor, failedIds } = await readProgress(context, recordType);
        const query = buildExpiredRecordsQuery(
          context,
          recordType,
          cutoff,
          cursor,
        );
        const { count } = (await query.count().get()).data();
        return [recordType, count + failedIds.length];
      }),
    ),
  );
}
