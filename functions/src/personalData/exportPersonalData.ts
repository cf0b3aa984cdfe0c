import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { CallableResult } from '../../../domain/callableContract';
import type { exportPersonalDataContract } from '../../../domain/personalData/contracts';
import { DATA_EXPORT_QUOTA } from '../../../domain/quotas';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { EXPORT_RULES, EXPORTED_PROFILE_FIELDS } from './exportRules';
import {
  buildPersonalDataQuery,
  getPersonalDataKey,
  PERSONAL_DATA_INVENTORY,
  type PersonalDataKey,
} from './personalDataInventory';

const MAX_CONCURRENT_QUERY_COUNT = 20;

/** Resolves to the caller's documents by collection: the top-level ones, or those under `parent`. */
async function readCollections(
  context: CallerContext,
  parent?: { key: PersonalDataKey; reference: DocumentReference },
): Promise<Record<string, DocumentData[]>> {
  const { firestore, caller } = context;
  const collections = await pMap(PERSONAL_DATA_INVENTORY, async entry => {
    const key = getPersonalDataKey(entry);
    const rule = EXPORT_RULES[key];
    if (typeof rule === 'string' || rule.parentKey !== parent?.key) {
      return [];
    }
    const query = parent
      ? parent.reference
          .collection(entry.collectionId)
          .where(entry.userField, '==', caller.id)
      : buildPersonalDataQuery(firestore, entry, caller.id);
    const { docs } = await query.select(...rule.fields).get();
    const documents = await pMap(
      docs.sort(
        (first, second) =>
          first.createTime.toMillis() - second.createTime.toMillis(),
      ),
      async snapshot => ({
        ...snapshot.data(),
        ...(await readCollections(context, { key, reference: snapshot.ref })),
      }),
      { concurrency: MAX_CONCURRENT_QUERY_COUNT },
    );
    return [[entry.collectionId, documents] as const];
  });
  return Object.fromEntries(collections.flat());
}

export async function exportPersonalData(
  context: CallerContext,
): Promise<CallableResult<typeof exportPersonalDataContract>> {
  const { firestore, caller, now } = context;
  await retryOnWriteConflict(async () => {
    const usage = await getUsageReference(context, DATA_EXPORT_QUOTA).get();
    const batch = firestore.batch();
    consumeRateLimit(context, batch, DATA_EXPORT_QUOTA, usage);
    await batch.commit();
  });
  const data = {
    exportedAt: now,
    profile: Object.fromEntries(
      EXPORTED_PROFILE_FIELDS.map(field => [field, caller[field]]),
    ),
    ...(await readCollections(context)),
  };
  return {
    json: JSON.stringify(
      data,
      (_key, value) =>
        value instanceof Timestamp ? value.toDate().toISOString() : value,
      2,
    ),
  };
}
