import { getServerTimeContract } from '../../domain/clock/contracts';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { ClockSample } from '../utils/serverClock';
import { createCallableClient } from './createCallableClient';

const fetchServerTime = createCallableClient(getServerTimeContract);

export async function fetchClockSample(
  firebase: FirebaseClients,
): Promise<ClockSample> {
  const sentAtMs = Date.now();
  const { timeMs } = await fetchServerTime(firebase, {});
  return { serverTimeMs: timeMs, sentAtMs, receivedAtMs: Date.now() };
}
