import { useIsFocused } from '@react-navigation/native';
import type { ValueSource } from '../services/sources/valueSource';
import { useIsInBackground } from './useIsInBackground';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** For a source that is not live: repeats its request each time the screen gains focus or the app returns to the foreground. */
export function useFocusedRemoteValue<Value>(
  source: ValueSource<Value>,
  isActive = true,
): RemoteValue<Value> {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  return useRemoteValue(source, isActive && isFocused && !isInBackground);
}
