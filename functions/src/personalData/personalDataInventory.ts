import {
  FieldValue,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { anonymiseAuditEntry } from '../audit/auditErasure';
import type { ServerContext } from '../runtime/context';
import {
  anonymiseAppointment,
  anonymiseModerationCase,
  deleteDocument,
  deleteWithAttachments,
  erasePost,
  eraseThread,
  eraseUpload,
  removeComplaintSupport,
} from './documentErasure';
import { eraseOwnComplaint } from './eraseOwnComplaint';

/** The documents of one collection that hold data of one user. */
interface PersonalDataEntry {
  collectionId: string;
  /** A subcollection needs a collection group index on `userField`. */
  isSubcollection?: true;
  /** The field that holds the uid. */
  userField: string;
  userOperator?: 'array-contains';
  /** Must be safe to run twice. */
  eraseDocument(
    snapshot: QueryDocumentSnapshot,
    context: ServerContext,
    userId: string,
  ): Promise<unknown>;
}

/** In the order of erasure. A test fails for a collection that is neither here nor in `EXEMPTION_BY_COLLECTION_ID`. */
const ENTRIES = [
  {
    collectionId: 'queuedSms',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'complaints',
    userField: 'userId',
    eraseDocument: eraseOwnComplaint,
  },
  {
    collectionId: 'events',
    isSubcollection: true,
    userField: 'authorId',
    eraseDocument: ({ ref }) => ref.update({ authorId: null }),
  },
  {
    collectionId: 'internalNotes',
    isSubcollection: true,
    userField: 'authorId',
    eraseDocument: ({ ref }) =>
      ref.update({ authorId: null, authorName: null }),
  },
  {
    collectionId: 'complaints',
    userField: 'assigneeId',
    eraseDocument: ({ ref }) => ref.update({ assigneeId: null }),
  },
  {
    collectionId: 'staffEvents',
    isSubcollection: true,
    userField: 'authorId',
    eraseDocument: ({ ref }) => ref.update({ authorId: null }),
  },
  {
    collectionId: 'staffEvents',
    isSubcollection: true,
    userField: 'assigneeId',
    eraseDocument: ({ ref }) => ref.update({ assigneeId: null }),
  },
  {
    collectionId: 'staffNames',
    isSubcollection: true,
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'complaintSupports',
    userField: 'userId',
    eraseDocument: removeComplaintSupport,
  },
  {
    collectionId: 'appointments',
    userField: 'userId',
    eraseDocument: anonymiseAppointment,
  },
  {
    collectionId: 'bookingVersions',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'lostFoundPosts',
    userField: 'userId',
    eraseDocument: erasePost,
  },
  {
    collectionId: 'supportTickets',
    userField: 'userId',
    eraseDocument: deleteWithAttachments,
  },
  {
    collectionId: 'threads',
    userField: 'participantIds',
    userOperator: 'array-contains',
    eraseDocument: eraseThread,
  },
  {
    collectionId: 'messages',
    isSubcollection: true,
    userField: 'senderId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'userBlocks',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'userBlocks',
    userField: 'blockedUserId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'phoneRestrictions',
    userField: 'blockerIds',
    userOperator: 'array-contains',
    eraseDocument: ({ ref }, _context, userId) =>
      ref.update({
        blockerIds: FieldValue.arrayRemove(userId),
        [`blockExpiryByBlockerId.${userId}`]: FieldValue.delete(),
      }),
  },
  {
    collectionId: 'abuseReports',
    userField: 'reporterId',
    eraseDocument: ({ ref }) => ref.update({ reporterId: null }),
  },
  {
    collectionId: 'moderationCases',
    userField: 'authorId',
    eraseDocument: anonymiseModerationCase,
  },
  {
    collectionId: 'auditLog',
    userField: 'targetOwnerId',
    eraseDocument: anonymiseAuditEntry,
  },
  {
    collectionId: 'notifications',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'overdueSummaries',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'knownInstallations',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  {
    collectionId: 'rateLimits',
    userField: 'userId',
    eraseDocument: deleteDocument,
  },
  // After every collection with attachments, because an upload that a document references is kept.
  {
    collectionId: 'mediaUploads',
    userField: 'uploaderId',
    eraseDocument: eraseUpload,
  },
] as const satisfies PersonalDataEntry[];

export const PERSONAL_DATA_INVENTORY: PersonalDataEntry[] = ENTRIES;

type EntryKey<Entry> = Entry extends PersonalDataEntry
  ? `${Entry['collectionId']}.${Entry['userField']}`
  : never;

/** Keys `EXPORT_RULES` and `DEPENDENT_RULES`, which do not compile until they cover a new entry. */
export type PersonalDataKey = EntryKey<(typeof ENTRIES)[number]>;

export function getPersonalDataKey({
  collectionId,
  userField,
}: PersonalDataEntry): PersonalDataKey {
  return `${collectionId}.${userField}` as PersonalDataKey;
}

const NO_PERSONAL_DATA = 'It holds no personal data.';

/** Why each other collection needs no entry. */
export const EXEMPTION_BY_COLLECTION_ID: Record<string, string> = {
  users: 'The commit that deletes an account removes its personal fields.',
  accountDeletions: 'A completed erasure deletes its own document.',
  complaintTasks: 'A completed task deletes its own document.',
  noticeCorrections: 'A completed task deletes its own document.',
  groupUpdates: "It holds an officer's uid, and its trigger deletes it.",
  publicComplaints: 'It copies only fields that a complaint keeps.',
  publicPosts: 'It is deleted in the same commit as its post.',
  signInCodes: 'Its id is a keyed hash, and a TTL policy deletes it.',
  apiKeys: NO_PERSONAL_DATA,
  announcements: NO_PERSONAL_DATA,
  bookingCodes: NO_PERSONAL_DATA,
  bookingCounts: NO_PERSONAL_DATA,
  bulkCancellations: NO_PERSONAL_DATA,
  categories: NO_PERSONAL_DATA,
  contentRemovals: NO_PERSONAL_DATA,
  counters: NO_PERSONAL_DATA,
  departments: NO_PERSONAL_DATA,
  districtBackfills: NO_PERSONAL_DATA,
  failedRecords: NO_PERSONAL_DATA,
  publicStatistics: NO_PERSONAL_DATA,
  staffStatistics: NO_PERSONAL_DATA,
  statisticsEntries: NO_PERSONAL_DATA,
  formerDepartmentNames: NO_PERSONAL_DATA,
  hiddenMedia: NO_PERSONAL_DATA,
  migrations: NO_PERSONAL_DATA,
  noticeFanOuts: 'Its cursor is a uid alone, and a TTL policy deletes it.',
  officeClosures: NO_PERSONAL_DATA,
  outcomeMarkers: NO_PERSONAL_DATA,
  replyTemplates: NO_PERSONAL_DATA,
  retentionProgress: NO_PERSONAL_DATA,
  services: NO_PERSONAL_DATA,
  settings: NO_PERSONAL_DATA,
  slots: NO_PERSONAL_DATA,
  slotTemplates: NO_PERSONAL_DATA,
};

export function buildPersonalDataQuery(
  firestore: Firestore,
  { collectionId, isSubcollection, userField, userOperator }: PersonalDataEntry,
  userId: string,
): Query {
  const documents = isSubcollection
    ? firestore.collectionGroup(collectionId)
    : firestore.collection(collectionId);
  return documents.where(userField, userOperator ?? '==', userId);
}
