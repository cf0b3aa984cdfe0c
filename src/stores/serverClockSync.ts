import { AppState } from 'react-native';
import * as z from 'zod';
import type { AppDependencies } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import { fetchClockSample } from '../services/clockService';
import { estimateClockOffset, serverClockStore } from '../utils/serverClock';
import type { NetworkStore } from './networkStore';
import {
  loadPersistedValue,
  savePersistedValue,
  STORAGE_PREFIX,
} from './persistence';

const STORAGE_KEY = `${STORAGE_PREFIX}/clockOffsetMs`;

/** Keeps `serverClockStore` current, and persists it for an offline start. */
export interface ServerClockSync {
  restoreOffset(): Promise<void>;
  /** Measures now, on reconnection and on foreground. */
  startSync(): Unsubscribe;
}

export function createServerClockSync(
  { firebase, storage }: Pick<AppDependencies, 'firebase' | 'storage'>,
  networkStore: NetworkStore,
  reportError: (error: unknown) => void,
): ServerClockSync {
  async function restoreOffset(): Promise<void> {
    const offsetMs = await loadPersistedValue(storage, STORAGE_KEY, z.number());
    serverClockStore.setState({ offsetMs: offsetMs ?? 0 });
  }

  async function measureOffset(): Promise<void> {
    const offsetMs = estimateClockOffset(
      await fetchClockSample(firebase),
      serverClockStore.getState().offsetMs,
    );
    serverClockStore.setState({ offsetMs });
    await savePersistedValue(storage, STORAGE_KEY, offsetMs);
  }

  function syncOffset(): void {
    if (networkStore.getState().isOnline) {
      measureOffset().catch(reportError);
    }
  }

  function startSync(): Unsubscribe {
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && syncOffset(),
    );
    const unsubscribeFromNetwork = networkStore.subscribe(
      (_, previous) => !previous.isOnline && syncOffset(),
    );
    syncOffset();
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }

  return { restoreOffset, startSync };
}
