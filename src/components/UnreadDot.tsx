import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';

interface UnreadDotProps extends AccessibilityProps {
  /** The distance from the parent's top end corner. */
  inset?: number;
}

export default function UnreadDot({
  inset = -2,
  ...accessibilityProps
}: UnreadDotProps): ReactNode {
  return (
    <View
      {...accessibilityProps}
      style={[styles.dot, { top: inset, end: inset }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: radii.circle,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
