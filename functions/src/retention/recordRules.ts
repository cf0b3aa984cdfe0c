import {
  FieldPath,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema } from '../../../domain/dateTime';
import type { RecordType } from '../../../domain/personalData/retention';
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
};

/** `retentionProgress/{record type}`. */
const progressSchema = z.object({
  /** The last record that was attempted. An anonymised record still matches the query. */
  cursor: z
    .object({ time: dateTimeSchema, id: z.string() })
    .nullable()
    .default(null),
  /** The records before the cursor that each run retries. */
  failedIds: z.array(z.string()).default([]),
});

type RetentionProgress = z.infer<typeof progressSchema>;

export function getProgressReference(
  { firestore }: ServerContext,
  recordType: RecordType,
): DocumentReference {
  return firestore.doc(`retentionProgress/${recordType}`);
}

export async function readProgress(
  context: ServerContext,
  recordType: RecordType,
): Promise<RetentionProgress> {
  const snapshot = await getProgressReference(context, recordType).get();
  return progressSchema.parse(snapshot.data() ?? {});
}

export function buildExpiredRecordsQuery(
  { firestore }: ServerContext,
  recordType: RecordType,
  cutoff: Date,
  cursor: RetentionProgress['cursor'],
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

/** Resolves to those of `ids` that still meet the condition of `buildExpiredRecordsQuery`. */
export async function readExpiredRecords(
  { firestore }: ServerContext,
  recordType: RecordType,
  ids: string[],
  cutoff: Date,
): Promise<DocumentSnapshot[]> {
  const { timeField, filter } = RECORD_RULES[recordType];
  const records = await firestore.getAll(
    ...ids.map(id => firestore.collection(recordType).doc(id)),
  );
  return records.filter(
    record =>
      record.exists &&
      dateTimeSchema.parse(record.get(timeField)) < cutoff &&
      (!filter || filter.values.includes(record.get(filter.field))),
  );
}
