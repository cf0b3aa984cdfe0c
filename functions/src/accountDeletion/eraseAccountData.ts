import { erasePersonalData } from '../personalData/erasePersonalData';
import type { ServerContext } from '../runtime/context';

/** Handles `accountDeletions/{id}`, and deletes that document once nothing is left to erase. */
export async function eraseAccountData(
  context: ServerContext,
  { id: userId }: { id: string },
): Promise<void> {
  const { auth, firestore } = context;
  // Unlike `deleteUser`, this accepts a user that a previous run has deleted.
  const { errors } = await auth.deleteUsers([userId]);
  await erasePersonalData(context, userId);
  if (errors.length > 0) {
    throw errors[0].error;
  }
  await firestore.doc(`accountDeletions/${userId}`).delete();
}
