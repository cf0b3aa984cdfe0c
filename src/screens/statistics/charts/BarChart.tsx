import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import AppButton from '../../../components/AppButton';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import FigureView from '../../../components/charts/FigureView';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { iconSizes, sizes, spacing } from '../../../theme/metrics';
import { createScale, type ChartProps } from './chartDatum';

const BAR_PROPS = { height: 8, rx: 2 };
const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_INCREMENT = 32;

/** Horizontal bars on one scale, which includes the rows that are not shown yet. */
export default function BarChart({
  data,
  scaleMax,
  color,
}: ChartProps): ReactNode {
  const { t, direction } = useLocale();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const getPercent = createScale(data, scaleMax);
  return (
    <Column>
      {data
        .slice(0, rowCount)
        .map(({ id, label, value, valueText, note, description, onPress }) => (
          <FigureView
            key={id}
            description={description}
            onPress={onPress}
            style={styles.row}
          >
            <Row gap="xs">
              <AppText
                variant="secondary"
                color="textBody"
                style={styles.label}
              >
                {label}
              </AppText>
              <AppText variant="label">{valueText}</AppText>
              {onPress && (
                <AppIcon
                  name="chevron-forward"
                  size={iconSizes.metadata}
                  color="textMuted"
                />
              )}
            </Row>
            {note ? (
              <AppText variant="secondary" style={styles.note}>
                {note}
              </AppText>
            ) : null}
            <Svg width="100%" height={BAR_PROPS.height}>
              <Rect {...BAR_PROPS} width="100%" fill={colors.surfaceMuted} />
              <Rect
                {...BAR_PROPS}
                x={direction === 'rtl' ? `${100 - getPercent(value)}%` : 0}
                width={`${getPercent(value)}%`}
                fill={colors[color]}
              />
            </Svg>
          </FigureView>
        ))}
      {data.length > rowCount && (
        <AppButton
          variant="link"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, marginEnd: spacing.sm },
  note: { alignSelf: 'flex-end' },
});
