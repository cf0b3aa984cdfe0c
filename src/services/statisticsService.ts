import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import {
  getReportId,
  statisticsEntrySchema,
  statisticsReportSchema,
  type Dimension,
  type StatisticsEntry,
  type StatisticsReport,
} from '../../domain/statistics/statisticsReport';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import { createListSource, type ListSource } from './sources/listSource';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

/** A null value means that the filter is off. At most one of `districtId` and `categoryId` is set. */
export type StatisticsFilters = Record<Dimension, string | null>;

export function createStatisticsReportSource(
  { firestore }: FirebaseClients,
  collectionId: 'publicStatistics' | 'staffStatistics',
  departmentId: string | null,
  monthIndex: number,
): ValueSource<StatisticsReport | null> {
  return createDocumentSource(
    doc(firestore, collectionId, getReportId(departmentId, monthIndex)),
    statisticsReportSchema,
  );
}

/** Oldest first. */
export function createStatisticsEntryListSource(
  { firestore }: FirebaseClients,
  figureKey: string,
  filters: StatisticsFilters,
): ListSource<StatisticsEntry> {
  return createListSource(
    `statisticsEntries/${figureKey}/${filters.departmentId}/${filters.districtId}/${filters.categoryId}`,
    statisticsEntrySchema,
    query(
      collection(firestore, 'statisticsEntries'),
      ...getEqualityConstraints(filters),
      where('figureKeys', 'array-contains', figureKey),
      orderBy('occurredAt'),
    ),
  );
}
