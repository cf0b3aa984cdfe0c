import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import {
  createLostFoundPostContract,
  deleteLostFoundPostContract,
  renewLostFoundPostContract,
  resolveLostFoundPostContract,
  updateLostFoundPostContract,
} from '../../domain/lostFound/contracts';
import {
  lostFoundPostSchema,
  type LostFoundPost,
  type PostType,
} from '../../domain/lostFound/lostFoundPost';
import { matchesSearchText } from '../../domain/lostFound/postSearch';
import {
  publicPostSchema,
  type PublicPost,
} from '../../domain/lostFound/publicPost';
import { listQueryTokenGroups } from '../../domain/text/storedSearch';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createNarrowestListSource } from './sources/createNarrowestListSource';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';
import { subscribeToQuery } from './sources/subscribeToQuery';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

const OWN_OPEN_POSTS_CACHE_KEY = 'ownOpenPosts';

export const createLostFoundPost = createCallableClient(
  createLostFoundPostContract,
);
export const updateLostFoundPost = createCallableClient(
  updateLostFoundPostContract,
);
export const resolveLostFoundPost = createCallableClient(
  resolveLostFoundPostContract,
);
export const renewLostFoundPost = createCallableClient(
  renewLostFoundPostContract,
);
export const deleteLostFoundPost = createCallableClient(
  deleteLostFoundPostContract,
);

function queryOwnPosts({ firestore }: FirebaseClients, userId: string): Query {
  return query(
    collection(firestore, 'lostFoundPosts'),
    where('userId', '==', userId),
  );
}

export function createOpenPostListSource(
  { firestore }: FirebaseClients,
  type: PostType,
  searchText: string,
  districtId: string | null = null,
): ListSource<PublicPost> {
  const filters = { type, status: 'open', districtId } as const;
  const openPosts = query(
    collection(firestore, 'publicPosts'),
    ...getEqualityConstraints(filters),
    orderBy('createdAt', 'desc'),
  );
  const unfilteredCacheKey = `openPosts/${type}`;
  const filterKey = districtId === null ? type : `${type}:${districtId}`;
  const tokenGroups = listQueryTokenGroups(searchText);
  const isSearch = tokenGroups.length > 0;
  const matchesSearch = (post: PublicPost): boolean =>
    !isSearch || matchesSearchText(post, searchText);
  const source = isSearch
    ? createNarrowestListSource(
        tokenGroups.map(tokens =>
          query(openPosts, where('searchTokens', 'array-contains-any', tokens)),
        ),
        wordQuery =>
          createListSource(
            `postSearch/${filterKey}/${searchText}`,
            publicPostSchema,
            wordQuery,
            matchesSearch,
          ),
      )
    : createListSource(`openPosts/${filterKey}`, publicPostSchema, openPosts);
  return {
    ...source,
    localQuery: {
      isMatch: post => matchesFilters(post, filters) && matchesSearch(post),
      compareItems: compareByTime('createdAt', 'desc'),
      unfilteredCacheKey,
    },
  };
}

export function createOwnPostListSource(
  firebase: FirebaseClients,
  userId: string,
): ListSource<LostFoundPost> {
  return createListSource(
    'ownPosts',
    lostFoundPostSchema,
    query(queryOwnPosts(firebase, userId), orderBy('createdAt', 'desc')),
  );
}

/** Holds the user's newest post, if they have one. */
export function createLatestPostSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<LostFoundPost[]> {
  return createQuerySource(
    'latestPost',
    lostFoundPostSchema,
    query(
      queryOwnPosts(firebase, userId),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
  );
}

/** The daily quota and the expiry bound its size. */
export function createOwnOpenPostsSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<LostFoundPost[]> {
  return createQuerySource(
    OWN_OPEN_POSTS_CACHE_KEY,
    lostFoundPostSchema,
    query(queryOwnPosts(firebase, userId), where('status', '==', 'open')),
  );
}

export function createPublicPostSource(
  { firestore }: FirebaseClients,
  postId: string,
): ValueSource<PublicPost | null> {
  return createDocumentSource(
    doc(firestore, 'publicPosts', postId),
    publicPostSchema,
  );
}

/** The rules deny it to everyone except the owner and admins. */
export function createPostSource(
  { firestore }: FirebaseClients,
  postId: string,
): ValueSource<LostFoundPost | null> {
  return createDocumentSource(
    doc(firestore, 'lostFoundPosts', postId),
    lostFoundPostSchema,
  );
}

/** Its value is null unless `userId` owns the post. */
export function createOwnPostSource(
  firebase: FirebaseClients,
  userId: string,
  postId: string,
): ValueSource<LostFoundPost | null> {
  const source = createPostSource(firebase, postId);
  return {
    ...source,
    deriveCachedValue(values, onParseError) {
      const post = source.deriveCachedValue?.(values, onParseError);
      const areOpenPostsCached = values.some(
        ({ cacheKey }) => cacheKey === OWN_OPEN_POSTS_CACHE_KEY,
      );
      return areOpenPostsCached ? (post ?? null) : post;
    },
    subscribe: (onValue, onError, onParseError) =>
      subscribeToQuery(
        query(queryOwnPosts(firebase, userId), where('id', '==', postId)),
        lostFoundPostSchema,
        ([post]) => onValue(post ?? null),
        onError,
        onParseError,
      ),
  };
}
