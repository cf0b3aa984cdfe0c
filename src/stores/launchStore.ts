import { createStore, type StoreApi } from 'zustand';

interface LaunchState {
  /** True once the link or alert that started the process has been read. */
  hasReadInitialTarget: boolean;
}

export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(): LaunchStore {
  return createStore<LaunchState>(() => ({ hasReadInitialTarget: false }));
}
