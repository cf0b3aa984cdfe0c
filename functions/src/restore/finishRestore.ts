import { parseDocument } from '../database/documents';
import {
  deleteEachDocument,
  processEachDocument,
} from '../database/processQueryInPages';
import { getPublicSettingsReference } from '../settings/loadSettings';
import { contentRemovalSchema } from './contentRemoval';
import { reapplyRemoval, type RestoreContext } from './reapplyRemoval';
import { recreateAuthUsers } from './recreateAuthUsers';

async function requestErasure(
  { firestore, now }: RestoreContext,
  userId: string,
): Promise<void> {
  const reference = firestore.doc(`accountDeletions/${userId}`);
  if (!(await reference.get()).exists) {
    await reference.create({
      requestedAt: now,
      // The restore keeps `phoneRestrictions`, which is newer than the backup's blocks and quotas.
      areRestrictionsSaved: true,
    });
  }
}

/**
 * Applies to a restored backup what has left public view since, adds an erasure task for each
 * deleted account, recreates missing auth users, and invalidates the incremental lists that
 * phones have cached. Safe to run twice.
 */
export async function finishRestore(context: RestoreContext): Promise<void> {
  const { firestore, now } = context;
  await processEachDocument(firestore.collection('contentRemovals'), snapshot =>
    reapplyRemoval(context, parseDocument(contentRemovalSchema, snapshot)),
  );
  await processEachDocument(
    firestore.collection('users').where('deleted', '==', true),
    ({ id }) => requestErasure(context, id),
  );
  await recreateAuthUsers(context);
  // A record that was copied from the backup can be behind its retention cursor.
  await deleteEachDocument(firestore.collection('retentionProgress'));
  await getPublicSettingsReference(context).set(
    { restoredAtMs: now.getTime() },
    { merge: true },
  );
}
