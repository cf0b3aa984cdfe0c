import {
  FieldPath,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema } from '../../../domain/dateTime';
import type { RecordType } from '../../../domain/personalData/retention';
import { eraseAuditReason } from '../audit/auditErasure';
import {
  anonymiseAppointment,
  anonymiseModerationCase,
} from '../personalData/documentErasure';
import type { ServerContext } from '../runtime/context';
import { expireComplaint } from './expireComplaint';
import { expireSupportTicket, expireThread } from './expireConversations';

interface RecordRule {
  /** The start of the period. A write never sets it to the past, so no record moves behind the cursor. */
  timeField: string;
  /** Selects the finished records. */
  filter?: { field: string; values: string[] };
  /** Must be safe to run twice. */
  expireRecord(record: DocumentSnapshot, context: ServerContext): Promise<void>;
}

export const RECORD_RULES: Record<RecordType, RecordRule> = {
  complaints: {
    timeField: 'updatedAt',
    filter: { field: 'status', values: ['closed', 'rejected', 'withdrawn'] },
    expireRecord: expireComplaint,
  },
  appointments: { timeField: 'end', expireRecord: anonymiseAppointment },
  threads: {
    timeField: 'lastMessageAt',
    filter: { field: 'contextType', values: ['lostfound'] },
    expireRecord: expireThread,
  },
  supportTickets: {
    timeField: 'updatedAt',
    filter: { field: 'status', values: ['answered', 'closed'] },
    expireRecord: expireSupportTicket,
  },
  // Only a closed case has `closedAt`.
  moderationCases: {
    timeField: 'closedAt',
    expireRecord: anonymiseModerationCase,
  },
  // The reason for a transfer or a cancellation expires with its target instead.
  auditLog: {
    timeField: 'createdAt',
    filter: {
      field: 'action',
      values: ['hidden', 'restored', 'suspended', 'unsuspended'],
    },
    expireRecord: eraseAuditReason,
  },
};

/** `retentionProgress/{record type}`. */
const progressSchema = z.object({
  /** The last record that was attempted. An anonymised record still matches the query. */
  cursor: z
    .object({ time: dateTimeSchema, id: z.string() })
    .nullable()
    .default(null),
});

type RetentionCursor = z.infer<typeof progressSchema>['cursor'];

export function getProgressReference(
  { firestore }: ServerContext,
  recordType: RecordType,
): DocumentReference {
  return firestore.doc(`retentionProgress/${recordType}`);
}

/** Has the id and `time` of each record before the cursor that a run must retry. */
export function getFailureCollection(
  context: ServerContext,
  recordType: RecordType,
): CollectionReference {
  return getProgressReference(context, recordType).collection('failedRecords');
}

export function buildDueFailuresQuery(
  context: ServerContext,
  recordType: RecordType,
  cutoff: Date,
): Query {
  return getFailureCollection(context, recordType).where('time', '<', cutoff);
}

export async function readCursor(
  context: ServerContext,
  recordType: RecordType,
): Promise<RetentionCursor> {
  const snapshot = await getProgressReference(context, recordType).get();
  return progressSchema.parse(snapshot.data() ?? {}).cursor;
}

export function buildExpiredRecordsQuery(
  { firestore }: ServerContext,
  recordType: RecordType,
  cutoff: Date,
  cursor: RetentionCursor,
): Query {
  const { timeField, filter } = RECORD_RULES[recordType];
  const collection = firestore.collection(recordType);
  const finishedRecords = filter
    ? collection.where(filter.field, 'in', filter.values)
    : collection;
  const query = finishedRecords
    .where(timeField, '<', cutoff)
    .orderBy(timeField)
    .orderBy(FieldPath.documentId());
  return cursor ? query.startAfter(cursor.time, cursor.id) : query;
}
