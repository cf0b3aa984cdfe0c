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
import {
  buildDueFailuresQuery,
  buildExpiredRecordsQuery,
  readCursor,
} from './recordRules';

export async function countExpiredRecords(
  context: ServerContext,
  { retentionMonths }: CallableInput<typeof countExpiredRecordsContract>,
): Promise<CallableResult<typeof countExpiredRecordsContract>> {
  const cutoff = computeRetentionCutoff(context.now, retentionMonths);
  return Object.fromEntries(
    await Promise.all(
      RECORD_TYPES.map(async recordType => {
        const cursor = await readCursor(context, recordType);
        const query = buildExpiredRecordsQuery(
          context,
          recordType,
          cutoff,
          cursor,
        );
        const [newRecords, failedRecords] = await Promise.all([
          query.count().get(),
          buildDueFailuresQuery(context, recordType, cutoff).count().get(),
        ]);
        return [
          recordType,
          newRecords.data().count + failedRecords.data().count,
        ];
      }),
    ),
  );
}
