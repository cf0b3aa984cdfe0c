import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import Column from './Column';
import type { ChipAppearance } from './StatusChip';

interface TintedStripProps extends ChipAppearance {
  children: ReactNode;
  onPress(): void;
}

/** A pressable row for an item that needs the user's attention. */
export default function TintedStrip({
  icon,
  tone,
  children,
  onPress,
}: TintedStripProps): ReactNode {
  const { text, surface } = tones[tone];
  return (
    <AppPressable
      onPress={onPress}
      style={[styles.strip, { backgroundColor: colors[surface] }]}
    >
      <AppIcon name={icon} color={text} />
      <Column isFlexible>{children}</Column>
      <AppIcon name="chevron-forward" color={text} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
