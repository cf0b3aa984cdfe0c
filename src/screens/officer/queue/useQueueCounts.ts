import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import type { PagedListState } from '../../../hooks/usePagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createLatestUpdateSource,
  createQueueCountsSource,
  type QueueCounts,
} from '../../../services/complaintQueueService';
import type { QueueQuery } from '../../../services/queueQuery';

/** A bulk action changes several complaints a second, and each refresh costs a read for each view. */
const REFRESH_DEBOUNCE_MS = 400;
const MAX_REFRESH_DELAY_MS = 5000;

/** Counts are not live, so they are requested again on focus and after a change, which can be beyond the loaded pages of `list`. */
export function useQueueCounts(
  queueQuery: QueueQuery,
  list: PagedListState<Complaint>,
  isSelecting: boolean,
): QueueCounts {
  const { firebase } = useDependencies();
  const latestUpdate = useFocusedRemoteValue(
    createLatestUpdateSource(firebase, queueQuery.departmentId),
  );
  // A count that preceded a listener's first response could miss a change between the two.
  // A selection hides the counts. Its end requests them, because an assignment does not advance `updatedAt`.
  const isActive = list.hasResponse && latestUpdate.hasResponse && !isSelecting;
  const counts = useRemoteValue(
    createQueueCountsSource(firebase, queueQuery),
    isActive,
  );
  const refreshCounts = useDebouncedCallback(
    counts.refresh,
    REFRESH_DEBOUNCE_MS,
    { maxWait: MAX_REFRESH_DELAY_MS },
  );

  const wasActiveRef = useRef(false);
  useEffect(() => {
    // An activation sends its own request.
    if (isActive && wasActiveRef.current) {
      refreshCounts();
    }
    wasActiveRef.current = isActive;
  }, [list.value, latestUpdate.value, isActive, refreshCounts]);

  return counts.value ?? {};
}
