import { MINUTE_MS } from '../../domain/dateTime';
import { useCurrentTime } from './useCurrentTime';
import { useServerTime } from './useServerTime';

/** Returns the server's time at this render, and renders again every minute. */
export function useLiveServerTime(): Date {
  useCurrentTime(MINUTE_MS);
  return useServerTime();
}
