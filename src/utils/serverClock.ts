import { createStore } from 'zustand';
import { SECOND_MS } from '../../domain/dateTime';

const SKEW_TOLERANCE_MS = 10 * SECOND_MS;

/** The server's time minus the device's. It is module state, because a process has one clock. */
export const serverClockStore = createStore(() => ({ offsetMs: 0 }));

/** The time to compare with any instant from the server. The device's own clock can be days off. */
export function getServerTime(): Date {
  return new Date(Date.now() + serverClockStore.getState().offsetMs);
}

export interface ClockSample {
  serverTimeMs: number;
  /** The device's time at the request and at the response. */
  sentAtMs: number;
  receivedAtMs: number;
}

/** Prefers zero, then `currentOffsetMs`, while the sample allows it, so that latency never changes the offset. */
export function estimateClockOffset(
  { serverTimeMs, sentAtMs, receivedAtMs }: ClockSample,
  currentOffsetMs: number,
): number {
  const measuredOffsetMs = Math.round(
    serverTimeMs - (sentAtMs + receivedAtMs) / 2,
  );
  const uncertaintyMs =
    Math.abs(receivedAtMs - sentAtMs) / 2 + SKEW_TOLERANCE_MS;
  return (
    [0, currentOffsetMs].find(
      offsetMs => Math.abs(offsetMs - measuredOffsetMs) <= uncertaintyMs,
    ) ?? measuredOffsetMs
  );
}
