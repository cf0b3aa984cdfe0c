import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { iconSizes, sizes } from '../theme/metrics';
import AppIcon, { type IconName } from './AppIcon';
import AppPressable from './AppPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export default function IconButton({
  icon,
  label,
  color = 'textPrimary',
  isDisabled = false,
  style,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <AppIcon
        name={icon}
        size={iconSizes.header}
        color={isDisabled ? 'inputBorder' : color}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
