import { useCallback } from 'react';
import type { PagedListState } from '../../hooks/usePagedList';
import { useDependencies } from '../../platform/DependenciesContext';
import { fetchRemovedComplaintIds } from '../../services/publicComplaintService';
import { listCopies } from '../../services/sources/documentCopies';
import { useStores } from '../../stores/StoresContext';

const COLLECTION_ID = 'publicComplaints';

/**
 * Returns a function that evicts the complaints that are no longer public from the device.
 * A listener notices only those that leave its own list.
 */
export function useCacheRevalidation(): () => void {
  const { firebase } = useDependencies();
  const { cacheStore, networkStore, reportError } = useStores();
  return useCallback(() => {
    if (!networkStore.getState().isOnline) {
      return;
    }
    const { entries, listEntries, updateCopies } = cacheStore.getState();
    // A guest's entries remain after a sign-in.
    const scopes = [...new Set(entries.map(({ scope }) => scope))];
    const cachedIds = scopes
      .flatMap(scope => listEntries(scope, COLLECTION_ID))
      .flatMap(listCopies)
      .map(({ id }) => id);
    fetchRemovedComplaintIds(firebase, [...new Set(cachedIds)], reportError)
      .then(removedIds => {
        const changes = new Map(removedIds.map(id => [id, null]));
        scopes.forEach(scope => updateCopies(scope, COLLECTION_ID, changes));
      })
      .catch(reportError);
  }, [firebase, cacheStore, networkStore, reportError]);
}

/** Returns `list` with a `refresh` that also revalidates the cache. */
export function useRevalidatingList<Item>(
  list: PagedListState<Item>,
): PagedListState<Item> {
  const revalidateCache = useCacheRevalidation();
  return {
    ...list,
    refresh() {
      list.refresh();
      revalidateCache();
    },
  };
}
