import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { iconSizes, radii, sizes, spacing } from '../theme/metrics';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Row from './Row';

/** With its gap. The padding shrinks by this much, so that a selection never moves other chips. */
const CHECK_MARK_WIDTH = iconSizes.metadata + spacing.xs;

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  /** A `button` chip opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
  onPress(): void;
}

export default function ChoiceChip({
  label,
  isSelected,
  role = 'radio',
  onPress,
}: ChoiceChipProps): ReactNode {
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && (
          <AppIcon
            name="checkmark"
            size={iconSizes.metadata}
            color="onPrimary"
          />
        )}
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'textBody'}
          style={styles.label}
        >
          {label}
        </AppText>
        {role === 'button' && (
          <AppIcon
            name="chevron-down"
            size={iconSizes.metadata}
            color="textBody"
          />
        )}
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.lg - CHECK_MARK_WIDTH / 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
});
