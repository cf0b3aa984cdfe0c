import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { getFigureKey } from '../../../domain/statistics/figures';
import {
  statisticsEntrySchema,
  type StatisticsEntry,
} from '../../../domain/statistics/statisticsReport';
import { upsertFields } from '../database/changedFields';
import { parseOptionalDocument } from '../database/documents';
import type { CountedItem } from './aggregate';

const BATCH_SIZE = 500;

function buildEntry(id: string, item: CountedItem): StatisticsEntry {
  const { targetId, departmentId, districtId, categoryId, occurredAt } = item;
  return {
    id,
    targetId,
    departmentId,
    districtId,
    categoryId,
    occurredAt,
    figureKeys: item.memberships.map(getFigureKey),
  };
}

/** Resolves to the entries of `items` that differ from the stored ones. */
export async function listChangedStatisticsEntries(
  firestore: Firestore,
  collectionId: string,
  items: CountedItem[],
): Promise<StatisticsEntry[]> {
  if (items.length === 0) {
    return [];
  }
  const snapshots = await firestore.getAll(
    ...items.map(({ targetId }) =>
      firestore.doc(`statisticsEntries/${collectionId}_${targetId}`),
    ),
  );
  return snapshots.flatMap((snapshot, index) => {
    const entry = buildEntry(snapshot.id, items[index]);
    const storedEntry = parseOptionalDocument(statisticsEntrySchema, snapshot);
    const isChanged = storedEntry
      ? !isDeepStrictEqual(storedEntry, entry)
      : entry.figureKeys.length > 0;
    return isChanged ? [entry] : [];
  });
}

/** Records what was counted, so that a figure's list has exactly its members. */
export async function saveEntries(
  firestore: Firestore,
  entries: StatisticsEntry[],
): Promise<void> {
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const entry of entries.slice(index, index + BATCH_SIZE)) {
      upsertFields(
        batch,
        firestore.doc(`statisticsEntries/${entry.id}`),
        entry,
      );
    }
    await batch.commit();
  }
}
