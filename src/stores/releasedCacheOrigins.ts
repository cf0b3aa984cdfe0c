import { getCacheGroup } from '../services/sources/cachedValues';
import type { DocumentOrigin } from '../services/sources/documentOrigin';

const LIST_GROUPS_BY_COLLECTION_ID: Record<string, string[]> = {
  announcements: ['announcementList', 'latestAnnouncements'],
  appointments: [
    'dayList',
    'daySearch',
    'pastAppointments',
    'upcomingAppointments',
  ],
  complaints: [
    'complaintQueue',
    'complaintSearch',
    'moderatedComplaints',
    'ownComplaints',
  ],
  lostFoundPosts: ['moderatedPosts', 'openPosts', 'ownPosts', 'postSearch'],
  notifications: ['inbox'],
  publicComplaints: ['publicComplaintList'],
  services: ['serviceList'],
  supportTickets: ['ownTickets', 'ticketQueue'],
  threads: ['enquiryThreads', 'postThreads', 'threadList'],
  users: ['accounts'],
};

/** The default `origin` of a cache entry. Version 0.1.0 stored none. */
export function findReleasedOrigin(
  cacheKey: string,
): DocumentOrigin | undefined {
  const group = getCacheGroup(cacheKey);
  const segments = cacheKey.split('/');
  if (group in LIST_GROUPS_BY_COLLECTION_ID && segments.length === 2) {
    return { collectionId: group, documentId: segments[1] };
  }
  const collectionId = Object.keys(LIST_GROUPS_BY_COLLECTION_ID).find(id =>
    LIST_GROUPS_BY_COLLECTION_ID[id].includes(group),
  );
  return collectionId === undefined
    ? undefined
    : { collectionId, documentId: null };
}
