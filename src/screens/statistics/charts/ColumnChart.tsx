import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import AppText, { type AppTextProps } from '../../../components/AppText';
import FigureView from '../../../components/charts/FigureView';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { createScale, type ChartProps } from './chartDatum';

const PLOT_HEIGHT = 112;
const LABEL_PROPS: AppTextProps = {
  variant: 'caption',
  isCentered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScales.barTitle,
};

interface ColumnChartProps extends ChartProps {
  highlightedId: string;
}

/** A few vertical bars on one scale, in the reading direction. */
export default function ColumnChart({
  data,
  scaleMax,
  color,
  highlightedId,
}: ColumnChartProps): ReactNode {
  const getPercent = createScale(data, scaleMax);
  return (
    <View style={styles.chart}>
      {data.map(({ id, label, value, valueText, description, onPress }) => (
        <FigureView
          key={id}
          description={description}
          onPress={onPress}
          style={[styles.column, id === highlightedId && styles.highlighted]}
        >
          <AppText {...LABEL_PROPS} color="textPrimary">
            {valueText}
          </AppText>
          <Svg width="100%" height={PLOT_HEIGHT}>
            <Rect
              x="22%"
              y={`${100 - getPercent(value)}%`}
              width="56%"
              height={`${getPercent(value)}%`}
              rx={2}
              fill={colors[color]}
            />
            <Rect
              y={PLOT_HEIGHT - 1}
              width="100%"
              height={1}
              fill={colors.border}
            />
          </Svg>
          <AppText {...LABEL_PROPS}>{label}</AppText>
        </FigureView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  highlighted: { backgroundColor: colors.primarySurface },
});
