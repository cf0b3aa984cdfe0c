import { lostFoundPostSchema } from '../../domain/lostFound/lostFoundPost';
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
  lostFoundPosts: ['moderatedPosts', 'ownPosts'],
  moderationCases: ['abuseReports'],
  notifications: ['inbox'],
  publicComplaints: ['publicComplaintList'],
  publicPosts: ['openPosts', 'postSearch'],
  services: ['serviceList'],
  supportTickets: ['ownTickets', 'ticketQueue'],
  threads: ['enquiryThreads', 'postThreads', 'threadList'],
  users: ['accounts'],
};

interface ReleasedEntry {
  scope: string;
  cacheKey: string;
  value: unknown;
}

/** Version 0.1.0 had no projection, so it cached other people's posts from `lostFoundPosts`. */
function isPublicPostEntry({ scope, value }: ReleasedEntry): boolean {
  const post = lostFoundPostSchema.safeParse(value).data;
  return post !== undefined && !post.hidden && post.userId !== scope;
}

/** The default `origin` of a cache entry. Version 0.1.0 stored none. */
export function findReleasedOrigin(
  entry: ReleasedEntry,
): DocumentOrigin | undefined {
  const { cacheKey } = entry;
  const group = getCacheGroup(cacheKey);
  const segments = cacheKey.split('/');
  if (group in LIST_GROUPS_BY_COLLECTION_ID && segments.length === 2) {
    const isPublicPost = group === 'lostFoundPosts' && isPublicPostEntry(entry);
    return {
      collectionId: isPublicPost ? 'publicPosts' : group,
      documentId: segments[1],
    };
  }
  const collectionId = Object.keys(LIST_GROUPS_BY_COLLECTION_ID).find(id =>
    LIST_GROUPS_BY_COLLECTION_ID[id].includes(group),
  );
  return collectionId === undefined
    ? undefined
    : { collectionId, documentId: null };
}
