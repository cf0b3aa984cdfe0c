import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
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
import { recordContentRemoval } from '../restore/contentRemoval';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getPostReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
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
  context: Pick<ServerContext, 'firestore' | 'now'>,
  writer: AtomicWriter,
  post: LostFoundPost,
  fields: Partial<LostFoundPost>,
): void {
  updateChangedFields(writer, getPostReference(context, post.id), post, fields);
  writePostProjection(context, writer, { ...post, ...fields });
  if (fields.hidden) {
    recordContentRemoval(context, writer, {
      kind: 'post_hidden',
      targetId: post.id,
      hiddenAt: context.now,
    });
  }
}

export function deletePost(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  postId: string,
): void {
  writer.delete(getPostReference(context, postId));
  writer.delete(getPublicPostReference(context, postId));
  recordContentRemoval(context, writer, {
    kind: 'post_deleted',
    targetId: postId,
  });
}

/** It reads, so it must precede the transaction's writes. */
export async function closePostThreads(
  context: Pick<ServerContext, 'firestore'>,
  transaction: Transaction,
  postId: string,
): Promise<void> {
  const threads = await transaction.get(buildPostThreadsQuery(context, postId));
  for (const { ref } of threads.docs) {
    transaction.update(ref, { isClosed: true });
  }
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
