import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { Complaint } from '../../../domain/complaints/complaint';
import {
  COMPLAINT_QUOTA_COUNT,
  COMPLAINT_QUOTA_WINDOW_MS,
} from '../../../domain/complaints/complaintLimits';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import { formatRefNo } from '../../../domain/complaints/referenceNumber';
import { deriveDocumentId } from '../database/documents';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { runSerially } from '../database/runSerially';
import { verifyAttachments } from '../media/attachments';
import {
  buildNextUsage,
  getUsageReference,
  type RateLimit,
} from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { getLocalYear } from '../settings/localTime';
import { requireInsideServiceArea } from '../settings/requireInsideServiceArea';
import {
  addComplaintEvent,
  getComplaintReference,
  saveComplaint,
} from './complaintWrites';
import { computeDeadline } from './computeDeadline';
import { requireActiveCategory } from './requireActiveCategory';

type Input = CallableInput<typeof submitComplaintContract>;
type Result = CallableResult<typeof submitComplaintContract>;

const COMPLAINT_QUOTA: RateLimit = {
  name: 'complaints',
  maxCount: COMPLAINT_QUOTA_COUNT,
  windowMs: COMPLAINT_QUOTA_WINDOW_MS,
  reason: 'complaint-quota-exceeded',
};

function getFirstResult(complaintSnapshot: DocumentSnapshot): Result {
  return {
    complaintId: complaintSnapshot.id,
    refNo: complaintSnapshot.get('refNo'),
  };
}

/**
 * Every submission writes the yearly counter. A batch with a precondition holds no
 * lock between its read and its commit, so it outperforms a transaction under contention.
 */
async function commitComplaint(
  context: CallerContext,
  unnumberedComplaint: Omit<Complaint, 'refNo'>,
  year: number,
): Promise<Result> {
  const { firestore, caller, now } = context;
  const [complaintSnapshot, usageSnapshot, counterSnapshot] =
    await firestore.getAll(
      getComplaintReference(context, unnumberedComplaint.id),
      getUsageReference(context, COMPLAINT_QUOTA),
      firestore.doc(`counters/complaints-${year}`),
    );
  // A concurrent call with the same draftId can commit first.
  if (complaintSnapshot.exists) {
    return getFirstResult(complaintSnapshot);
  }

  const sequenceNumber: number =
    (counterSnapshot.get('lastSequenceNumber') ?? 0) + 1;
  const complaint = {
    ...unnumberedComplaint,
    refNo: formatRefNo(year, sequenceNumber),
  };
  const batch = firestore.batch();
  writeIfUnchanged(batch, counterSnapshot, {
    lastSequenceNumber: sequenceNumber,
  });
  writeIfUnchanged(
    batch,
    usageSnapshot,
    buildNextUsage(COMPLAINT_QUOTA, usageSnapshot, now),
  );
  saveComplaint(context, batch, complaint);
  // The fixed event id fails the batch if the same draft was committed after the read.
  addComplaintEvent(context, batch, complaint, {
    id: 'submission',
    kind: 'status_change',
    authorId: caller.id,
    authorRole: 'citizen',
    toStatus: 'submitted',
  });
  await batch.commit();
  return { complaintId: complaint.id, refNo: complaint.refNo };
}

export async function submitComplaint(
  context: CallerContext,
  { draftId, ...input }: Input,
): Promise<Result> {
  const { firestore, caller, now } = context;
  const complaintId = deriveDocumentId(caller.id, draftId);
  const [settings, [complaintSnapshot, departmentSnapshot, categorySnapshot]] =
    await Promise.all([
      loadPublicSettings(context),
      firestore.getAll(
        getComplaintReference(context, complaintId),
        firestore.doc(`departments/${input.departmentId}`),
        firestore.doc(`categories/${input.categoryId}`),
      ),
    ]);
  // Return before validating, so that a replayed draftId is never refused.
  if (complaintSnapshot.exists) {
    return getFirstResult(complaintSnapshot);
  }

  const category = requireActiveCategory(departmentSnapshot, categorySnapshot);
  requireInsideServiceArea(input, settings);
  const complaint: Omit<Complaint, 'refNo'> = {
    ...input,
    ...computeDeadline(now, category, settings),
    id: complaintId,
    userId: caller.id,
    displayName: caller.displayName,
    attachments: await verifyAttachments(context, input.attachments, {
      ownerType: 'complaint',
      ownerId: complaintId,
    }),
    status: 'submitted',
    statusHistory: [{ status: 'submitted', changedAt: now }],
    supportCount: 0,
    hidden: false,
    moderationReason: null,
    hiddenAttachmentIds: [],
    rating: null,
    hasUnansweredReply: false,
    resolutionNote: null,
    resolutionPhoto: null,
    resolvedAt: null,
    resolutionDays: null,
    isResolvedOnTime: null,
    createdAt: now,
    updatedAt: now,
  };
  const year = getLocalYear(now, settings.timeZone);
  // Calls in one instance take turns, so only those of different instances conflict.
  return runSerially('complaintCounter', () =>
    retryOnWriteConflict(() => commitComplaint(context, complaint, year)),
  );
}
