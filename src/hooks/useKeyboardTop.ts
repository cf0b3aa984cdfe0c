import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android has no `keyboardWill` events. */
const SHOW_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT =
  Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Returns the screen coordinate of the keyboard's top edge, or undefined while it is hidden. */
export function useKeyboardTop(): number | undefined {
  // The keyboard can still be open from the previous screen, and Android then sends no event.
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
}
