import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import type { ComplaintStatus } from '../../domain/complaints/complaintStatus';
import { DAY_MS, HOUR_MS } from '../../domain/dateTime';
import type { NewComplaintEvent } from '../../functions/src/complaints/complaintWrites';
import { deriveDocumentId } from '../../functions/src/database/documents';
import { computeDeadline } from '../../functions/src/deadlines/computeDeadline';
import { DEMO_CATEGORIES } from './demoCategories';
import { DEMO_SETTINGS } from './governorate';
import { PROBLEMS_BY_CATEGORY_ID, SAMPLE_SITES } from './historySamples';
import { RESIDENTS } from './residents';
import { getDepartmentOfficer } from './staff';

/** The share of `SAMPLES` that become complaints: about 240. */
const SELECTED_SHARE = 0.32;
const MIN_AGE_DAYS = 2;
const HISTORY_DAY_COUNT = 185;
const CLOSING_DELAY_MS = 5 * HOUR_MS;
const REJECTION_REASON =
  'تبيّن بعد المعاينة أن الموقع داخل ملكية خاصة، وصيانته على مالكها.';
const RATINGS = [5, 5, 5, 4, 4, 4, 4, 3, 2];

const unnumberedComplaintSchema = complaintSchema.omit({ refNo: true });

/** Each problem at each site, so that no two complaints share a title. */
const SAMPLES = DEMO_CATEGORIES.flatMap(category =>
  PROBLEMS_BY_CATEGORY_ID[category.id].flatMap(({ subject, ...texts }) =>
    SAMPLE_SITES.map(({ phrase, ...location }) => ({
      ...texts,
      category,
      location,
      title: `${subject} ${phrase}`,
    })),
  ),
);

type Sample = (typeof SAMPLES)[number];

/** Returns a number in [0, 1) that is the same in every run. */
function getFraction({ title }: Sample, purpose: string): number {
  return parseInt(deriveDocumentId(purpose, title).slice(0, 4), 16) / 0x10000;
}

function selectItem<Item>(items: Item[], fraction: number): Item {
  return items[Math.floor(fraction * items.length)];
}

/** Spaces `statuses` evenly from `start` to `end`. */
function buildStatusHistory(
  statuses: ComplaintStatus[],
  start: Date,
  end: Date,
): Complaint['statusHistory'] {
  const durationMs = end.getTime() - start.getTime();
  return statuses.map((status, index) => ({
    status,
    changedAt: new Date(
      start.getTime() + (durationMs * index) / (statuses.length - 1),
    ),
  }));
}

function buildOutcome(
  sample: Sample,
  createdAt: Date,
  dueAt: Date,
  now: Date,
): Partial<Complaint> {
  const targetMs = dueAt.getTime() - createdAt.getTime();
  const durationMs = Math.min(
    targetMs * (0.2 + getFraction(sample, 'duration')),
    now.getTime() - CLOSING_DELAY_MS - createdAt.getTime(),
  );
  const decidedAt = new Date(createdAt.getTime() + durationMs);
  if (getFraction(sample, 'rejection') < 0.07) {
    return {
      status: 'rejected',
      statusHistory: buildStatusHistory(
        ['submitted', 'rejected'],
        createdAt,
        decidedAt,
      ),
      updatedAt: decidedAt,
      modifiedAt: decidedAt,
    };
  }
  const reopening: ComplaintStatus[] =
    getFraction(sample, 'reopening') < 0.09 ? ['resolved', 'in_progress'] : [];
  const closedAt = new Date(decidedAt.getTime() + CLOSING_DELAY_MS);
  return {
    status: 'closed',
    statusHistory: [
      ...buildStatusHistory(
        ['submitted', 'received', 'in_progress', ...reopening, 'resolved'],
        createdAt,
        decidedAt,
      ),
      { status: 'closed', changedAt: closedAt },
    ],
    assigneeId: getDepartmentOfficer(sample.category.departmentId).id,
    resolutionNote: sample.resolutionNote,
    resolvedAt: decidedAt,
    resolutionDays: durationMs / DAY_MS,
    isResolvedOnTime: decidedAt < dueAt,
    rating: selectItem(RATINGS, getFraction(sample, 'rating')),
    updatedAt: closedAt,
    modifiedAt: closedAt,
  };
}

function buildFinishedComplaint(
  sample: Sample,
  index: number,
  now: Date,
): Omit<Complaint, 'refNo'> {
  const { category, location, title, description } = sample;
  const owner = selectItem(RESIDENTS, getFraction(sample, 'owner'));
  const ageDays = MIN_AGE_DAYS + getFraction(sample, 'age') * HISTORY_DAY_COUNT;
  const createdAt = new Date(now.getTime() - ageDays * DAY_MS);
  const deadline = computeDeadline(createdAt, category, {
    ...DEMO_SETTINGS,
    closedPeriods: [],
  });
  return unnumberedComplaintSchema.parse({
    id: `history-${index}`,
    userId: owner.id,
    displayName: owner.displayName,
    departmentId: category.departmentId,
    categoryId: category.id,
    title,
    description,
    ...location,
    addressNote: null,
    attachments: [],
    isPublic: false,
    isUrgent: category.isUrgent,
    supportCount: 0,
    hidden: false,
    moderationReason: null,
    hiddenAttachmentIds: [],
    rating: null,
    hasUnansweredReply: false,
    resolutionNote: null,
    resolutionPhoto: null,
    ...deadline,
    originalDueAt: deadline.dueAt,
    queueDueDate: deadline,
    resolvedAt: null,
    resolutionDays: null,
    isResolvedOnTime: null,
    createdAt,
    ...buildOutcome(sample, createdAt, deadline.dueAt, now),
  });
}

/** Six months of closed and rejected complaints, for the statistics. */
export function buildFinishedComplaints(now: Date): Omit<Complaint, 'refNo'>[] {
  return SAMPLES.filter(
    sample => getFraction(sample, 'selection') < SELECTED_SHARE,
  ).map((sample, index) => buildFinishedComplaint(sample, index, now));
}

/** Returns one event for each entry of `statusHistory`. */
export function buildStatusEvents({
  userId,
  departmentId,
  statusHistory,
  resolutionNote,
}: Complaint): (NewComplaintEvent & { createdAt: Date })[] {
  const owner = RESIDENTS.find(({ id }) => id === userId) ?? null;
  return statusHistory.map(({ status, changedAt }, index) => {
    const fromStatus = index === 0 ? null : statusHistory[index - 1].status;
    const isOwnerAction = fromStatus === null || fromStatus === 'resolved';
    return {
      id: fromStatus === null ? 'submission' : `status-${index}`,
      kind: 'status_change',
      author: isOwnerAction ? owner : getDepartmentOfficer(departmentId),
      fromStatus,
      toStatus: status,
      text: status === 'rejected' ? REJECTION_REASON : null,
      resolutionNote: status === 'resolved' ? resolutionNote : null,
      createdAt: changedAt,
    };
  });
}
