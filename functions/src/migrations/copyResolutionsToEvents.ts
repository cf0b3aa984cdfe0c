import { copyResolutionToEvent } from '../complaints/copyResolutionToEvent';
import type { Migration } from './migration';

export const copyResolutionsToEvents: Migration = {
  number: 4,
  description: "Copy each complaint's resolution note and photo to its event",
  collectionId: 'complaints',
  async computeFields(snapshot, transaction) {
    await copyResolutionToEvent(transaction, snapshot);
    return {};
  },
};
