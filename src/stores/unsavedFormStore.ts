import { createStore, type StoreApi } from 'zustand';

interface UnsavedFormState {
  /** The mounted forms whose input exists only in memory. */
  unsavedFormCount: number;
}

export type UnsavedFormStore = StoreApi<UnsavedFormState>;

export function createUnsavedFormStore(): UnsavedFormStore {
  return createStore<UnsavedFormState>(() => ({ unsavedFormCount: 0 }));
}
