import type { DocumentReference } from 'firebase-admin/firestore';
import { deriveDocumentId } from '../database/documents';
import { getIdempotentReference } from '../database/getIdempotentReference';
import type { CallerIdContext, ServerContext } from '../runtime/context';

export function getThreadReference(
  { firestore }: ServerContext,
  threadId: string,
): DocumentReference {
  return firestore.doc(`threads/${threadId}`);
}

/** The document exists if the caller has already sent `requestId` to this thread. */
export function getMessageReference(
  context: CallerIdContext,
  threadId: string,
  requestId: string,
): DocumentReference {
  return getIdempotentReference(
    getThreadReference(context, threadId).collection('messages'),
    context.caller.id,
    requestId,
  );
}

export function getUserBlockReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  userId: string,
  blockedUserId: string,
): DocumentReference {
  return firestore.doc(`userBlocks/${deriveDocumentId(userId, blockedUserId)}`);
}
