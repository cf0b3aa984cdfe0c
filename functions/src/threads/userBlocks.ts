import type { CallableInput } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import {
  type setUserBlockedContract,
  type unblockUserContract,
} from '../../../domain/threads/contracts';
import {
  getOtherParticipantId,
  threadSchema,
} from '../../../domain/threads/thread';
import type { UserBlock } from '../../../domain/threads/userBlock';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { requireLostFoundThreadAccess } from './threadAccess';
import { getThreadReference, getUserBlockReference } from './threadReferences';

export async function setUserBlocked(
  context: CallerContext,
  { threadId, isBlocked }: CallableInput<typeof setUserBlockedContract>,
): Promise<void> {
  const { caller, now } = context;
  const thread = parseDocument(
    threadSchema,
    await getThreadReference(context, threadId).get(),
  );
  requireLostFoundThreadAccess(caller, thread);
  const blockedUserId = getOtherParticipantId(thread, caller.id);
  if (blockedUserId === null) {
    throw new RefusalError(
      'recipient-unavailable',
      `threadId=${threadId} has no other participant`,
    );
  }

  const blockReference = getUserBlockReference(
    context,
    caller.id,
    blockedUserId,
  );
  const batch = context.firestore.batch();
  if (isBlocked) {
    const block: UserBlock = {
      id: blockReference.id,
      userId: caller.id,
      blockedUserId,
      blockedUserName: thread.participantNames[blockedUserId] ?? null,
      postTitle: thread.contextTitle,
      createdAt: now,
    };
    batch.set(blockReference, block);
  } else {
    batch.delete(blockReference);
  }
  await batch.commit();
}

export async function unblockUser(
  context: CallerContext,
  { blockedUserId }: CallableInput<typeof unblockUserContract>,
): Promise<void> {
  await context.firestore
    .batch()
    .delete(getUserBlockReference(context, context.caller.id, blockedUserId))
    .commit();
}
