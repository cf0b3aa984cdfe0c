import type { ReactNode } from 'react';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/statisticsReport';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import SectionCard from '../../components/SectionCard';
import { useLocale } from '../../i18n/useLocale';
import { BACKLOG_METRICS, MONTHLY_METRICS } from './metrics';

export default function DefinitionsCard(): ReactNode {
  const { t } = useLocale();
  return (
    <SectionCard
      icon="information-circle-outline"
      title={t('statistics.definitions')}
    >
      <AppText variant="secondary">
        {t('statistics.method', { sampleSize: MIN_SAMPLE_SIZE })}
      </AppText>
      {[...MONTHLY_METRICS, ...BACKLOG_METRICS].map(metric => (
        <Column key={metric} accessible>
          <AppText variant="label">{t(`statistics.metric.${metric}`)}</AppText>
          <AppText variant="secondary">
            {t(`statistics.definition.${metric}`)}
          </AppText>
        </Column>
      ))}
    </SectionCard>
  );
}
