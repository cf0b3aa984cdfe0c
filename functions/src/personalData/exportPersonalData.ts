import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { exportPersonalDataContract } from '../../../domain/personalData/contracts';
import {
  DATA_EXPORT_PAGE_QUOTA,
  DATA_EXPORT_QUOTA,
} from '../../../domain/quotas';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { iterateExportChunks } from './iterateExportChunks';

/** A page ends with the chunk that reaches this number of documents. */
export const PERSONAL_DATA_PAGE_SIZE = 300;

export async function exportPersonalData(
  context: CallerContext,
  input: CallableInput<typeof exportPersonalDataContract>,
): Promise<CallableResult<typeof exportPersonalDataContract>> {
  const cursor = input?.cursor ?? null;
  const quota = cursor ? DATA_EXPORT_PAGE_QUOTA : DATA_EXPORT_QUOTA;
  await retryOnWriteConflict(async () => {
    const usage = await getUsageReference(context, quota).get();
    const batch = context.firestore.batch();
    consumeRateLimit(context, batch, quota, usage);
    await batch.commit();
  });

  let json = '';
  let documentCount = 0;
  for await (const chunk of iterateExportChunks(context, cursor)) {
    json += chunk.text;
    documentCount += chunk.documentCount ?? 0;
    if (chunk.cursor && documentCount >= PERSONAL_DATA_PAGE_SIZE) {
      return { json, nextCursor: chunk.cursor };
    }
  }
  return { json, nextCursor: null };
}
