import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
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

/** Counts are not live, so they are requested again on focus and after a change, which can be beyond `loadedComplaints`. */
export function useQueueCounts(
  queueQuery: QueueQuery,
  loadedComplaints: Complaint[] | undefined,
  isSelecting: boolean,
): QueueCounts {
  const { firebase } = useDependencies();
  const counts = useFocusedRemoteValue(
    createQueueCountsSource(firebase, queueQuery),
  );
  const latestUpdate = useFocusedRemoteValue(
    createLatestUpdateSource(firebase, queueQuery.departmentId),
  ).value;
  const refreshCounts = useDebouncedCallback(
    counts.refresh,
    REFRESH_DEBOUNCE_MS,
    { maxWait: MAX_REFRESH_DELAY_MS },
  );

  // A selection hides the counts. Its end refreshes them, because an assignment does not advance `updatedAt`.
  useEffect(() => {
    if (loadedComplaints && !isSelecting) {
      refreshCounts();
    }
  }, [loadedComplaints, latestUpdate, isSelecting, refreshCounts]);

  return counts.value ?? {};
}
