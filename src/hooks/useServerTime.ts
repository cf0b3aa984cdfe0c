import { useStore } from 'zustand';
import { getServerTime, serverClockStore } from '../utils/serverClock';

/** Renders again when the device's clock is found to be wrong, or is corrected. */
export function useClockOffsetMs(): number {
  return useStore(serverClockStore, state => state.offsetMs);
}

/** Returns the server's time at this render. */
export function useServerTime(): Date {
  useClockOffsetMs();
  return getServerTime();
}
