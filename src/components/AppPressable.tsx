import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ignoreSecondTap } from './ignoreSecondTap';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export default function AppPressable({
  style,
  onPress,
  ...pressableProps
}: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={ignoreSecondTap(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
