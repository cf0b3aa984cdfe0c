import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import AppIcon, { type IconName } from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surface', border: 'inputBorder', text: 'textPrimary' },
  destructive: { fill: 'danger', border: 'danger', text: 'textInverse' },
  dangerTint: { fill: 'dangerSurface', border: 'danger', text: 'danger' },
  successTint: { fill: 'successSurface', border: 'success', text: 'success' },
  link: { fill: 'transparent', border: 'transparent', text: 'primaryText' },
} as const satisfies Record<
  string,
  Record<'fill' | 'border' | 'text', ColorName>
>;

const DISABLED_COLORS = {
  fill: 'border',
  border: 'border',
  text: 'textSecondary',
} as const;
const DISABLED_LINK_COLORS = { ...VARIANTS.link, text: 'textMuted' } as const;

type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

export interface AppButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** A second line below the label. */
  detail?: string;
  icon?: IconName;
  /** Names the button's row for screen readers. */
  subject?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Minimises the side padding, for a button that its row stretches. */
  isNarrow?: boolean;
}

export default function AppButton({
  label,
  detail,
  onPress,
  variant = 'primary',
  icon,
  subject,
  isPending = false,
  isDisabled = false,
  isCompact = false,
  isNarrow = false,
}: AppButtonProps): ReactNode {
  const isLink = variant === 'link';
  const disabledColors = isLink ? DISABLED_LINK_COLORS : DISABLED_COLORS;
  const { fill, border, text } = isDisabled
    ? disabledColors
    : VARIANTS[variant];
  return (
    <AppPressable
      aria-label={
        subject
          ? `${label}: ${subject}`
          : detail
            ? `${label}, ${detail}`
            : label
      }
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isNarrow && styles.narrow,
        isLink && styles.link,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <AppIcon name={icon} color={text} />
      )}
      <View style={styles.label}>
        <AppText
          variant={isCompact || isLink ? 'label' : 'title'}
          color={text}
          isCentered
        >
          {label}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color={text} isCentered>
            {detail}
          </AppText>
        ) : null}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.touchTarget, borderWidth: 1 },
  narrow: { paddingHorizontal: spacing.xs },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
