import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import AppIcon, { type IconName } from './AppIcon';
import AppText from './AppText';
import Row from './Row';

export interface ChipAppearance {
  tone: Tone;
  icon: IconName;
}

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export default function StatusChip({
  label,
  tone,
  icon,
}: StatusChipProps): ReactNode {
  const { text, surface } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[surface] }]}>
      {icon && <AppIcon name={icon} size={14} color={text} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
