import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ValueSource } from '../services/sources/valueSource';
import { useStores } from '../stores/StoresContext';

/** Returns the cached value of a memoised `source`, or undefined when there is none. */
export function useCachedValue<Value>(
  scope: string,
  source: ValueSource<Value> | null,
): Value | undefined {
  const { cacheStore, reportError } = useStores();
  const copyUpdateCount = useStore(cacheStore, state =>
    source?.origin ? state.copyUpdateCount : 0,
  );

  return useMemo(() => {
    if (!source || source.isPersisted === false) {
      return undefined;
    }
    const { cacheKey, origin, deriveCachedValue, getSchema } = source;
    const { listValues, readValue } = cacheStore.getState();
    return origin && deriveCachedValue
      ? deriveCachedValue(listValues(scope, origin.collectionId), reportError)
      : readValue(scope, cacheKey, getSchema(reportError), reportError);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `copyUpdateCount` invalidates the result.
  }, [cacheStore, scope, source, reportError, copyUpdateCount]);
}
