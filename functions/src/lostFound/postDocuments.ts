import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
} from 'firebase-admin/firestore';
import {
  lostFoundPostSchema,
  type LostFoundPost,
} from '../../../domain/lostFound/lostFoundPost';
import { buildSearchTokens } from '../../../domain/lostFound/postSearch';
import { RefusalError } from '../../../domain/refusal';
import { updateChangedFields } from '../database/changedFields';
import { parseDocument, type AtomicWriter } from '../database/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getPostReference(
  { firestore }: ServerContext,
  postId: string,
): DocumentReference {
  return firestore.doc(`lostFoundPosts/${postId}`);
}

export function buildPostThreadsQuery(
  { firestore }: ServerContext,
  postId: string,
): Query {
  return firestore
    .collection('threads')
    .where('contextType', '==', 'lostfound')
    .where('contextId', '==', postId);
}

function addSearchTokens(post: LostFoundPost): DocumentData {
  return { ...post, searchTokens: buildSearchTokens(post) };
}

export function addPost(
  context: ServerContext,
  writer: AtomicWriter,
  post: LostFoundPost,
): void {
  writer.create(getPostReference(context, post.id), addSearchTokens(post));
}

/** Keeps the search tokens current. `post` was read in the same transaction. */
export function updatePost(
  context: ServerContext,
  writer: AtomicWriter,
  post: LostFoundPost,
  fields: Partial<LostFoundPost>,
): void {
  updateChangedFields(
    writer,
    getPostReference(context, post.id),
    addSearchTokens(post),
    addSearchTokens({ ...post, ...fields }),
  );
}

export function requireOwnPost(
  { caller }: CallerContext,
  snapshot: DocumentSnapshot,
): LostFoundPost {
  const post = parseDocument(lostFoundPostSchema, snapshot);
  if (post.userId !== caller.id) {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} does not own postId=${post.id}`,
    );
  }
  return post;
}

export function requireOpenPost(post: LostFoundPost): void {
  if (post.status !== 'open') {
    throw new RefusalError(
      'post-not-open',
      `postId=${post.id} has status=${post.status}`,
    );
  }
}
