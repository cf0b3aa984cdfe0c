import type { ReactNode } from 'react';
import { MAX_RATING } from '../../../domain/complaints/complaintLimits';
import type { DepartmentStatistics } from '../../../domain/statistics/departmentStatistics';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type { ListItemProps } from '../../components/list/PagedList';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';
import StatisticBar from './StatisticBar';

export default function DepartmentStatisticsCard({
  item,
}: ListItemProps<DepartmentStatistics>): ReactNode {
  const { t } = useLocale();
  const { getDepartmentName } = useCatalogueNames();
  const {
    receivedCount,
    resolvedCount,
    ratedCount,
    onTimeShare,
    meanResolutionDays,
    meanRating,
  } = item;
  const largestCount = Math.max(receivedCount, resolvedCount, 1);
  return (
    <Card>
      <AppText role="heading" variant="title">
        {getDepartmentName(item.departmentId)}
      </AppText>
      <StatisticBar
        label={t('statistics.received')}
        valueText={String(receivedCount)}
        fraction={receivedCount / largestCount}
        color="info"
      />
      <StatisticBar
        label={t('statistics.resolved')}
        valueText={String(resolvedCount)}
        fraction={resolvedCount / largestCount}
        color="success"
      />
      {onTimeShare !== null && (
        <StatisticBar
          label={t('statistics.onTime', { sampleSize: resolvedCount })}
          valueText={isolateLeftToRight(`${Math.round(onTimeShare * 100)}%`)}
          fraction={onTimeShare}
          color="accent"
        />
      )}
      {meanRating !== null && (
        <StatisticBar
          label={t('statistics.meanRating', { sampleSize: ratedCount })}
          valueText={t('complaints.ratingOf', {
            rating: meanRating.toFixed(1),
          })}
          fraction={meanRating / MAX_RATING}
          color="primary"
        />
      )}
      {meanResolutionDays !== null && (
        <StatisticBar
          label={t('statistics.meanDays', { sampleSize: resolvedCount })}
          valueText={meanResolutionDays.toFixed(1)}
          fraction={null}
          color="primary"
        />
      )}
    </Card>
  );
}
