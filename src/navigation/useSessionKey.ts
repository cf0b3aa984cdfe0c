import { useStore } from 'zustand';
import { useStores } from '../stores/StoresContext';

/**
 * A `navigationKey` for the screens that guests and citizens share. It changes when a session
 * ends, which discards their state, and not when one starts.
 */
export function useSessionKey(): string {
  return useStore(
    useStores().sessionStore,
    ({ closedSessionCount }) => `session/${closedSessionCount}`,
  );
}
