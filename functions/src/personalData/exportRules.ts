import type { User } from '../../../domain/users/user';
import type { PersonalDataKey } from './personalDataInventory';

export interface ExportRule {
  /** An allowlist, so that a new field stays out until it is known to be the user's own. */
  fields: string[];
  /** For a subcollection: only the documents under this entry's documents are exported. An entry has at most one. */
  parentKey?: PersonalDataKey;
}

export const EXPORTED_PROFILE_FIELDS: (keyof User)[] = [
  'displayName',
  'phone',
  'role',
  'departmentId',
  'language',
  'notificationPreferences',
  'followedDistrictIds',
  'suspended',
  'suspensionReason',
  'createdAt',
];

const STAFF_WORK = "It is staff work on other people's records.";
const OTHER_PERSON_ACTION = "It reveals another person's block or report.";
const NO_CONTENT = 'It holds only the uid and a counter.';

/** For each inventory entry: what the export holds, or why it holds nothing. */
export const EXPORT_RULES: Record<PersonalDataKey, ExportRule | string> = {
  'queuedSms.userId': { fields: ['status', 'createdAt'] },
  'complaints.userId': {
    fields: [
      'refNo',
      'channel',
      'departmentId',
      'categoryId',
      'title',
      'description',
      'lat',
      'lng',
      'addressNote',
      'attachments',
      'isPublic',
      'isCallAllowed',
      'hidden',
      'moderationReason',
      'status',
      'statusHistory',
      'resolutionNote',
      'rating',
      'createdAt',
    ],
  },
  'events.authorId': {
    parentKey: 'complaints.userId',
    fields: ['kind', 'toStatus', 'text', 'photos', 'createdAt'],
  },
  'internalNotes.authorId': STAFF_WORK,
  'complaints.assigneeId': STAFF_WORK,
  'staffEvents.authorId': STAFF_WORK,
  'staffEvents.assigneeId': STAFF_WORK,
  'staffNames.userId': STAFF_WORK,
  'complaintSupports.userId': { fields: ['refNo', 'createdAt'] },
  'appointments.userId': {
    fields: [
      'serviceName',
      'localDate',
      'localTime',
      'code',
      'status',
      'cancellationReason',
      'createdAt',
    ],
  },
  'bookingVersions.userId': NO_CONTENT,
  'lostFoundPosts.userId': {
    fields: [
      'type',
      'category',
      'title',
      'description',
      'itemDate',
      'lat',
      'lng',
      'attachments',
      'status',
      'hidden',
      'moderationReason',
      'createdAt',
    ],
  },
  'supportTickets.userId': {
    fields: ['subject', 'attachments', 'status', 'threadId', 'createdAt'],
  },
  'threads.participantIds': { fields: ['id', 'contextType', 'createdAt'] },
  'messages.senderId': {
    parentKey: 'threads.participantIds',
    fields: ['text', 'createdAt'],
  },
  'userBlocks.userId': { fields: ['createdAt'] },
  'userBlocks.blockedUserId': OTHER_PERSON_ACTION,
  'phoneRestrictions.blockerIds': "It describes another person's number.",
  'abuseReports.reporterId': {
    fields: ['targetType', 'category', 'createdAt'],
  },
  'moderationCases.authorId': OTHER_PERSON_ACTION,
  'auditLog.targetOwnerId': "It records a staff member's action.",
  'notifications.userId': { fields: ['title', 'body', 'read', 'createdAt'] },
  'overdueSummaries.userId': STAFF_WORK,
  'knownInstallations.userId': { fields: ['signedInAt'] },
  'rateLimits.userId': { fields: ['limitName', 'usedAt'] },
  'mediaUploads.uploaderId': 'Each attachment is listed with its document.',
};
