import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  listStatisticsMonths,
  type StatisticsEntry,
} from '../../../domain/statistics/statisticsReport';
import { upsertFields } from '../database/changedFields';
import { processQueryInPages } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import {
  addToMonthAggregate,
  createMonthAggregate,
  type CountedItem,
  type MonthAggregate,
} from './aggregate';
import { buildReports } from './buildReports';
import {
  describeAppointments,
  describeComplaints,
  type CountedCollection,
} from './countedCollections';
import { listChangedStatisticsEntries, saveEntries } from './saveEntries';

/** The queries select few fields, so a page can be larger than other jobs'. */
export const STATISTICS_PAGE_SIZE = 500;

/** By `departmentId`. The null key is the governorate. */
type AggregatesByScope = Map<string | null, MonthAggregate[]>;

interface CountResult {
  changedEntries: StatisticsEntry[];
  /** One for each document that could not be counted. */
  errors: Error[];
}

function addToScopes(
  aggregatesByScope: AggregatesByScope,
  item: CountedItem,
): void {
  for (const departmentId of [null, item.departmentId]) {
    aggregatesByScope
      .get(departmentId)
      ?.forEach(monthAggregate => addToMonthAggregate(monthAggregate, item));
  }
}

/** Counts each document once, and writes nothing. */
async function countCollection(
  { firestore }: ServerContext,
  { collectionId, queries, loadItem }: CountedCollection,
  aggregatesByScope: AggregatesByScope,
): Promise<CountResult> {
  const visitedIds = new Set<string>();
  const changedEntries: StatisticsEntry[] = [];
  const errors: Error[] = [];

  async function countPage(snapshots: DocumentSnapshot[]): Promise<void> {
    const newSnapshots = snapshots.filter(({ id }) => !visitedIds.has(id));
    // Keeps the query's order, so that each run suppresses the same complaints.
    const results = await Promise.all(
      newSnapshots.map(async snapshot => {
        visitedIds.add(snapshot.id);
        try {
          return await loadItem(snapshot);
        } catch (error) {
          errors.push(new Error(`path=${snapshot.ref.path}: ${error}`));
          return null;
        }
      }),
    );
    const items = results.filter(item => item !== null);
    items.forEach(item => addToScopes(aggregatesByScope, item));
    changedEntries.push(
      ...(await listChangedStatisticsEntries(firestore, collectionId, items)),
    );
  }

  for (const query of queries) {
    await processQueryInPages(query, countPage, STATISTICS_PAGE_SIZE);
  }
  return { changedEntries, errors };
}

async function saveReports(
  { firestore, now }: ServerContext,
  departmentId: string | null,
  monthAggregates: MonthAggregate[],
): Promise<void> {
  const batch = firestore.batch();
  for (const report of buildReports(
    departmentId,
    monthAggregates,
    'public',
    now,
  )) {
    upsertFields(batch, firestore.doc(`publicStatistics/${report.id}`), report);
  }
  for (const report of buildReports(
    departmentId,
    monthAggregates,
    'staff',
    now,
  )) {
    upsertFields(batch, firestore.doc(`staffStatistics/${report.id}`), report);
  }
  await batch.commit();
}

/** Recomputes past months too, because transfers, ratings and reopenings change them. */
export async function computeStatistics(context: ServerContext): Promise<void> {
  const settings = await findPublicSettings(context);
  if (!settings) {
    return;
  }
  const { timeZone } = settings;
  const months = listStatisticsMonths(formatLocalDate(context.now, timeZone));
  const departments = await context.firestore
    .collection('departments')
    .select()
    .get();
  const aggregatesByScope: AggregatesByScope = new Map(
    [null, ...departments.docs.map(({ id }) => id)].map(departmentId => [
      departmentId,
      months.map(createMonthAggregate),
    ]),
  );

  const results = await Promise.all(
    [
      describeComplaints(context, months, timeZone),
      describeAppointments(context, months),
    ].map(collection =>
      countCollection(context, collection, aggregatesByScope),
    ),
  );
  // Writing starts after the last read, so that an interrupted count leaves the lists equal to the reports.
  await saveEntries(
    context.firestore,
    results.flatMap(result => result.changedEntries),
  );
  for (const [departmentId, monthAggregates] of aggregatesByScope) {
    await saveReports(context, departmentId, monthAggregates);
  }

  const errors = results.flatMap(result => result.errors);
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `failureCount=${errors.length} documents were not counted, starting with ${errors[0].message}`,
    );
  }
}
