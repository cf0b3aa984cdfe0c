import type { Migration } from './migration';

export const copyResolutionsToEvents: Migration = {
  number: 4,
  description: "Copy each complaint's resolution note and photo to its event",
  collectionId: 'complaints',
  async computeFields(snapshot, transaction) {
    const resolutionNote: unknown = snapshot.get('resolutionNote');
    const resolutionPhoto: unknown = snapshot.get('resolutionPhoto');
    if (!resolutionNote && !resolutionPhoto) {
      return {};
    }
    const events = await transaction.get(
      snapshot.ref
        .collection('events')
        .where('createdAt', '==', snapshot.get('resolvedAt')),
    );
    const event = events.docs.find(
      candidate => candidate.get('toStatus') === 'resolved',
    );
    if (event) {
      transaction.update(event.ref, { resolutionNote, resolutionPhoto });
    }
    return {};
  },
};
