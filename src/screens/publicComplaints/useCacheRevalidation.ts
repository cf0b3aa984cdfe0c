import { useCallback } from 'react';
import * as z from 'zod';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  fetchRemovedComplaintIds,
  PUBLIC_COMPLAINT_CACHE_KEY_PREFIXES,
} from '../../services/publicComplaintService';
import type { CacheStore } from '../../stores/cacheStore';
import { useStores } from '../../stores/StoresContext';

const cachedComplaintSchema = z.looseObject({ id: z.string() });
const cachedListSchema = z.looseObject({
  items: z.array(cachedComplaintSchema),
});

type CacheEntries = ReturnType<CacheStore['getState']>['entries'];

/** Includes every scope, because a guest's entries remain after a sign-in. */
function listPublicComplaintEntries(cacheStore: CacheStore): CacheEntries {
  return cacheStore
    .getState()
    .entries.filter(({ cacheKey }) =>
      PUBLIC_COMPLAINT_CACHE_KEY_PREFIXES.some(prefix =>
        cacheKey.startsWith(prefix),
      ),
    );
}

/** `value` is a list, a complaint or null. */
function listComplaintIds(value: unknown): string[] {
  const complaint = cachedComplaintSchema.safeParse(value).data;
  const items = complaint
    ? [complaint]
    : (cachedListSchema.safeParse(value).data?.items ?? []);
  return items.map(({ id }) => id);
}

function evictComplaints(cacheStore: CacheStore, removedIds: string[]): void {
  const { removeValue, writeValue } = cacheStore.getState();
  const staleEntries = listPublicComplaintEntries(cacheStore).filter(
    ({ value }) => listComplaintIds(value).some(id => removedIds.includes(id)),
  );
  for (const { scope, cacheKey, value } of staleEntries) {
    const list = cachedListSchema.safeParse(value).data;
    if (list) {
      const items = list.items.filter(({ id }) => !removedIds.includes(id));
      writeValue(scope, cacheKey, { ...list, items });
    } else {
      removeValue(scope, cacheKey);
    }
  }
}

/**
 * Returns a function that evicts the complaints that are no longer public from the device.
 * A listener updates only its own cache entry, not those of other filters and of details.
 */
export function useCacheRevalidation(): () => void {
  const { firebase } = useDependencies();
  const { cacheStore, networkStore, reportError } = useStores();
  return useCallback(() => {
    if (!networkStore.getState().isOnline) {
      return;
    }
    const cachedIds = listPublicComplaintEntries(cacheStore).flatMap(
      ({ value }) => listComplaintIds(value),
    );
    fetchRemovedComplaintIds(firebase, [...new Set(cachedIds)], reportError)
      .then(removedIds => evictComplaints(cacheStore, removedIds))
      .catch(reportError);
  }, [firebase, cacheStore, networkStore, reportError]);
}
