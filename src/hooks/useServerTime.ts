import { useStore } from 'zustand';
import { MINUTE_MS } from '../../domain/dateTime';
import { getServerTime, serverClockStore } from '../utils/serverClock';
import { useCurrentTime } from './useCurrentTime';

/** Renders again when the device's clock is found to be wrong, or is corrected. */
export function useClockOffsetMs(): number {
  return useStore(serverClockStore, state => state.offsetMs);
}

/** Returns the server's time at this render. */
export function useServerTime(): Date {
  useClockOffsetMs();
  return getServerTime();
}

/** Returns the server's time at this render, and renders again every minute. */
export function useLiveServerTime(): Date {
  useCurrentTime(MINUTE_MS);
  return useServerTime();
}
