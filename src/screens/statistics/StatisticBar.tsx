import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { colors, type ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';

interface StatisticBarProps {
  label: string;
  valueText: string;
  /** From 0 to 1. Null draws no bar. */
  fraction: number | null;
  color: ColorName;
}

export default function StatisticBar({
  label,
  valueText,
  fraction,
  color,
}: StatisticBarProps): ReactNode {
  return (
    <Column accessible gap="xs">
      <Row isJustified isWrapping>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="label">{valueText}</AppText>
      </Row>
      {fraction !== null && (
        <View style={styles.track}>
          <View
            style={{
              width: `${fraction * 100}%`,
              backgroundColor: colors[color],
            }}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
