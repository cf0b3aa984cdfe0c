import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  listComplaintPhotos,
  type Complaint,
} from '../../domain/complaints/complaint';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import { createAssignedComplaintsSource } from '../services/complaintQueueService';
import { createComplaintEventListSource } from '../services/complaintService';
import { listMediaUrls } from '../stores/media/listMediaUrls';
import { MAX_PHOTO_CACHE_SIZE_BYTES } from '../stores/media/photoCache';
import { useStores } from '../stores/StoresContext';

/** Below the cache's limit, so that a later download does not evict an earlier one. */
const FULL_SIZE_BUDGET_BYTES = 0.7 * MAX_PHOTO_CACHE_SIZE_BYTES;

const NO_COMPLAINTS: Complaint[] = [];

function listThumbnailUrls(complaints: Complaint[]): string[] {
  return complaints
    .flatMap(({ attachments }) => attachments)
    .flatMap(({ thumbnailUrl }) => thumbnailUrl ?? []);
}

function listFullSizeUrls(complaints: Complaint[]): string[] {
  const urls: string[] = [];
  let totalSizeBytes = 0;
  for (const { url, sizeBytes } of complaints.flatMap(listComplaintPhotos)) {
    totalSizeBytes += sizeBytes;
    if (totalSizeBytes <= FULL_SIZE_BUDGET_BYTES) {
      urls.push(url);
    }
  }
  return urls;
}

/** Keeps an officer's assigned complaints and their photos on the phone. `useHistoryPrefetch` adds their timelines. */
export function useAssignedComplaintPrefetch(): void {
  const { firebase } = useDependencies();
  const { cacheStore, photoCache, reportError } = useStores();
  const user = useOptionalUser();
  const isOnline = useIsOnline();
  const complaints =
    useRemoteValue(
      user?.role === 'officer'
        ? createAssignedComplaintsSource(firebase, user.departmentId, user.id)
        : null,
    ).value ?? NO_COMPLAINTS;
  const timelineCacheKeys = useMemo(
    () =>
      new Set(
        complaints.map(
          ({ id }) => createComplaintEventListSource(firebase, id).cacheKey,
        ),
      ),
    [firebase, complaints],
  );
  const urls = useStore(
    cacheStore,
    useShallow(({ entries }) => [
      ...listThumbnailUrls(complaints),
      ...listFullSizeUrls(complaints),
      ...entries
        .filter(({ cacheKey }) => timelineCacheKeys.has(cacheKey))
        .flatMap(listMediaUrls),
    ]),
  );

  useEffect(() => {
    let isActive = isOnline;

    /** One at a time, which leaves bandwidth for the visible screen. */
    async function downloadPhotos(): Promise<void> {
      for (const url of urls) {
        if (isActive) {
          await photoCache.loadPhotoUri(url).catch(reportError);
        }
      }
    }

    downloadPhotos();
    return () => {
      isActive = false;
    };
  }, [urls, isOnline, photoCache, reportError]);
}
