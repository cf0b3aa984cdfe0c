import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isRefusal } from '../../domain/refusal';
import type { User } from '../../domain/users/user';
import { useDependencies } from '../platform/DependenciesContext';
import {
  createTimeoutError,
  NetworkError,
  REQUEST_TIMEOUT_MS,
} from '../services/errors';
import type { ValueSource } from '../services/sources/valueSource';
import { GUEST_CACHE_SCOPE, SHARED_CACHE_SCOPE } from '../stores/cacheStore';
import { createCacheWriter } from '../stores/createCacheWriter';
import { useStores } from '../stores/StoresContext';
import { useCachedValue } from './useCachedValue';
import { useIsOnline } from './useIsOnline';
import { useClockOffsetMs } from './useServerTime';

export interface RemoteValue<Value> {
  /** The server's value, or the persisted one until it arrives. Undefined when there is neither. */
  value: Value | undefined;
  /** Null unless the latest attempt failed, or the device is offline with no value. */
  error: unknown;
  /** True once the current subscription has delivered a value or an error. */
  hasResponse: boolean;
  isRefreshing: boolean;
  refresh(): void;
}

interface Response<Value> {
  /** The scope and cache key that the response belongs to. */
  sourceId: string;
  value: Value | undefined;
  error: unknown;
}

const OFFLINE_ERROR = new NetworkError('the device is offline');

function getCacheScope(
  source: { isSharedAcrossAccounts?: boolean } | null,
  user: User | null,
): string {
  return source?.isSharedAcrossAccounts
    ? SHARED_CACHE_SCOPE
    : (user?.id ?? GUEST_CACHE_SCOPE);
}

/**
 * Returns the persisted value on the first render, then the server's. It subscribes while
 * `isActive` and online, and again when the source changes. A null source loads nothing.
 */
export function useRemoteValue<Value>(
  latestSource: ValueSource<Value> | null,
  isActive = true,
): RemoteValue<Value> {
  const { firebase } = useDependencies();
  const { cacheStore, sessionStore, reportError } = useStores();
  const isOnline = useIsOnline();
  // A query can contain the server's time, so a new offset subscribes again.
  const clockOffsetMs = useClockOffsetMs();
  const source = useStableSource(latestSource);
  const scope = useStore(sessionStore, ({ user }) =>
    getCacheScope(source, user),
  );
  const sourceId = `${scope}/${source?.cacheKey}`;
  const [response, setResponse] = useState<Response<Value> | null>(null);
  const [isSettled, setIsSettled] = useState(false);
  const [refreshCount, setRefreshCount] = useState(0);
  const [settledRefreshCount, setSettledRefreshCount] = useState(0);

  const { value: serverValue, error: serverError } =
    response?.sourceId === sourceId
      ? response
      : { value: undefined, error: null };
  const cachedValue = useCachedValue(
    scope,
    serverValue === undefined && !isRefusal(serverError, 'permission-denied')
      ? source
      : null,
  );

  useEffect(() => {
    if (!source?.origin || serverValue === undefined) {
      return undefined;
    }
    const { cacheKey, origin } = source;
    return cacheStore
      .getState()
      .retainValue(scope, { cacheKey, origin, value: serverValue });
  }, [cacheStore, scope, source, serverValue]);

  useEffect(() => {
    if (!source || !isOnline || !isActive) {
      return undefined;
    }
    const cacheWriter = createCacheWriter(
      { cacheStore, firebase, reportError },
      scope,
      source,
    );
    const timeoutTimer = setTimeout(
      () => handleError(createTimeoutError()),
      REQUEST_TIMEOUT_MS,
    );

    function markSettled(): void {
      clearTimeout(timeoutTimer);
      setIsSettled(true);
      setSettledRefreshCount(refreshCount);
    }

    function handleValue(value: Value): void {
      markSettled();
      setResponse({ sourceId, value, error: null });
      // A value can arrive between a sign-out and this effect's cleanup.
      if (scope === getCacheScope(source, sessionStore.getState().user)) {
        cacheWriter.writeValue(value);
      }
    }

    function handleError(error: unknown): void {
      markSettled();
      reportError(error);
      if (isRefusal(error, 'permission-denied')) {
        cacheWriter.removeDeniedValue();
        setResponse({ sourceId, value: undefined, error });
      } else {
        setResponse(previous => ({
          sourceId,
          value: previous?.sourceId === sourceId ? previous.value : undefined,
          error,
        }));
      }
    }

    const unsubscribe = source.subscribe(handleValue, handleError, reportError);
    return () => {
      clearTimeout(timeoutTimer);
      unsubscribe();
      setIsSettled(false);
    };
  }, [
    source,
    sourceId,
    scope,
    isOnline,
    isActive,
    clockOffsetMs,
    refreshCount,
    cacheStore,
    firebase,
    sessionStore,
    reportError,
  ]);

  const value = serverValue === undefined ? cachedValue : serverValue;
  const offlineError = value === undefined ? OFFLINE_ERROR : null;
  return {
    value,
    error: isOnline ? serverError : offlineError,
    hasResponse: isSettled && response?.sourceId === sourceId,
    isRefreshing:
      source !== null && isOnline && settledRefreshCount < refreshCount,
    refresh: () => setRefreshCount(count => count + 1),
  };
}

/** Keeps the first source object of each `cacheKey` and `revision`, so that callers need not memoise theirs. */
function useStableSource<Value>(
  latestSource: ValueSource<Value> | null,
): ValueSource<Value> | null {
  const [source, setSource] = useState(latestSource);
  if (
    source?.cacheKey !== latestSource?.cacheKey ||
    source?.revision !== latestSource?.revision
  ) {
    setSource(latestSource);
    return latestSource;
  }
  return source;
}
