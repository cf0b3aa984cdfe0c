import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { ValueSource } from '../services/sources/valueSource';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** For a source that is not live: repeats its request each time the screen gains focus or the app returns to the foreground. */
export function useFocusedRemoteValue<Value>(
  source: ValueSource<Value>,
  isActive = true,
): RemoteValue<Value> {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);

  return useRemoteValue(source, isActive && isFocused && !isInBackground);
}
