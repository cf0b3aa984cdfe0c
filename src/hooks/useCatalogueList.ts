import { useRef, useState } from 'react';
import * as z from 'zod';
import type { CatalogueRevision } from '../../domain/catalogue/catalogueRevision';
import type { ValueSource } from '../services/sources/valueSource';
import { SHARED_CACHE_SCOPE } from '../stores/cacheStore';
import { useStores } from '../stores/StoresContext';
import { APP_VERSION } from '../utils/appVersion';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/**
 * Serves a list of the catalogue from the cache while the server's revision is the cached one.
 * After a difference, or without a revision, it listens for the rest of the app's life.
 */
export function useCatalogueList<Item>(
  source: ValueSource<Item[]>,
  serverRevision: RemoteValue<CatalogueRevision | null>,
): RemoteValue<Item[]> {
  const { cacheStore, reportError } = useStores();
  const { readValue, writeValue } = cacheStore.getState();
  const tagCacheKey = `catalogueTag/${source.cacheKey}`;
  // A cached copy has only the fields that its app version knew.
  const serverTag =
    serverRevision.value && `${APP_VERSION}/${serverRevision.value.revision}`;
  const [cachedTag] = useState(() => {
    const schema = source.getSchema(reportError);
    return (
      readValue(SHARED_CACHE_SCOPE, source.cacheKey, schema, reportError) &&
      readValue(SHARED_CACHE_SCOPE, tagCacheKey, z.string(), reportError)
    );
  });
  // The listener starts after this tag is read, so its values are at least as new.
  const listenerTag = useRef<string | null | undefined>(undefined);
  const isListening = serverTag !== undefined && serverTag !== cachedTag;
  if (isListening && listenerTag.current === undefined) {
    listenerTag.current = serverTag;
  }

  const list = useRemoteValue<Item[]>(
    {
      ...source,
      subscribe: (onItems, ...errorHandlers) =>
        source.subscribe(
          items => {
            onItems(items);
            writeValue(
              SHARED_CACHE_SCOPE,
              tagCacheKey,
              listenerTag.current ?? '',
            );
          },
          ...errorHandlers,
        ),
    },
    isListening,
  );
  return isListening
    ? list
    : {
        ...serverRevision,
        value: list.value,
        error: list.value ? null : serverRevision.error,
      };
}
