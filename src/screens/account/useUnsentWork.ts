import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';
import type { UnsentWork } from '../../stores/unsentWork';

/** Returns the work of every account that has used this phone. */
export function useUnsentWork(): UnsentWork {
  const { draftStore, resolutionDraftStore } = useStores();
  return {
    drafts: useStore(draftStore, state => state.drafts),
    resolutions: useStore(resolutionDraftStore, state => state.drafts),
  };
}
