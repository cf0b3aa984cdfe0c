import type { Firestore } from 'firebase-admin/firestore';
import { getFigureKey } from '../../../domain/statistics/figures';
import {
  statisticsEntrySchema,
  type StatisticsEntry,
} from '../../../domain/statistics/statisticsReport';
import { updateChangedFields, upsertFields } from '../database/changedFields';
import { parseOptionalDocument } from '../database/documents';
import type { CountedItem } from './tally';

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

/** Records what was counted, so that a figure's list has exactly its members. Writes only the entries that changed. */
export async function saveEntries(
  firestore: Firestore,
  collectionId: string,
  items: CountedItem[],
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const snapshots = await firestore.getAll(
    ...items.map(({ targetId }) =>
      firestore.doc(`statisticsEntries/${collectionId}_${targetId}`),
    ),
  );
  const batch = firestore.batch();
  for (const [index, snapshot] of snapshots.entries()) {
    const entry = buildEntry(snapshot.id, items[index]);
    const storedEntry = parseOptionalDocument(statisticsEntrySchema, snapshot);
    if (storedEntry) {
      updateChangedFields(batch, snapshot.ref, storedEntry, entry);
    } else if (entry.figureKeys.length > 0) {
      upsertFields(batch, snapshot.ref, entry);
    }
  }
  await batch.commit();
}
