import type { CallableInput } from '../../../domain/callableContract';
import type { unblockUserContract } from '../../../domain/threads/contracts';
import type { CallerContext } from '../runtime/context';
import { getUserBlockReference } from './threadReferences';

export async function unblockUser(
  context: CallerContext,
  { blockedUserId }: CallableInput<typeof unblockUserContract>,
): Promise<void> {
  await context.firestore
    .batch()
    .delete(getUserBlockReference(context, context.caller.id, blockedUserId))
    .commit();
}
