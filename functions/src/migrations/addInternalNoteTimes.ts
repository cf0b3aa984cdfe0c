import type { Migration } from './migration';

export const addInternalNoteTimes: Migration = {
  number: 21,
  description: 'Add the time of the newest internal note to complaints',
  collectionId: 'complaints',
  async computeFields({ ref }, transaction) {
    const { docs } = await transaction.get(
      ref.collection('internalNotes').orderBy('createdAt', 'desc').limit(1),
    );
    return docs.length > 0
      ? { lastInternalNoteAt: docs[0].get('createdAt') }
      : {};
  },
};
