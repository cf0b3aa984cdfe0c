import {
  and,
  collection,
  limit,
  or,
  orderBy,
  query,
  where,
  type Query,
  type QueryFilterConstraint,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  announcementSchema,
  type Announcement,
} from '../../domain/announcements/announcement';
import {
  countDistrictFollowersContract,
  setFollowedDistrictsContract,
} from '../../domain/announcements/contracts';
import {
  compareNoticeEnds,
  isNoticeForDistricts,
  isNoticePinned,
} from '../../domain/announcements/serviceNotice';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getServerTime } from '../utils/serverClock';
import { createCallableClient } from './createCallableClient';
import { createListSource, type ListSource } from './sources/listSource';
import {
  createRequestSource,
  createTimeDependentSource,
  type ValueSource,
} from './sources/valueSource';

export const HOME_NOTICE_COUNT = 3;
const HOME_FOLLOWED_NOTICE_COUNT = 2;

const countDistrictFollowers = createCallableClient(
  countDistrictFollowersContract,
);
export const setFollowedDistricts = createCallableClient(
  setFollowedDistrictsContract,
);

/** The active and upcoming notices, earliest end first. */
function queryPinnedNotices(
  { firestore }: FirebaseClients,
  ...filters: QueryFilterConstraint[]
): Query {
  return query(
    collection(firestore, 'announcements'),
    and(...filters, where('endsAt', '>', getServerTime())),
    orderBy('endsAt'),
  );
}

/** The query form of `isNoticeForDistricts`. */
function buildDistrictFilter(districtIds: string[]): QueryFilterConstraint {
  const governorateFilter = where('districtIds', '==', []);
  return districtIds.length === 0
    ? governorateFilter
    : or(
        governorateFilter,
        where('districtIds', 'array-contains-any', districtIds),
      );
}

export function createHomeNoticesSource(
  firebase: FirebaseClients,
): ValueSource<Announcement[]> {
  return createTimeDependentSource('homeNotices', announcementSchema, () =>
    query(queryPinnedNotices(firebase), limit(HOME_NOTICE_COUNT)),
  );
}

export function createFollowedNoticesSource(
  firebase: FirebaseClients,
  districtIds: string[],
): ValueSource<Announcement[]> {
  return createTimeDependentSource(
    `followedNotices/${districtIds.join()}`,
    announcementSchema,
    () =>
      query(
        queryPinnedNotices(firebase, buildDistrictFilter(districtIds)),
        limit(HOME_FOLLOWED_NOTICE_COUNT),
      ),
  );
}

export function createPinnedNoticeListSource(
  firebase: FirebaseClients,
): ListSource<Announcement> {
  return {
    ...createListSource(
      'pinnedNotices',
      announcementSchema,
      queryPinnedNotices(firebase),
    ),
    localQuery: {
      isMatch: notice => isNoticePinned(notice, getServerTime()),
      compareItems: compareNoticeEnds,
    },
  };
}

/** A null `districtId` matches only the notices for the whole governorate. */
export function createMatchingNoticeListSource(
  firebase: FirebaseClients,
  departmentId: string,
  districtId: string | null,
): ListSource<Announcement> {
  const districtIds = districtId === null ? [] : [districtId];
  return {
    ...createListSource(
      `matchingNotices/${departmentId}/${districtId}`,
      announcementSchema,
      queryPinnedNotices(
        firebase,
        where('departmentId', '==', departmentId),
        buildDistrictFilter(districtIds),
      ),
    ),
    localQuery: {
      isMatch: notice =>
        isNoticePinned(notice, getServerTime()) &&
        notice.departmentId === departmentId &&
        isNoticeForDistricts(notice, districtIds),
      compareItems: compareNoticeEnds,
      unfilteredCacheKey: 'pinnedNotices',
    },
  };
}

export function createFollowerCountSource(
  firebase: FirebaseClients,
  districtIds: string[],
): ValueSource<number> {
  return {
    ...createRequestSource(
      `followerCount/${districtIds.join()}`,
      z.number(),
      async () =>
        (await countDistrictFollowers(firebase, { districtIds })).followerCount,
    ),
    isPersisted: false,
  };
}
