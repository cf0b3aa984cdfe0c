import { AggregateField } from 'firebase-admin/firestore';
import {
  addMonths,
  listStatisticsMonths,
  MIN_SAMPLE_SIZE,
  type DepartmentStatistics,
} from '../../../domain/statistics/departmentStatistics';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';

function omitSmallSample(
  mean: number | null,
  sampleSize: number,
): number | null {
  return sampleSize >= MIN_SAMPLE_SIZE ? mean : null;
}

async function saveMonthStatistics(
  { firestore, now }: ServerContext,
  departmentId: string,
  month: string,
  timeZone: string,
): Promise<void> {
  const monthStart = getLocalDayStart(`${month}-01`, timeZone);
  const monthEnd = getLocalDayStart(`${addMonths(month, 1)}-01`, timeZone);
  const complaints = firestore
    .collection('complaints')
    .where('departmentId', '==', departmentId);
  const resolvedComplaints = complaints
    .where('resolvedAt', '>=', monthStart)
    .where('resolvedAt', '<', monthEnd);
  const count = AggregateField.count();

  const [received, resolved, onTime, rated] = await Promise.all([
    complaints
      .where('createdAt', '>=', monthStart)
      .where('createdAt', '<', monthEnd)
      .count()
      .get(),
    resolvedComplaints
      .aggregate({ count, mean: AggregateField.average('resolutionDays') })
      .get(),
    resolvedComplaints.where('isResolvedOnTime', '==', true).count().get(),
    resolvedComplaints
      .where('rating', '>=', 1)
      .orderBy('resolvedAt')
      .orderBy('rating')
      .aggregate({ count, mean: AggregateField.average('rating') })
      .get(),
  ]);
  const resolvedCount = resolved.data().count;
  const statistics: DepartmentStatistics = {
    id: `${departmentId}_${month}`,
    departmentId,
    month,
    receivedCount: received.data().count,
    resolvedCount,
    ratedCount: rated.data().count,
    onTimeShare: omitSmallSample(
      onTime.data().count / resolvedCount,
      resolvedCount,
    ),
    meanResolutionDays: omitSmallSample(resolved.data().mean, resolvedCount),
    meanRating: omitSmallSample(rated.data().mean, rated.data().count),
    computedAt: now,
  };
  await firestore
    .doc(`departmentStatistics/${statistics.id}`)
    .set(statistics, { merge: true });
}

/** Recomputes past months too, because transfers, ratings and reopenings change them. */
export async function computeDepartmentStatistics(
  context: ServerContext,
): Promise<void> {
  const settings = await findPublicSettings(context);
  if (!settings) {
    return;
  }
  const { timeZone } = settings;
  const months = listStatisticsMonths(formatLocalDate(context.now, timeZone));
  await processEachDocument(
    context.firestore.collection('departments'),
    async department => {
      for (const month of months) {
        await saveMonthStatistics(context, department.id, month, timeZone);
      }
    },
  );
}
