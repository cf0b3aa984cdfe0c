import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
} from 'firebase-admin/firestore';
import {
  lostFoundPostSchema,
  type LostFoundPost,
} from '../../../domain/lostFound/lostFoundPost';
import { buildSearchTokens } from '../../../domain/lostFound/postSearch';
import { publicPostSchema } from '../../../domain/lostFound/publicPost';
import { RefusalError } from '../../../domain/refusal';
import { updateChangedFields, upsertFields } from '../database/changedFields';
import { parseDocument, type AtomicWriter } from '../database/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getPostReference(
  { firestore }: ServerContext,
  postId: string,
): DocumentReference {
  return firestore.doc(`lostFoundPosts/${postId}`);
}

function getPublicPostReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  postId: string,
): DocumentReference {
  return firestore.doc(`publicPosts/${postId}`);
}

export function buildPostThreadsQuery(
  { firestore }: Pick<ServerContext, 'firestore'>,
  postId: string,
): Query {
  return firestore
    .collection('threads')
    .where('contextType', '==', 'lostfound')
    .where('contextId', '==', postId);
}

export function writePostProjection(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  post: LostFoundPost,
): void {
  const reference = getPublicPostReference(context, post.id);
  if (post.hidden) {
    writer.delete(reference);
  } else {
    upsertFields(writer, reference, {
      // Parsing removes every key that is not in the allowlist.
      ...publicPostSchema.parse(post),
      searchTokens: buildSearchTokens(post),
    });
  }
}

export function addPost(
  context: ServerContext,
  writer: AtomicWriter,
  post: LostFoundPost,
): void {
  writer.create(getPostReference(context, post.id), post);
  writePostProjection(context, writer, post);
}

/** Keeps the projection current. `post` was read in the same transaction. */
export function updatePost(
  context: ServerContext,
  writer: AtomicWriter,
  post: LostFoundPost,
  fields: Partial<LostFoundPost>,
): void {
  updateChangedFields(writer, getPostReference(context, post.id), post, fields);
  writePostProjection(context, writer, { ...post, ...fields });
}

export function deletePost(
  context: ServerContext,
  writer: AtomicWriter,
  postId: string,
): void {
  writer.delete(getPostReference(context, postId));
  writer.delete(getPublicPostReference(context, postId));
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
