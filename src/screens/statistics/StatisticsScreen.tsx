import { useState, type ReactNode } from 'react';
import { getInitialMonthIndex } from '../../../domain/statistics/getInitialMonthIndex';
import ChoiceChips from '../../components/ChoiceChips';
import DepartmentFilterChip from '../../components/DepartmentFilterChip';
import EmptyState from '../../components/feedback/EmptyState';
import RemoteContent from '../../components/feedback/RemoteContent';
import FilterBar from '../../components/FilterBar';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { useOptionalUser } from '../../hooks/useSession';
import { formatMonth } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import ReportContent from './ReportContent';
import { useStatisticsReport } from './useStatisticsReport';

export default function StatisticsScreen(): ReactNode {
  const { t, language } = useLocale();
  const user = useOptionalUser();
  const [departmentId, setDepartmentId] = useState(user?.departmentId ?? null);
  const [selectedMonthIndex, setSelectedMonthIndex] = useState<number>();
  // The latest report names the months, so that their chips stay while another one loads.
  const latestReport = useStatisticsReport(user?.departmentId ?? null, 0).value;
  const trend = latestReport?.trend ?? [];
  const monthIndex =
    selectedMonthIndex ??
    (latestReport ? getInitialMonthIndex(latestReport) : 0);
  const remoteReport = useStatisticsReport(departmentId, monthIndex);
  return (
    <ScreenLayout title={t('statistics.title')} color="background">
      <FilterBar>
        <DepartmentFilterChip value={departmentId} onChange={setDepartmentId} />
        <ChoiceChips
          options={trend.map(({ month }, value) => ({
            value,
            label: formatMonth(month, language),
          }))}
          value={monthIndex}
          onChange={setSelectedMonthIndex}
        />
      </FilterBar>
      {remoteReport.value === null ? (
        <EmptyState
          icon="stats-chart-outline"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
        />
      ) : (
        <RemoteContent remoteValue={remoteReport}>
          {report => <ReportContent report={report} />}
        </RemoteContent>
      )}
    </ScreenLayout>
  );
}
