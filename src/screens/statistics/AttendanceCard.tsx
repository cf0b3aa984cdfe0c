import type { ReactNode } from 'react';
import { ATTENDANCE_FIGURES } from '../../../domain/statistics/figures';
import { getFigureCount } from '../../../domain/statistics/statisticsReport';
import AppText from '../../components/AppText';
import SectionCard from '../../components/SectionCard';
import { useLocale } from '../../i18n/useLocale';
import BarChart from './charts/BarChart';
import { formatShare } from './metrics';
import { useMetricDatum } from './useMetricDatum';
import type { ReportProps } from './useStatisticsReport';

export default function AttendanceCard({ report }: ReportProps): ReactNode {
  const { t } = useLocale();
  const buildDatum = useMetricDatum(report);
  const attendedCount = getFigureCount(report.total, 'attended');
  const markedCount = attendedCount + getFigureCount(report.total, 'noShow');
  return (
    <SectionCard icon="calendar-outline" title={t('statistics.attendance')}>
      {markedCount > 0 && (
        <AppText>
          {t('statistics.attendanceShare', {
            share: formatShare(attendedCount / markedCount),
          })}
        </AppText>
      )}
      <BarChart
        data={ATTENDANCE_FIGURES.map(figure => buildDatum(figure))}
        color="info"
      />
      <AppText variant="secondary">
        {t('statistics.attendanceDefinition')}
      </AppText>
    </SectionCard>
  );
}
