import { useCallback, useEffect } from 'react';
import * as z from 'zod';
import type { NotificationTarget } from '../../domain/notifications/notification';
import {
  offlineViewSchema,
  type OfflineView,
} from '../../domain/notifications/offlineView';
import { RefusalError } from '../../domain/refusal';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import { markOfflineViewRead } from '../services/offlineViewService';
import { buildOfflineView } from '../stores/buildOfflineView';
import { useStores } from '../stores/StoresContext';

/** The entry is in the user's cache scope, so it outlasts a restart but not a sign-out. */
const CACHE_KEY = 'offlineViews';
const offlineViewsSchema = z.array(offlineViewSchema);

function isSameTarget(
  first: NotificationTarget,
  second: NotificationTarget,
): boolean {
  return (
    first.targetType === second.targetType && first.targetId === second.targetId
  );
}

/** Records what `visibleTarget` shows offline, and marks that read when the connection returns. */
export function useOfflineViews(
  visibleTarget: NotificationTarget | null,
): void {
  const { firebase } = useDependencies();
  const { cacheStore, reportError } = useStores();
  const userId = useOptionalUser()?.id;
  const isOnline = useIsOnline();
  const { targetType, targetId } = visibleTarget ?? {};
  const listViews = useCallback(
    (scope: string): OfflineView[] =>
      cacheStore
        .getState()
        .readValue(scope, CACHE_KEY, offlineViewsSchema, reportError) ?? [],
    [cacheStore, reportError],
  );

  useEffect(() => {
    if (isOnline || !userId || !targetType || !targetId) {
      return;
    }
    const target = { targetType, targetId };
    const views = [
      ...listViews(userId).filter(view => !isSameTarget(view, target)),
      buildOfflineView(firebase, cacheStore, userId, target, reportError),
    ];
    cacheStore.getState().writeValue(userId, CACHE_KEY, views);
  }, [
    isOnline,
    userId,
    targetType,
    targetId,
    cacheStore,
    firebase,
    listViews,
    reportError,
  ]);

  useEffect(() => {
    if (!isOnline || !userId) {
      return;
    }
    const removeView = (view: OfflineView): void => {
      const { removeValue, writeValue } = cacheStore.getState();
      const remainingViews = listViews(userId).filter(
        other =>
          !isSameTarget(other, view) || other.viewedAtMs !== view.viewedAtMs,
      );
      if (remainingViews.length > 0) {
        writeValue(userId, CACHE_KEY, remainingViews);
      } else {
        removeValue(userId, CACHE_KEY);
      }
    };
    for (const view of listViews(userId)) {
      markOfflineViewRead(firebase, userId, view, reportError).then(
        () => removeView(view),
        // A refusal is permanent. Any other failure is retried at the next reconnection or launch.
        error =>
          error instanceof RefusalError ? removeView(view) : reportError(error),
      );
    }
  }, [isOnline, userId, cacheStore, firebase, listViews, reportError]);
}
