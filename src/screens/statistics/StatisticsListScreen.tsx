import type { ReactNode } from 'react';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import ColleaguesProvider from '../officer/queue/ColleaguesProvider';
import FigureList from './FigureList';
import { useStatisticsReport } from './useStatisticsReport';

export default function StatisticsListScreen({
  route,
}: AppScreenProps<'StatisticsList'>): ReactNode {
  const { t } = useLocale();
  const { metric, monthIndex, ...filters } = route.params;
  const remoteReport = useStatisticsReport(filters.departmentId, monthIndex);
  return (
    <ScreenLayout title={t(`statistics.metric.${metric}`)} color="background">
      <ColleaguesProvider departmentId={filters.departmentId}>
        <RemoteContent remoteValue={remoteReport}>
          {report => (
            <FigureList report={report} metric={metric} filters={filters} />
          )}
        </RemoteContent>
      </ColleaguesProvider>
    </ScreenLayout>
  );
}
