import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

interface PanelProps {
  color: ColorName;
  hasAccentEdge?: boolean;
  children: ReactNode;
}

export default function Panel({
  color,
  hasAccentEdge = false,
  children,
}: PanelProps): ReactNode {
  return (
    <View style={[styles.panel, { backgroundColor: colors[color] }]}>
      {hasAccentEdge && <View style={styles.accentEdge} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  accentEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: 4,
    backgroundColor: colors.primary,
  },
});
