import { useIsFocused } from '@react-navigation/native';
import type { ValueSource } from '../services/sources/valueSource';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** For a source that is not live: repeats its request each time the screen gains focus. */
export function useFocusedRemoteValue<Value>(
  source: ValueSource<Value> | null,
): RemoteValue<Value> {
  return useRemoteValue(source, useIsFocused());
}
