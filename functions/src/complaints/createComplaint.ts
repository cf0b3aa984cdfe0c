import type {
  DocumentReference,
  DocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import {
  dueDateSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { buildComplaintSearchTokens } from '../../../domain/complaints/complaintSearch';
import { formatRefNo } from '../../../domain/complaints/referenceNumber';
import { DISTRICT_INDEX_PATH } from '../../../domain/districts/district';
import { findDistrictId } from '../../../domain/districts/districtBoundary';
import type {
  Attachment,
  AttachmentInput,
} from '../../../domain/media/attachment';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { User } from '../../../domain/users/user';
import {
  requireUnchanged,
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { readDocuments, type Read } from '../database/prefetch';
import { runSerially } from '../database/runSerially';
import { computeDeadline } from '../deadlines/computeDeadline';
import {
  buildClosedPeriodsQuery,
  loadClosedPeriods,
} from '../deadlines/officeCalendar';
import { loadIndexedBoundaries } from '../districts/districtDocuments';
import type { ServerContext } from '../runtime/context';
import {
  getPublicSettingsReference,
  requirePublicSettings,
} from '../settings/loadSettings';
import { getLocalYear } from '../settings/localTime';
import { requireInsideServiceArea } from '../settings/requireInsideServiceArea';
import { listUrgentRecipients } from '../urgency/urgentAlerts';
import { getComplaintReference } from './complaintAccess';
import { addComplaintEvent, writePublicProjection } from './complaintWrites';
import { addStaffNotifications } from './notifyStaff';
import {
  requireActiveCategory,
  requireCategoryOfDepartment,
} from './requireActiveCategory';

interface NewComplaint {
  /** The submission event's author, who need not be the owner. Null for the system. */
  author: User | null;
  /** A complaint that already has this `id` makes the call a replay. */
  fields: Pick<
    Complaint,
    | 'id'
    | 'userId'
    | 'displayName'
    | 'draftId'
    | 'departmentId'
    | 'categoryId'
    | 'title'
    | 'description'
    | 'lat'
    | 'lng'
    | 'addressNote'
    | 'isPublic'
  > &
    Partial<
      Pick<
        Complaint,
        'channel' | 'isCallAllowed' | 'hidden' | 'moderationReason'
      >
    >;
  /** Called after validation, and not for a replay. */
  loadAttachments(): Promise<Attachment[]>;
  /** Replaces `fields.userId`, for an owner whose account may have to be created. Called after `loadAttachments`. */
  loadOwnerId?(settings: PublicSettings): Promise<string | null>;
  /** The caller's own part of the commit, such as a quota. `addWrites` can refuse. */
  relatedWrites?: {
    references: DocumentReference[];
    addWrites(
      batch: WriteBatch,
      snapshots: DocumentSnapshot[],
      complaint: Complaint,
    ): void;
  };
}

interface CreationResult {
  complaintId: string;
  refNo: string;
}

const INITIAL_FIELDS = {
  channel: 'app',
  isCallAllowed: false,
  assigneeId: null,
  primaryComplaintId: null,
  duplicateCount: 0,
  groupUpdateCount: 0,
  appliedGroupUpdateCount: 0,
  escalatedAt: null,
  ownerEscalatedAt: null,
  status: 'submitted',
  supportCount: 0,
  hidden: false,
  moderationReason: null,
  hiddenAttachmentIds: [],
  rating: null,
  hasUnansweredReply: false,
  lastInternalNoteAt: null,
  resolutionNote: null,
  resolutionPhoto: null,
  resolvedAt: null,
  resolutionDays: null,
  isResolvedOnTime: null,
  publicModifiedAt: null,
} satisfies Partial<Complaint>;

/** An operator edits the counter after a restore, and a string would be concatenated. */
const counterSchema = z
  .object({ lastSequenceNumber: z.int().nonnegative() })
  .default({ lastSequenceNumber: 0 });

type ComplaintIdentifiers = Pick<
  Complaint,
  'id' | 'departmentId' | 'categoryId'
>;

function listValidationReferences(
  context: ServerContext,
  { id, departmentId, categoryId }: ComplaintIdentifiers,
): DocumentReference[] {
  const { firestore } = context;
  return [
    getComplaintReference(context, id),
    getPublicSettingsReference(context),
    firestore.doc(DISTRICT_INDEX_PATH),
    firestore.doc(`departments/${departmentId}`),
    firestore.doc(`categories/${categoryId}`),
  ];
}

function getCounterReference(
  { firestore }: ServerContext,
  year: number,
): DocumentReference {
  return firestore.doc(`counters/complaints-${year}`);
}

/** The reads of `createComplaint` that a prefetch can supply. `relatedReads` are those of `loadOwnerId` and `relatedWrites`. */
export function listComplaintCreationReads(
  context: ServerContext,
  input: ComplaintIdentifiers & { attachments: AttachmentInput[] },
  relatedReads: Read[],
): Read[] {
  const validationReads = [
    ...listValidationReferences(context, input),
    buildClosedPeriodsQuery(context, input.departmentId, context.now),
  ];
  // The other reads follow the verification of an attachment, which outlasts a prefetch.
  if (input.attachments.length > 0) {
    return validationReads;
  }
  return [
    ...validationReads,
    // While the local year differs, its counter costs another round trip.
    getCounterReference(context, context.now.getUTCFullYear()),
    ...relatedReads,
  ];
}

function buildReplayResult(snapshot: DocumentSnapshot): CreationResult {
  return { complaintId: snapshot.id, refNo: snapshot.get('refNo') };
}

/**
 * Every submission writes the yearly counter. A batch with a precondition holds no
 * lock between its read and its commit, so it outperforms a transaction under contention.
 */
async function commitComplaint(
  context: ServerContext,
  { author, relatedWrites }: NewComplaint,
  unnumberedComplaint: Omit<Complaint, 'refNo'>,
  year: number,
  urgentRecipients: User[],
): Promise<CreationResult> {
  const { firestore } = context;
  const [
    complaintSnapshot,
    categorySnapshot,
    counterSnapshot,
    ...relatedSnapshots
  ] = await readDocuments(context, [
    getComplaintReference(context, unnumberedComplaint.id),
    firestore.doc(`categories/${unnumberedComplaint.categoryId}`),
    getCounterReference(context, year),
    ...(relatedWrites?.references ?? []),
  ]);
  // A concurrent call with the same id can commit first.
  if (complaintSnapshot.exists) {
    return buildReplayResult(complaintSnapshot);
  }
  // The category can be deleted while the attachments are verified. Its department is deleted only after it.
  requireCategoryOfDepartment(
    unnumberedComplaint.departmentId,
    categorySnapshot,
  );

  const sequenceNumber =
    counterSchema.parse(counterSnapshot.data()).lastSequenceNumber + 1;
  const complaint = {
    ...unnumberedComplaint,
    refNo: formatRefNo(year, sequenceNumber),
  };
  const batch = firestore.batch();
  requireUnchanged(batch, categorySnapshot);
  writeIfUnchanged(batch, counterSnapshot, {
    lastSequenceNumber: sequenceNumber,
  });
  relatedWrites?.addWrites(batch, relatedSnapshots, complaint);
  batch.create(complaintSnapshot.ref, {
    ...complaint,
    searchTokens: buildComplaintSearchTokens(complaint),
  });
  writePublicProjection(context, batch, complaint);
  addComplaintEvent(context, batch, complaint, {
    id: 'submission',
    kind: 'status_change',
    author,
    toStatus: 'submitted',
  });
  addStaffNotifications(
    context,
    batch,
    complaint,
    'complaint_urgent',
    urgentRecipients,
  );
  await batch.commit();
  return { complaintId: complaint.id, refNo: complaint.refNo };
}

/** Validates and numbers a complaint, and commits it with its projection and first event. */
export async function createComplaint(
  context: ServerContext,
  newComplaint: NewComplaint,
): Promise<CreationResult> {
  const { now } = context;
  const { author, fields, loadAttachments, loadOwnerId } = newComplaint;
  const [
    closedPeriods,
    [
      complaintSnapshot,
      settingsSnapshot,
      districtIndexSnapshot,
      departmentSnapshot,
      categorySnapshot,
    ],
  ] = await Promise.all([
    loadClosedPeriods(context, fields.departmentId, now),
    readDocuments(context, listValidationReferences(context, fields)),
  ]);
  // Return before validating, so that a replay is never refused.
  if (complaintSnapshot.exists) {
    return buildReplayResult(complaintSnapshot);
  }

  const settings = requirePublicSettings(settingsSnapshot);
  const category = requireActiveCategory(departmentSnapshot, categorySnapshot);
  requireInsideServiceArea(fields, settings);
  const boundaries = await loadIndexedBoundaries(
    context,
    districtIndexSnapshot,
  );
  const deadline = computeDeadline(now, category, {
    ...settings,
    closedPeriods,
  });
  const complaint: Omit<Complaint, 'refNo'> = {
    ...INITIAL_FIELDS,
    ...fields,
    ...deadline,
    originalDueAt: deadline.dueAt,
    queueDueDate: dueDateSchema.parse(deadline),
    districtId: findDistrictId(boundaries, fields),
    isUrgent: category.isUrgent,
    attachments: await loadAttachments(),
    userId: loadOwnerId ? await loadOwnerId(settings) : fields.userId,
    statusHistory: [{ status: 'submitted', changedAt: now }],
    createdAt: now,
    updatedAt: now,
    modifiedAt: now,
  };
  const urgentRecipients = complaint.isUrgent
    ? await listUrgentRecipients(context, complaint, author?.id)
    : [];
  const year = getLocalYear(now, settings.timeZone);
  // Calls in one instance are serialised, so only those of different instances conflict.
  return runSerially('complaintCounter', () =>
    retryOnWriteConflict(() =>
      commitComplaint(context, newComplaint, complaint, year, urgentRecipients),
    ),
  );
}
