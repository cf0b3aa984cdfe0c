import { GrpcStatus } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { computeDueLocalDate } from '../../../domain/complaints/dueDate';
import {
  MAX_UNSUPERVISED_DELAY_WORKING_DAYS,
  type OverdueSummary,
} from '../../../domain/following/overdueSummary';
import type { User } from '../../../domain/users/user';
import {
  listActiveOfficers,
  selectSupervisors,
} from '../assignments/departmentStaff';
import { deriveDocumentId } from '../database/documents';
import { hasGrpcStatus } from '../database/optimisticWrites';
import {
  loadOfficeCalendar,
  type OfficeCalendar,
} from '../deadlines/officeCalendar';
import {
  addNotification,
  NOTIFICATION_LIFETIME_MS,
} from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import { listOverdueGroups, type OverdueGroup } from './listOverdueGroups';

const MAX_CONCURRENT_COMMIT_COUNT = 20;

interface DepartmentDetails {
  officers: User[];
  supervisors: User[];
  calendar: OfficeCalendar;
}

interface NewSummary extends Pick<
  OverdueSummary,
  'id' | 'scope' | 'complaintIds'
> {
  recipient: User;
}

/** `oldestGroup` is the department's longest overdue, so the calendar covers the others. */
async function loadDepartmentDetails(
  context: ServerContext,
  oldestGroup: OverdueGroup,
): Promise<DepartmentDetails> {
  const { departmentId, dueLocalDate } = oldestGroup;
  const [officers, calendar] = await Promise.all([
    listActiveOfficers(context, departmentId),
    loadOfficeCalendar(context, departmentId, new Date(dueLocalDate)),
  ]);
  const supervisors = await selectSupervisors(context, officers);
  return { officers, supervisors, calendar };
}

function exceedsUnsupervisedDelay(
  { dueLocalDate, isUrgent }: OverdueGroup,
  { workingDays, closedPeriods }: OfficeCalendar,
  today: string,
): boolean {
  const lastUnsupervisedDate = computeDueLocalDate(
    dueLocalDate,
    MAX_UNSUPERVISED_DELAY_WORKING_DAYS,
    workingDays,
    isUrgent ? [] : closedPeriods,
  );
  return today > lastUnsupervisedDate;
}

async function buildSummaries(
  context: ServerContext,
  groups: OverdueGroup[],
  today: string,
): Promise<NewSummary[]> {
  const departmentsById = new Map<string, DepartmentDetails>();
  const summariesById = new Map<string, NewSummary>();

  function addToSummary(
    recipient: User,
    scope: NewSummary['scope'],
    complaintId: string,
  ): void {
    const id = deriveDocumentId('overdue', today, scope, recipient.id);
    const summary = summariesById.get(id) ?? {
      id,
      recipient,
      scope,
      complaintIds: [],
    };
    summary.complaintIds.push(complaintId);
    summariesById.set(id, summary);
  }

  for (const group of groups) {
    const department =
      departmentsById.get(group.departmentId) ??
      (await loadDepartmentDetails(context, group));
    departmentsById.set(group.departmentId, department);
    const { officers, supervisors, calendar } = department;
    // A suspended assignee cannot act, so their complaint counts as unassigned.
    const assignee = officers.find(({ id }) => id === group.assigneeId);
    if (assignee) {
      addToSummary(assignee, 'assigned', group.id);
    }
    if (!assignee || exceedsUnsupervisedDelay(group, calendar, today)) {
      supervisors.forEach(user => addToSummary(user, 'supervised', group.id));
    }
  }
  return [...summariesById.values()];
}

async function commitSummary(
  context: ServerContext,
  { recipient, ...content }: NewSummary,
): Promise<void> {
  const { firestore, now } = context;
  const summary: OverdueSummary = {
    ...content,
    userId: recipient.id,
    createdAt: now,
    expiresAt: new Date(now.getTime() + NOTIFICATION_LIFETIME_MS),
  };
  const batch = firestore.batch();
  batch.create(firestore.doc(`overdueSummaries/${summary.id}`), summary);
  addNotification(context, batch, recipient, {
    kind: `${summary.scope}_complaints_overdue`,
    targetId: summary.id,
    parameters: { overdueCount: summary.complaintIds.length },
  });
  try {
    await batch.commit();
  } catch (error) {
    // An earlier run on the same local date has sent it.
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
  }
}

export async function sendOverdueSummaries(
  context: ServerContext,
): Promise<void> {
  const groups = await listOverdueGroups(context);
  if (groups.length === 0) {
    return;
  }
  const { timeZone } = await loadPublicSettings(context);
  const today = formatLocalDate(context.now, timeZone);
  await pMap(
    await buildSummaries(context, groups, today),
    summary => commitSummary(context, summary),
    { concurrency: MAX_CONCURRENT_COMMIT_COUNT, stopOnError: false },
  );
}
