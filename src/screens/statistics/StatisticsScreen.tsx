import { useState, type ReactNode } from 'react';
import { getInitialMonthIndex } from '../../../domain/statistics/getInitialMonthIndex';
import DepartmentFilterChip from '../../components/DepartmentFilterChip';
import EmptyState from '../../components/feedback/EmptyState';
import RemoteContent from '../../components/feedback/RemoteContent';
import FilterBar from '../../components/FilterBar';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import MonthChip from './MonthChip';
import ReportContent from './ReportContent';
import { useStatisticsReport } from './useStatisticsReport';

export default function StatisticsScreen(): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  const [departmentId, setDepartmentId] = useState(user?.departmentId ?? null);
  const [selectedMonthIndex, setSelectedMonthIndex] = useState<number>();
  // The latest report names the months, so that their chip stays while another one loads.
  const latestReport = useStatisticsReport(user?.departmentId ?? null, 0).value;
  const monthIndex =
    selectedMonthIndex ??
    (latestReport ? getInitialMonthIndex(latestReport) : 0);
  const remoteReport = useStatisticsReport(departmentId, monthIndex);
  return (
    <ScreenLayout title={t('statistics.title')} color="background">
      <FilterBar>
        {latestReport && (
          <MonthChip
            months={latestReport.trend.map(({ month }) => month)}
            monthIndex={monthIndex}
            onChange={setSelectedMonthIndex}
          />
        )}
        <DepartmentFilterChip value={departmentId} onChange={setDepartmentId} />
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
