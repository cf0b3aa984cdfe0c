import type { Migration } from './migration';

export const removeOwnerlessModerationReasons: Migration = {
  number: 23,
  description: "Remove the moderation reason from deleted accounts' complaints",
  collectionId: 'complaints',
  computeFields: snapshot =>
    snapshot.get('userId') === null ? { moderationReason: null } : {},
};
