import { writeStaffName } from '../assignments/staffHistory';
import { parseActiveUser } from '../users/findActiveUser';
import type { Migration } from './migration';

export const addStaffNames: Migration = {
  number: 9,
  description: "Record the name of each complaint event's staff author",
  collectionId: 'events',
  async computeFields(snapshot, transaction) {
    const authorId = snapshot.get('authorId');
    if (!authorId || snapshot.get('authorRole') === 'citizen') {
      return {};
    }
    const { firestore } = snapshot.ref;
    const complaintReference = firestore.doc(
      `complaints/${snapshot.get('complaintId')}`,
    );
    const [nameSnapshot, authorSnapshot] = await transaction.getAll(
      complaintReference.collection('staffNames').doc(authorId),
      firestore.doc(`users/${authorId}`),
    );
    const author = parseActiveUser(authorSnapshot);
    if (author && !nameSnapshot.exists) {
      writeStaffName(transaction, complaintReference, author);
    }
    return {};
  },
};
