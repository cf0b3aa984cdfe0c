import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import AppPressable from '../AppPressable';

interface FigureViewProps {
  description: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?(): void;
}

/** A figure that screen readers announce as `description`. With `onPress`, it is a button. */
export default function FigureView({
  description,
  onPress,
  ...viewProps
}: FigureViewProps): ReactNode {
  return onPress ? (
    <AppPressable aria-label={description} onPress={onPress} {...viewProps} />
  ) : (
    <View accessible role="figure" aria-label={description} {...viewProps} />
  );
}
