import type {
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { RecordType } from '../../../domain/personalData/retention';
import { eraseAuditReason } from '../audit/auditErasure';
import { processEachDocument } from '../database/processQueryInPages';
import {
  anonymiseModerationCase,
  deleteDocument,
} from '../personalData/documentErasure';
import {
  getPersonalDataKey,
  PERSONAL_DATA_INVENTORY,
  type PersonalDataKey,
} from '../personalData/personalDataInventory';
import type { ServerContext } from '../runtime/context';
import { expireComplaintEvent } from './expireComplaint';

/** Documents that would identify the owner of an expired record, or keep its content. */
interface DependentRule {
  recordTypes: RecordType[];
  /** `documents` is the inventory entry's collection, or the record's subcollection. */
  buildQuery(documents: Query, record: DocumentSnapshot): Query;
  expireDocument(
    snapshot: QueryDocumentSnapshot,
    context: ServerContext,
    record: DocumentSnapshot,
  ): Promise<unknown>;
}

const EXPIRES_AS_RECORD = 'RECORD_RULES expires it.';
const STAFF_HISTORY = 'It is staff history, which names no resident.';
const SHORT_LIVED = 'A TTL policy deletes it.';
const ACCOUNT_STATE = 'It lasts until its owner deletes it or their account.';

/** For each inventory entry: how it expires with a record, or why it does not. */
const DEPENDENT_RULES: Record<PersonalDataKey, DependentRule | string> = {
  'queuedSms.userId': SHORT_LIVED,
  'complaints.userId': EXPIRES_AS_RECORD,
  'events.authorId': {
    recordTypes: ['complaints'],
    buildQuery: events => events,
    expireDocument: expireComplaintEvent,
  },
  // Officers note callers' names and numbers there.
  'internalNotes.authorId': {
    recordTypes: ['complaints'],
    buildQuery: notes => notes,
    expireDocument: deleteDocument,
  },
  'complaints.assigneeId': STAFF_HISTORY,
  'staffEvents.authorId': STAFF_HISTORY,
  'staffEvents.assigneeId': STAFF_HISTORY,
  // A staff member's own complaint stores their name.
  'staffNames.userId': {
    recordTypes: ['complaints'],
    buildQuery: (names, complaint) =>
      names.where('userId', '==', complaint.get('userId')),
    expireDocument: deleteDocument,
  },
  // Unlike account deletion, this keeps `supportCount`.
  'complaintSupports.userId': {
    recordTypes: ['complaints'],
    buildQuery: (supports, { id }) => supports.where('complaintId', '==', id),
    expireDocument: deleteDocument,
  },
  'appointments.userId': EXPIRES_AS_RECORD,
  'bookingVersions.userId': ACCOUNT_STATE,
  'lostFoundPosts.userId': ACCOUNT_STATE,
  'supportTickets.userId': EXPIRES_AS_RECORD,
  'threads.participantIds': EXPIRES_AS_RECORD,
  'messages.senderId': 'It is deleted with its thread.',
  'userBlocks.userId': ACCOUNT_STATE,
  'userBlocks.blockedUserId': ACCOUNT_STATE,
  'phoneRestrictions.blockerIds': SHORT_LIVED,
  'abuseReports.reporterId': ACCOUNT_STATE,
  // A case also expires as a record, but it must not name a complaint's owner until then.
  'moderationCases.authorId': {
    recordTypes: ['complaints'],
    buildQuery: (cases, { id }) => cases.where('id', '==', id),
    expireDocument: anonymiseModerationCase,
  },
  // The reasons for a transfer and for hiding are copies of the complaint's.
  'auditLog.targetOwnerId': {
    recordTypes: ['complaints'],
    buildQuery: (entries, { id }) => entries.where('targetId', '==', id),
    expireDocument: eraseAuditReason,
  },
  'notifications.userId': {
    recordTypes: ['complaints', 'appointments', 'threads', 'supportTickets'],
    buildQuery: (notifications, { id }) =>
      notifications.where('targetId', '==', id),
    async expireDocument(notification, _context, record) {
      // A later notification belongs to a message that keeps its conversation.
      if (notification.createTime <= record.readTime) {
        await deleteDocument(notification);
      }
    },
  },
  'overdueSummaries.userId': SHORT_LIVED,
  'knownInstallations.userId': SHORT_LIVED,
  'rateLimits.userId': SHORT_LIVED,
  'mediaUploads.uploaderId': {
    recordTypes: ['complaints'],
    buildQuery: (uploads, { id }) =>
      uploads.where('ownerIds', 'array-contains', id),
    expireDocument: ({ ref }) =>
      ref.update({ uploaderId: null, uploaderHash: '' }),
  },
};

export async function expireDependents(
  context: ServerContext,
  recordType: RecordType,
  record: DocumentSnapshot,
): Promise<void> {
  for (const entry of PERSONAL_DATA_INVENTORY) {
    const rule = DEPENDENT_RULES[getPersonalDataKey(entry)];
    if (typeof rule !== 'string' && rule.recordTypes.includes(recordType)) {
      const parent = entry.isSubcollection ? record.ref : context.firestore;
      await processEachDocument(
        rule.buildQuery(parent.collection(entry.collectionId), record),
        snapshot => rule.expireDocument(snapshot, context, record),
      );
    }
  }
}
