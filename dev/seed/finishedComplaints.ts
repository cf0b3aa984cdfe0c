import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import type { ComplaintStatus } from '../../domain/complaints/complaintStatus';
import { DAY_MS, HOUR_MS } from '../../domain/dateTime';
import type { NewComplaintEvent } from '../../functions/src/complaints/complaintWrites';
import { deriveDocumentId } from '../../functions/src/database/documents';
import { computeDeadline } from '../../functions/src/deadlines/computeDeadline';
import { FULL_CATALOGUE } from './fullCatalogue';
import { DEMO_SETTINGS } from './governorate';
import { PROBLEMS_BY_CATEGORY_ID, SAMPLE_SITES } from './historySamples';
import { getOfficeInstant } from './officeHours';
import { RESIDENTS } from './residents';
import { getDepartmentOfficer } from './staff';

/** About 8 a month, because a public share or mean needs 5 cases. */
const COMPLAINTS_PER_DEPARTMENT = 48;
const ROADS_COMPLAINT_COUNT = 72;
const MIN_AGE_DAYS = 2;
const HISTORY_DAY_COUNT = 185;
const CLOSING_DELAY_MS = 5 * HOUR_MS;
const REJECTION_REASON =
  'تبيّن بعد المعاينة أن الموقع داخل ملكية خاصة، وصيانته على مالكها.';
const RATINGS = [5, 5, 5, 4, 4, 4, 4, 3, 2];

const unnumberedComplaintSchema = complaintSchema.omit({ refNo: true });

/** Each problem at each site, so that no two complaints share a title. */
const SAMPLES = FULL_CATALOGUE.categories.flatMap(category =>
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
type DatedSample = Sample & { ageMs: number };

/** Returns a number in [0, 1) that is the same in every run. */
function getFraction({ title }: Sample, purpose: string): number {
  return parseInt(deriveDocumentId(purpose, title).slice(0, 4), 16) / 0x10000;
}

function selectItem<Item>(items: Item[], fraction: number): Item {
  return items[Math.floor(fraction * items.length)];
}

/** Spaces `statuses` evenly over the office hours from `startAgeMs` to `endAgeMs`. */
function buildStatusHistory(
  statuses: ComplaintStatus[],
  startAgeMs: number,
  endAgeMs: number,
  now: Date,
): Complaint['statusHistory'] {
  const intervalMs = (startAgeMs - endAgeMs) / (statuses.length - 1);
  return statuses.map((status, index) => ({
    status,
    changedAt: getOfficeInstant(now, startAgeMs - intervalMs * index),
  }));
}

function buildOutcome(
  sample: Sample,
  ageMs: number,
  dueAt: Date,
  now: Date,
): Partial<Complaint> {
  const createdAt = getOfficeInstant(now, ageMs);
  const targetMs = dueAt.getTime() - createdAt.getTime();
  const durationMs = Math.min(
    targetMs * (0.2 + getFraction(sample, 'duration')),
    ageMs - CLOSING_DELAY_MS,
  );
  const decisionAgeMs = ageMs - durationMs;
  const decidedAt = getOfficeInstant(now, decisionAgeMs);
  if (getFraction(sample, 'rejection') < 0.07) {
    return {
      status: 'rejected',
      statusHistory: buildStatusHistory(
        ['submitted', 'rejected'],
        ageMs,
        decisionAgeMs,
        now,
      ),
      updatedAt: decidedAt,
      modifiedAt: decidedAt,
    };
  }
  const reopening: ComplaintStatus[] =
    getFraction(sample, 'reopening') < 0.09 ? ['resolved', 'in_progress'] : [];
  const closedAt = getOfficeInstant(now, decisionAgeMs - CLOSING_DELAY_MS);
  return {
    status: 'closed',
    statusHistory: [
      ...buildStatusHistory(
        ['submitted', 'received', 'in_progress', ...reopening, 'resolved'],
        ageMs,
        decisionAgeMs,
        now,
      ),
      { status: 'closed', changedAt: closedAt },
    ],
    assigneeId: getDepartmentOfficer(sample.category.departmentId).id,
    resolutionNote: sample.resolutionNote,
    resolvedAt: decidedAt,
    resolutionDays: (decidedAt.getTime() - createdAt.getTime()) / DAY_MS,
    isResolvedOnTime: decidedAt < dueAt,
    rating: selectItem(RATINGS, getFraction(sample, 'rating')),
    updatedAt: closedAt,
    modifiedAt: closedAt,
  };
}

function buildFinishedComplaint(
  sample: DatedSample,
  index: number,
  now: Date,
): Omit<Complaint, 'refNo'> {
  const { category, location, title, description, ageMs } = sample;
  const owner = selectItem(RESIDENTS, getFraction(sample, 'owner'));
  const createdAt = getOfficeInstant(now, ageMs);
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
    ...buildOutcome(sample, ageMs, deadline.dueAt, now),
  });
}

/** Puts one sample in each of equal intervals, so that no month has too few. */
function selectSamples(departmentId: string): DatedSample[] {
  const sampleCount =
    departmentId === 'roads'
      ? ROADS_COMPLAINT_COUNT
      : COMPLAINTS_PER_DEPARTMENT;
  const intervalDays = HISTORY_DAY_COUNT / sampleCount;
  return SAMPLES.filter(
    ({ category }) => category.departmentId === departmentId,
  )
    .sort(
      (first, second) =>
        getFraction(first, 'selection') - getFraction(second, 'selection'),
    )
    .slice(0, sampleCount)
    .map((sample, index) => {
      const ageDays =
        MIN_AGE_DAYS + (index + getFraction(sample, 'age')) * intervalDays;
      return { ...sample, ageMs: ageDays * DAY_MS };
    });
}

/** Six months of closed and rejected complaints, for the statistics. */
export function buildFinishedComplaints(now: Date): Omit<Complaint, 'refNo'>[] {
  return FULL_CATALOGUE.departments
    .flatMap(({ id }) => selectSamples(id))
    .map((sample, index) => buildFinishedComplaint(sample, index, now));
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
