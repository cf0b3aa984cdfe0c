import { FieldValue } from 'firebase-admin/firestore';
import type { Migration } from './migration';

/** The audit entry of each announcement's creation already holds its author. */
export const removeAnnouncementAuthors: Migration = {
  number: 6,
  description: "Remove the author's uid from announcements",
  collectionId: 'announcements',
  computeFields: () => ({ authorId: FieldValue.delete() }),
};
