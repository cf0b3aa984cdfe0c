import { useEffect, useState } from 'react';
import * as z from 'zod';
import type { CatalogueRevision } from '../../domain/catalogue/catalogueRevision';
import type { ValueSource } from '../services/sources/valueSource';
import { SHARED_CACHE_SCOPE } from '../stores/cacheStore';
import { useStores } from '../stores/StoresContext';
import { APP_VERSION } from '../utils/appVersion';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/**
 * Serves a list of the catalogue from the cache while the server's revision is the cached one.
 * After a difference, or without a revision, it listens until the app exits.
 */
export function useCatalogueList<Item>(
  source: ValueSource<Item[]>,
  serverRevision: RemoteValue<CatalogueRevision | null>,
): RemoteValue<Item[]> {
  const { cacheStore, reportError } = useStores();
  const { readValue, writeValue } = cacheStore.getState();
  const tagCacheKey = `catalogueTag/${source.cacheKey}`;
  // A cached copy has only the fields in its app version's schema.
  const serverTag =
    serverRevision.value && `${APP_VERSION}/${serverRevision.value.revision}`;
  const [cachedTag] = useState(() => {
    const schema = source.getSchema(reportError);
    return (
      readValue(SHARED_CACHE_SCOPE, source.cacheKey, schema, reportError) &&
      readValue(SHARED_CACHE_SCOPE, tagCacheKey, z.string(), reportError)
    );
  });
  const isListening =
    cachedTag === undefined ||
    (serverTag !== undefined && serverTag !== cachedTag);
  const [hasServerItems, setHasServerItems] = useState(false);
  // The revision's listener starts first, so the list is at least as new as this first tag.
  const [listenerTag, setListenerTag] = useState<string | null>(null);
  if (isListening && serverTag && listenerTag === null) {
    setListenerTag(serverTag);
  }

  const list = useRemoteValue<Item[]>(
    {
      ...source,
      subscribe: (onItems, ...errorHandlers) =>
        source.subscribe(
          items => {
            onItems(items);
            setHasServerItems(true);
          },
          ...errorHandlers,
        ),
    },
    isListening,
  );

  useEffect(() => {
    if (hasServerItems) {
      writeValue(SHARED_CACHE_SCOPE, tagCacheKey, listenerTag ?? '');
    }
  }, [hasServerItems, listenerTag, tagCacheKey, writeValue]);

  return isListening
    ? list
    : {
        ...serverRevision,
        value: list.value,
        error: list.value ? null : serverRevision.error,
      };
}
