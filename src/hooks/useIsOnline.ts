import { useStore } from 'zustand';
import { useStores } from '../stores/StoresContext';

export function useIsOnline(): boolean {
  return useStore(useStores().networkStore, state => state.isOnline);
}
