import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStores } from '../../stores/StoresContext';

/** A view at the bottom of a screen. While that screen is focused, flash messages move up by its height. */
export default function FlashMessageInset(
  viewProps: Omit<ViewProps, 'onLayout'>,
): ReactNode {
  const { flashMessageStore } = useStores();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(
      () => flashMessageStore.getState().addBottomInset(height),
      [flashMessageStore, height],
    ),
  );
  return (
    <View
      {...viewProps}
      onLayout={event => setHeight(Math.ceil(event.nativeEvent.layout.height))}
    />
  );
}
