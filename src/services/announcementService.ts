import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  type Query,
} from 'firebase/firestore';
import {
  announcementSchema,
  type Announcement,
  type AnnouncementType,
} from '../../domain/announcements/announcement';
import {
  deleteAnnouncementContract,
  publishAnnouncementContract,
  updateAnnouncementContract,
} from '../../domain/announcements/contracts';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

const LATEST_ANNOUNCEMENT_COUNT = 3;

export type AnnouncementFilter = {
  departmentId: string | null;
  type: AnnouncementType | null;
};

export const publishAnnouncement = createCallableClient(
  publishAnnouncementContract,
);
export const updateAnnouncement = createCallableClient(
  updateAnnouncementContract,
);
export const deleteAnnouncement = createCallableClient(
  deleteAnnouncementContract,
);

function queryAnnouncements({ firestore }: FirebaseClients): Query {
  return query(
    collection(firestore, 'announcements'),
    orderBy('publishedAt', 'desc'),
  );
}

export function createAnnouncementListSource(
  firebase: FirebaseClients,
  filter: AnnouncementFilter,
): ListSource<Announcement> {
  return {
    ...createListSource(
      `announcementList/${filter.departmentId}/${filter.type}`,
      announcementSchema,
      query(queryAnnouncements(firebase), ...getEqualityConstraints(filter)),
    ),
    localQuery: {
      isMatch: announcement => matchesFilters(announcement, filter),
      compareItems: compareByTime('publishedAt', 'desc'),
      unfilteredCacheKey: 'announcementList/null/null',
    },
  };
}

export function createLatestAnnouncementsSource(
  firebase: FirebaseClients,
): ValueSource<Announcement[]> {
  return createQuerySource(
    'latestAnnouncements',
    announcementSchema,
    query(queryAnnouncements(firebase), limit(LATEST_ANNOUNCEMENT_COUNT)),
  );
}

export function createAnnouncementSource(
  { firestore }: FirebaseClients,
  announcementId: string,
): ValueSource<Announcement | null> {
  return createDocumentSource(
    doc(firestore, 'announcements', announcementId),
    announcementSchema,
  );
}
