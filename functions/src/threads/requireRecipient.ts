import { RefusalError } from '../../../domain/refusal';
import {
  getOtherParticipantId,
  type Thread,
} from '../../../domain/threads/thread';
import { userSchema, type User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { getUserBlockReference } from './threadReferences';

/** One reason for every cause, so that the refusal does not reveal a block. */
function createUnavailableError(thread: Thread): RefusalError {
  return new RefusalError(
    'recipient-unavailable',
    `the other participant of threadId=${thread.id} cannot receive messages`,
  );
}

/** Returns the other participant of a lost-and-found thread, or refuses if the caller cannot message them. */
export async function requireRecipient(
  context: CallerContext,
  thread: Thread,
): Promise<User> {
  const { firestore, caller } = context;
  const recipientId = getOtherParticipantId(thread, caller.id);
  if (recipientId === null) {
    throw createUnavailableError(thread);
  }

  const [userSnapshot, callerBlockSnapshot, recipientBlockSnapshot] =
    await firestore.getAll(
      firestore.doc(`users/${recipientId}`),
      getUserBlockReference(context, caller.id, recipientId),
      getUserBlockReference(context, recipientId, caller.id),
    );
  if (callerBlockSnapshot.exists) {
    throw new RefusalError(
      'recipient-blocked',
      `uid=${caller.id} has blocked uid=${recipientId}`,
    );
  }
  const recipient = userSnapshot.get('deleted')
    ? null
    : parseOptionalDocument(userSchema, userSnapshot);
  // A participant who has become staff no longer has the lost-and-found screens.
  if (recipient?.role !== 'citizen' || recipientBlockSnapshot.exists) {
    throw createUnavailableError(thread);
  }
  return recipient;
}
