import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import * as z from 'zod';
import {
  listMatchWords,
  selectMatchingPosts,
} from '../../domain/lostFound/postMatching';
import {
  publicPostSchema,
  type PublicPost,
} from '../../domain/lostFound/publicPost';
import { MAX_QUERY_TOKEN_COUNT } from '../../domain/text/storedSearch';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { ParseErrorHandler } from './parseError';
import { fetchItems } from './sources/fetchQuery';
import { createRequestSource, type ValueSource } from './sources/valueSource';

const CANDIDATE_COUNT_PER_WORD = 10;

/** Runs one query for each word, so that a frequent word does not use up the limit of a rare one. */
async function fetchCandidates(
  { firestore }: FirebaseClients,
  { type, title }: PublicPost,
  onParseError: ParseErrorHandler,
): Promise<PublicPost[]> {
  const pages = await Promise.all(
    listMatchWords(title).map(({ tokens }) =>
      fetchItems(
        query(
          collection(firestore, 'publicPosts'),
          where('type', '==', type === 'lost' ? 'found' : 'lost'),
          where('status', '==', 'open'),
          where(
            'searchTokens',
            'array-contains-any',
            tokens.slice(0, MAX_QUERY_TOKEN_COUNT),
          ),
          orderBy('createdAt', 'desc'),
          limit(CANDIDATE_COUNT_PER_WORD),
        ),
        publicPostSchema,
        onParseError,
      ),
    ),
  );
  return [...new Map(pages.flat().map(post => [post.id, post])).values()];
}

/** Open posts of the opposite type that can describe the same item as `post`. */
export function createMatchingPostsSource(
  firebase: FirebaseClients,
  post: PublicPost,
  onParseError: ParseErrorHandler,
): ValueSource<PublicPost[]> {
  return {
    ...createRequestSource(
      `matchingPosts/${post.type}/${post.category}/${post.title}`,
      z.array(publicPostSchema),
      async () =>
        selectMatchingPosts(
          post,
          await fetchCandidates(firebase, post, onParseError),
        ),
    ),
    isPersisted: false,
  };
}
