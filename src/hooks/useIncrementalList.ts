import { useRef } from 'react';
import * as z from 'zod';
import { createCachedItemsSchema } from '../services/sources/cachedValues';
import {
  createIncrementalSubscription,
  type IncrementalList,
  type IncrementalSource,
  type UpdatedItem,
} from '../services/sources/incrementalSource';
import type { ValueSource } from '../services/sources/valueSource';
import { useStores } from '../stores/StoresContext';
import { APP_VERSION } from '../utils/appVersion';
import { useGovernorate } from './useGovernorate';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';
import { useClockOffsetMs } from './useServerTime';
import { useOptionalUser } from './useSession';

/** Reads only the changes of a list in the signed-in user's cache. The first load and `refresh` read it whole. */
export function useIncrementalList<Item extends UpdatedItem>(
  source: IncrementalSource<Item> | null,
): RemoteValue<Item[]> {
  const { cacheStore, reportError } = useStores();
  const user = useOptionalUser();
  const restoredAtMs = useGovernorate().settings?.restoredAtMs ?? 0;
  const clockOffsetMs = useClockOffsetMs();
  const isRefreshRequestedRef = useRef(false);
  // A new schema, a restore and a corrected clock each change the result without any `updatedAt`.
  const revision = `${APP_VERSION}/${restoredAtMs}/${clockOffsetMs}`;

  function createValueSource(
    listSource: IncrementalSource<Item>,
    userId: string,
  ): ValueSource<IncrementalList<Item>> {
    const { cacheKey, origin, itemSchema } = listSource;
    return {
      cacheKey,
      origin,
      revision,
      getSchema: onParseError =>
        z.object({
          items: createCachedItemsSchema(cacheKey, itemSchema, onParseError),
        }),
      subscribe(onList, ...errorHandlers) {
        const cachedValue = cacheStore
          .getState()
          .readValue(userId, cacheKey, z.unknown(), reportError);
        const subscribeToList = createIncrementalSubscription(
          listSource,
          revision,
          isRefreshRequestedRef.current ? undefined : cachedValue,
        );
        return subscribeToList(
          list => {
            // Reset only now, because a reconnection can replace a subscription before its response.
            isRefreshRequestedRef.current = false;
            onList(list);
          },
          ...errorHandlers,
        );
      },
    };
  }

  const remoteList = useRemoteValue(
    source && user && createValueSource(source, user.id),
  );
  return {
    ...remoteList,
    value: remoteList.value?.items,
    refresh() {
      isRefreshRequestedRef.current = true;
      remoteList.refresh();
    },
  };
}
