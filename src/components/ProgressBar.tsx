import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export default function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactNode {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radii.chip,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { backgroundColor: colors.primary },
});
