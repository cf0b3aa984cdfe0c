import { releaseAssignments } from '../assignments/releaseAssignments';
import { erasePersonalData } from '../personalData/erasePersonalData';
import type { ServerContext } from '../runtime/context';
import { deleteAuthUser } from './deleteAuthUser';

/** Handles `accountDeletions/{id}`, and deletes that document once nothing is left to erase. */
export async function eraseAccountData(
  context: ServerContext,
  { id: userId }: { id: string },
): Promise<void> {
  await deleteAuthUser(context, userId);
  try {
    // First, because the erasure also anonymises the events that this adds.
    await releaseAssignments(context, userId);
  } finally {
    await erasePersonalData(context, userId);
  }
  await context.firestore.doc(`accountDeletions/${userId}`).delete();
}
