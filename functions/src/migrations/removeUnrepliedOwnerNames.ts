import { FieldValue } from 'firebase-admin/firestore';
import { threadSchema } from '../../../domain/threads/thread';
import { parseDocument } from '../database/documents';
import type { Migration } from './migration';

export const removeUnrepliedOwnerNames: Migration = {
  number: 7,
  description: "Remove a post owner's name from threads without their reply",
  collectionId: 'threads',
  async computeFields(snapshot, transaction) {
    const { contextType, ownerId, participantNames } = parseDocument(
      threadSchema,
      snapshot,
    );
    if (contextType !== 'lostfound' || !participantNames[ownerId]) {
      return {};
    }
    // `senderId` is indexed only for the collection group, so it cannot filter this query.
    const messages = await transaction.get(
      snapshot.ref.collection('messages').select('senderId'),
    );
    return messages.docs.some(message => message.get('senderId') === ownerId)
      ? {}
      : { [`participantNames.${ownerId}`]: FieldValue.delete() };
  },
};
