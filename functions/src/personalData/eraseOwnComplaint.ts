import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { buildUnpublishingEvent } from '../complaints/buildUnpublishingEvent';
import { changeComplaint } from '../complaints/changeComplaint';
import { readComplaint } from '../complaints/complaintAccess';
import type { ServerContext } from '../runtime/context';
import { anonymiseComplaint } from './documentErasure';

async function unpublishIfRequested(
  context: ServerContext,
  complaintId: string,
  userId: string,
): Promise<void> {
  const { firestore, now } = context;
  const deletion = await firestore.doc(`accountDeletions/${userId}`).get();
  if (deletion.get('shouldMakeComplaintsPrivate')) {
    await firestore.runTransaction(async transaction => {
      const complaint = await readComplaint(context, transaction, complaintId);
      await changeComplaint(context, transaction, complaint, {
        author: null,
        fields: { isPublic: false, updatedAt: now },
        event: buildUnpublishingEvent(complaint),
      });
    });
  }
}

/** Anonymises last, so that a retry still finds a complaint that must become private. */
export async function eraseOwnComplaint(
  snapshot: QueryDocumentSnapshot,
  context: ServerContext,
  userId: string,
): Promise<void> {
  if (snapshot.get('isPublic')) {
    await unpublishIfRequested(context, snapshot.id, userId);
  }
  await anonymiseComplaint(snapshot, context);
}
