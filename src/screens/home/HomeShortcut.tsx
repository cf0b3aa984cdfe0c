import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon, { type IconName } from '../../components/AppIcon';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, type ColorName } from '../../theme/colors';
import { iconSizes, radii, spacing } from '../../theme/metrics';

interface HomeShortcutProps {
  icon: IconName;
  color: ColorName;
  label: string;
  onPress(): void;
}

export default function HomeShortcut({
  icon,
  color,
  label,
  onPress,
}: HomeShortcutProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.shortcut, isLargeText && styles.halfWidth]}
    >
      <View style={styles.circle}>
        <AppIcon name={icon} size={iconSizes.shortcut} color={color} />
      </View>
      <AppText variant="caption" color="textBody" isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.sm,
  },
  halfWidth: { minWidth: '40%' },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
