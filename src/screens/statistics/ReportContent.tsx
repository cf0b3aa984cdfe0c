import type { ReactNode } from 'react';
import { AGE_FIGURES } from '../../../domain/statistics/figures';
import AppText from '../../components/AppText';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionCard from '../../components/SectionCard';
import SectionHeading from '../../components/SectionHeading';
import { useOptionalUser } from '../../hooks/useSession';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import AttendanceCard from './AttendanceCard';
import BarChart from './charts/BarChart';
import ComparisonCard from './ComparisonCard';
import DefinitionsCard from './DefinitionsCard';
import { BACKLOG_METRICS } from './metrics';
import MetricTiles from './MetricTiles';
import SummaryPanel from './SummaryPanel';
import TrendCard from './TrendCard';
import { useMetricDatum } from './useMetricDatum';
import { isStaffOfScope, type ReportProps } from './useStatisticsReport';

export default function ReportContent({ report }: ReportProps): ReactNode {
  const { t, language } = useLocale();
  const user = useOptionalUser();
  const buildDatum = useMetricDatum(report);
  const isSupervising =
    isStaffOfScope(user, report.departmentId) &&
    (user?.role === 'admin' || user?.isSupervisor === true);
  return (
    <ScrollContent>
      <SummaryPanel report={report} />
      <MetricTiles
        report={report}
        metrics={[
          'rejectedShare',
          'reopenedShare',
          'meanResolutionDays',
          'meanRating',
        ]}
      />
      <SectionHeading
        title={t('statistics.backlog', {
          date: formatInstant(report.computedAt, 'date', language),
        })}
      />
      <MetricTiles report={report} metrics={BACKLOG_METRICS} />
      {isSupervising && (
        <SectionCard icon="hourglass-outline" title={t('statistics.age')}>
          <BarChart
            data={AGE_FIGURES.map(figure => buildDatum(figure))}
            color="primary"
          />
          <AppText variant="secondary">{t('statistics.ageDefinition')}</AppText>
        </SectionCard>
      )}
      <TrendCard report={report} />
      <ComparisonCard report={report} hasCategories={isSupervising} />
      {isSupervising && <AttendanceCard report={report} />}
      <DefinitionsCard />
    </ScrollContent>
  );
}
