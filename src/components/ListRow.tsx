import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, type Tone } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import AppIcon, { type IconName } from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Column from './Column';
import IconTile from './IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Selects the indicator at the end: a chevron, a radio mark, a checkbox or a switch. */
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  role = 'button',
  isChecked,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactNode {
  // Large text needs the width of a decorative icon, but an option's icon is part of the choice.
  const isIconVisible = !useIsLargeText() || role === 'radio';
  const titleColor = isDestructive ? 'danger' : 'textPrimary';
  return (
    <AppPressable
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && isIconVisible && (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
      )}
      <Column isFlexible>
        <AppText variant="title" color={isDisabled ? 'textMuted' : titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
      {role === 'button' && !isDisabled && (
        <AppIcon name="chevron-forward" color="textMuted" />
      )}
      {role === 'radio' && (
        <AppIcon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'primaryText' : 'inputBorder'}
        />
      )}
      {role === 'checkbox' && (
        <AppIcon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'primaryText' : 'inputBorder'}
        />
      )}
      {role === 'switch' && (
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isChecked}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            thumbColor={colors.surface}
          />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  switch: { pointerEvents: 'none' },
});
