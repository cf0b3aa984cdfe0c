import type { Migration } from './migration';

/** A complaint from another channel can lack an owner although no account was deleted. */
export const removeOwnerlessModerationReasons: Migration = {
  number: 23,
  description: "Remove the moderation reason from deleted accounts' complaints",
  collectionId: 'complaints',
  computeFields: snapshot =>
    snapshot.get('userId') === null && snapshot.get('channel') === 'app'
      ? { moderationReason: null }
      : {},
};
