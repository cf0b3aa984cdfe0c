import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardTop } from '../../hooks/useKeyboardTop';

/**
 * Keeps its children above the keyboard. It must start at the top of the screen.
 * On edge-to-edge Android, `KeyboardAvoidingView` keeps some padding after the
 * keyboard closes, and misses a keyboard that is already open.
 */
export default function KeyboardPaddedView({
  style,
  ...viewProps
}: ViewProps): ReactNode {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(0, height - (keyboardTop ?? height));
  return (
    <View
      {...viewProps}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
