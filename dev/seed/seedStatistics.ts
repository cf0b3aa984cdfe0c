import {
  appointmentSchema,
  type Appointment,
} from '../../domain/appointments/appointment';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import { buildComplaintSearchTokens } from '../../domain/complaints/complaintSearch';
import { formatRefNo } from '../../domain/complaints/referenceNumber';
import { DAY_MS } from '../../domain/dateTime';
import { formatHijriDate } from '../../functions/src/appointments/formatHijriDate';
import {
  deriveDocumentId,
  parseDocuments,
} from '../../functions/src/database/documents';
import { computeDeadline } from '../../functions/src/deadlines/computeDeadline';
import type { ServerContext } from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { computeStatistics } from '../../functions/src/statistics/computeStatistics';
import { DEMO_CATEGORIES } from './demoCategories';
import { DEMO_SETTINGS } from './governorate';
import { DEMO_DISTRICT_PINS } from './seedDistricts';

const COMPLAINT_COUNT = 240;
const APPOINTMENT_COUNT = 78;
const HISTORY_DAY_COUNT = 185;
/** Above the numbers that the demo's counter gives. */
const FIRST_SEQUENCE_NUMBER = 5001;

/** Returns a number in [0, 1) that is the same in every run. */
function getFraction(index: number, purpose: string): number {
  return (
    parseInt(deriveDocumentId(purpose, String(index)).slice(0, 4), 16) / 0x10000
  );
}

/** Selects earlier items more often, so that the compared bars differ. */
function selectItem<Item>(items: Item[], fraction: number): Item {
  return items[Math.floor(fraction ** 1.5 * items.length)];
}

function buildOutcome(
  index: number,
  createdAt: Date,
  dueAt: Date,
  now: Date,
): Partial<Complaint> {
  const targetMs = dueAt.getTime() - createdAt.getTime();
  const durationMs = Math.min(
    targetMs * (0.2 + getFraction(index, 'duration')),
    now.getTime() - createdAt.getTime(),
  );
  const changedAt = new Date(createdAt.getTime() + durationMs);
  const buildHistory = (
    ...statuses: Complaint['status'][]
  ): Complaint['statusHistory'] => [
    { status: 'submitted', changedAt: createdAt },
    ...statuses.map(status => ({ status, changedAt })),
  ];
  if (index % 13 === 12) {
    return { status: 'rejected', statusHistory: buildHistory('rejected') };
  }
  const reopening =
    index % 11 === 3 ? (['resolved', 'in_progress'] as const) : [];
  return {
    status: 'closed',
    statusHistory: buildHistory(
      'received',
      'in_progress',
      ...reopening,
      'resolved',
      'closed',
    ),
    resolvedAt: changedAt,
    resolutionDays: durationMs / DAY_MS,
    isResolvedOnTime: changedAt < dueAt,
    rating: selectItem([5, 4, 4, 3, 2], getFraction(index, 'rating')),
    updatedAt: changedAt,
    modifiedAt: changedAt,
  };
}

function buildFinishedComplaint(index: number, now: Date): Complaint {
  const category = selectItem(DEMO_CATEGORIES, getFraction(index, 'category'));
  const [districtId, pin] = selectItem(
    Object.entries(DEMO_DISTRICT_PINS),
    getFraction(index, 'district'),
  );
  const createdAt = new Date(
    now.getTime() -
      (2 + getFraction(index, 'age') * HISTORY_DAY_COUNT) * DAY_MS,
  );
  const deadline = computeDeadline(createdAt, category, {
    ...DEMO_SETTINGS,
    closedPeriods: [],
  });
  return complaintSchema.parse({
    id: `history-${index}`,
    refNo: formatRefNo(createdAt.getFullYear(), FIRST_SEQUENCE_NUMBER + index),
    userId: null,
    displayName: null,
    channel: 'staff',
    departmentId: category.departmentId,
    categoryId: category.id,
    title: category.nameAr,
    description: 'رُصدت خلال جولة ميدانية.',
    ...pin,
    addressNote: null,
    districtId,
    attachments: [],
    isPublic: false,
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
    updatedAt: createdAt,
    modifiedAt: createdAt,
    ...buildOutcome(index, createdAt, deadline.dueAt, now),
  });
}

/** Moves `template` into the past by whole weeks, so that it stays on a working day. */
function buildPastAppointment(
  template: Appointment,
  index: number,
  now: Date,
): Appointment {
  const weekMs = 7 * DAY_MS;
  const weekCount =
    Math.ceil((template.end.getTime() + DAY_MS - now.getTime()) / weekMs) +
    Math.floor(index / 3);
  const start = new Date(template.start.getTime() - weekCount * weekMs);
  const localDate = formatLocalDate(start, DEMO_SETTINGS.timeZone);
  return {
    ...template,
    id: `history-${index}`,
    userId: null,
    displayName: null,
    start,
    end: new Date(template.end.getTime() - weekCount * weekMs),
    localDate,
    hijriDate: formatHijriDate(localDate),
    status: index % 5 === 2 ? 'no_show' : 'attended',
    reminderDueAt: null,
    createdAt: start,
    updatedAt: start,
  };
}

/** Adds six months of finished work in one batch, without events or owners, so that no trigger fires. */
export async function seedStatistics(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  const templates = parseDocuments(
    appointmentSchema,
    await firestore
      .collection('appointments')
      .where('status', '==', 'booked')
      .get(),
  );
  const batch = firestore.batch();
  for (let index = 0; index < COMPLAINT_COUNT; index += 1) {
    const complaint = buildFinishedComplaint(index, now);
    batch.create(firestore.doc(`complaints/${complaint.id}`), {
      ...complaint,
      searchTokens: buildComplaintSearchTokens(complaint),
    });
  }
  for (let index = 0; index < APPOINTMENT_COUNT; index += 1) {
    const appointment = buildPastAppointment(
      templates[index % templates.length],
      index,
      now,
    );
    batch.create(firestore.doc(`appointments/${appointment.id}`), appointment);
  }
  await batch.commit();
  await computeStatistics(context);
}
