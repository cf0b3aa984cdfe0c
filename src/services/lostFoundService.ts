import {
  collection,
  doc,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import {
  createLostFoundPostContract,
  deleteLostFoundPostContract,
  resolveLostFoundPostContract,
  updateLostFoundPostContract,
} from '../../domain/lostFound/contracts';
import {
  lostFoundPostSchema,
  type LostFoundPost,
  type PostType,
} from '../../domain/lostFound/lostFoundPost';
import {
  listQueryTokenGroups,
  matchesSearchText,
} from '../../domain/lostFound/postSearch';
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
import { createDocumentSource, type ValueSource } from './sources/valueSource';

export const createLostFoundPost = createCallableClient(
  createLostFoundPostContract,
);
export const updateLostFoundPost = createCallableClient(
  updateLostFoundPostContract,
);
export const resolveLostFoundPost = createCallableClient(
  resolveLostFoundPostContract,
);
export const deleteLostFoundPost = createCallableClient(
  deleteLostFoundPostContract,
);

function queryPosts(
  { firestore }: FirebaseClients,
  filters: Record<string, string | boolean>,
): Query {
  return query(
    collection(firestore, 'lostFoundPosts'),
    ...getEqualityConstraints(filters),
    orderBy('createdAt', 'desc'),
  );
}

export function createOpenPostListSource(
  firebase: FirebaseClients,
  type: PostType,
  searchText: string,
): ListSource<LostFoundPost> {
  const filters = { type, status: 'open', hidden: false } as const;
  const openPosts = queryPosts(firebase, filters);
  const unfilteredCacheKey = `openPosts/${type}`;
  const tokenGroups = listQueryTokenGroups(searchText);
  const isSearch = tokenGroups.length > 0;
  const matchesSearch = (post: LostFoundPost): boolean =>
    !isSearch || matchesSearchText(post, searchText);
  const source = isSearch
    ? createNarrowestListSource(
        tokenGroups.map(tokens =>
          query(openPosts, where('searchTokens', 'array-contains-any', tokens)),
        ),
        wordQuery =>
          createListSource(
            `postSearch/${type}/${searchText}`,
            lostFoundPostSchema,
            wordQuery,
            matchesSearch,
          ),
      )
    : createListSource(unfilteredCacheKey, lostFoundPostSchema, openPosts);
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
    queryPosts(firebase, { userId }),
  );
}

export function createPostSource(
  { firestore }: FirebaseClients,
  postId: string,
): ValueSource<LostFoundPost | null> {
  return createDocumentSource(
    doc(firestore, 'lostFoundPosts', postId),
    lostFoundPostSchema,
  );
}
