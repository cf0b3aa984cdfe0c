import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  getFigureKey,
  isAttendanceFigure,
  isBacklogFigure,
  type Figure,
} from '../../../domain/statistics/figures';
import {
  DIMENSIONS,
  getFigureCount,
  type StatisticsReport,
  type Summary,
  type Metric,
} from '../../../domain/statistics/statisticsReport';
import AppText from '../../components/AppText';
import ChoiceChips from '../../components/ChoiceChips';
import Column from '../../components/Column';
import FilterBar from '../../components/FilterBar';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { formatInstant, formatMonth } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createStatisticsEntryListSource,
  type StatisticsFilters,
} from '../../services/statisticsService';
import { spacing } from '../../theme/metrics';
import { appendCount } from '../officer/queue/appendCount';
import AppointmentEntryRow from './AppointmentEntryRow';
import ComplaintEntryRow from './ComplaintEntryRow';
import { listMetricFigures } from './metrics';
import { useDimensionNames } from './useDimensionNames';
import type { ReportProps } from './useStatisticsReport';

interface FigureListProps extends ReportProps {
  metric: Metric;
  filters: StatisticsFilters;
}

function findSummary(
  { total, breakdowns }: StatisticsReport,
  { districtId, categoryId }: StatisticsFilters,
): Summary | undefined {
  if (districtId !== null) {
    return breakdowns.districtId.find(({ id }) => id === districtId);
  }
  return categoryId === null
    ? total
    : breakdowns.categoryId.find(({ id }) => id === categoryId);
}

/** Lists exactly what `report` counted, each item in its current state. */
export default function FigureList({
  report,
  metric,
  filters,
}: FigureListProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const namesByDimension = useDimensionNames();
  const figures = listMetricFigures(metric);
  const [figure, setFigure] = useState(figures[0]);
  const source = createStatisticsEntryListSource(
    firebase,
    getFigureKey({ figure, month: report.month }),
    filters,
  );
  const list = usePagedList(source);
  const summary = findSummary(report, filters) ?? { counts: {} };
  const scopeNames = [
    filters.departmentId === null && t('statistics.allDepartments'),
    ...DIMENSIONS.map(dimension =>
      namesByDimension[dimension].getName(filters[dimension]),
    ),
    !isBacklogFigure(figure) && formatMonth(report.month, language),
  ];

  function formatFigureLabel(value: Figure): string {
    return appendCount(
      t(`statistics.metric.${value}`),
      getFigureCount(summary, value),
    );
  }

  return (
    <>
      {figures.length > 1 && (
        <FilterBar>
          <ChoiceChips<Figure>
            options={figures.map(value => ({
              value,
              label: formatFigureLabel(value),
            }))}
            value={figure}
            onChange={setFigure}
          />
        </FilterBar>
      )}
      <PagedList
        key={source.cacheKey}
        list={list}
        isCompact
        ItemComponent={
          isAttendanceFigure(figure) ? AppointmentEntryRow : ComplaintEntryRow
        }
        header={
          <Column style={styles.header}>
            {figures.length === 1 && (
              <AppText variant="title">{formatFigureLabel(figure)}</AppText>
            )}
            <AppText variant="label">
              {scopeNames.filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="secondary">
              {t('statistics.listNote', {
                date: formatInstant(report.computedAt, 'dateTime', language),
              })}
            </AppText>
          </Column>
        }
        emptyState={{
          icon: 'stats-chart-outline',
          title: t('statistics.emptyListTitle'),
          message: t('statistics.emptyListMessage'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
