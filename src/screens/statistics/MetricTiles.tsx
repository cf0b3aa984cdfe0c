import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Metric } from '../../../domain/statistics/statisticsReport';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import FigureView from '../../components/charts/FigureView';
import Row from '../../components/Row';
import TwoColumnGrid from '../../components/TwoColumnGrid';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { iconSizes, radii, spacing } from '../../theme/metrics';
import { useMetricDatum } from './useMetricDatum';
import type { ReportProps } from './useStatisticsReport';

interface MetricTilesProps extends ReportProps {
  metrics: readonly Metric[];
}

export default function MetricTiles({
  report,
  metrics,
}: MetricTilesProps): ReactNode {
  const { t } = useLocale();
  const buildDatum = useMetricDatum(report);

  function renderTile(metric: Metric): ReactNode {
    const { label, value, valueText, sampleText, description, onPress } =
      buildDatum(metric);
    return (
      <FigureView
        key={metric}
        description={description}
        onPress={onPress}
        style={styles.tile}
      >
        <Row isJustified>
          <AppText
            variant="headline"
            color={metric === 'overdue' && value ? 'danger' : undefined}
          >
            {valueText}
          </AppText>
          {onPress && (
            <AppIcon
              name="chevron-forward"
              size={iconSizes.metadata}
              color="textMuted"
            />
          )}
        </Row>
        <AppText variant="label">{label}</AppText>
        {sampleText !== null && (
          <AppText variant="secondary">
            {value === null ? t('statistics.tooFewCases') : sampleText}
          </AppText>
        )}
      </FigureView>
    );
  }

  return <TwoColumnGrid>{metrics.map(renderTile)}</TwoColumnGrid>;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
