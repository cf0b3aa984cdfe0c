// Each function first closes its document with a precondition, so that a concurrent message is refused or keeps the conversation.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { deleteEachDocument } from '../database/processQueryInPages';
import { deleteWithAttachments } from '../personalData/documentErasure';
import type { ServerContext } from '../runtime/context';

async function deleteThread(
  { firestore }: ServerContext,
  threadId: string,
): Promise<void> {
  const reference = firestore.doc(`threads/${threadId}`);
  await deleteEachDocument(reference.collection('messages'));
  await reference.delete();
}

export async function expireThread(
  { id, ref, updateTime }: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  await ref.update({ isClosed: true }, { lastUpdateTime: updateTime });
  await deleteThread(context, id);
}

export async function expireSupportTicket(
  snapshot: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  const { ref, updateTime } = snapshot;
  await ref.update({ status: 'closed' }, { lastUpdateTime: updateTime });
  await deleteThread(context, snapshot.get('threadId'));
  await deleteWithAttachments(snapshot, context);
}
