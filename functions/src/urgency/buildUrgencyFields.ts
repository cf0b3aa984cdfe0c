import type { Complaint } from '../../../domain/complaints/complaint';
import { getOriginalDueAt } from '../../../domain/complaints/dueDate';
import { computeHourlyDueDate } from '../deadlines/computeDeadline';
import { loadResolutionTarget } from '../deadlines/loadResolutionTarget';
import { loadOfficeCalendar } from '../deadlines/officeCalendar';
import { recountDeadline } from '../deadlines/recountDeadline';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';

/** The category's hours from now, or else the same working days without the coming closures. Never later than before. */
async function buildUrgentDeadline(
  context: ServerContext,
  complaint: Complaint,
): Promise<Partial<Complaint>> {
  const { now } = context;
  const [{ targetHours }, settings] = await Promise.all([
    loadResolutionTarget(context, complaint),
    loadPublicSettings(context),
  ]);
  const deadline = {
    ...recountDeadline(complaint, { ...settings, closedPeriods: [] }, now),
    ...(targetHours !== null &&
      computeHourlyDueDate(now, targetHours, settings.timeZone)),
  };
  return deadline.dueAt < complaint.dueAt ? deadline : {};
}

/** The working days, skipping closures. Never earlier than before. */
async function buildStandardDeadline(
  context: ServerContext,
  complaint: Complaint,
): Promise<Partial<Complaint>> {
  const { departmentId, createdAt } = complaint;
  const calendar = await loadOfficeCalendar(context, departmentId, createdAt);
  const deadline = recountDeadline(complaint, calendar, context.now);
  return deadline.dueAt > complaint.dueAt ? deadline : {};
}

/** The fields for `changeComplaint` that set or clear urgency. That call raises the alerts. */
export async function buildUrgencyFields(
  context: ServerContext,
  complaint: Complaint,
  isUrgent: boolean,
): Promise<Partial<Complaint>> {
  if (complaint.isUrgent === isUrgent) {
    return {};
  }
  const buildDeadline = isUrgent ? buildUrgentDeadline : buildStandardDeadline;
  return {
    ...(await buildDeadline(context, complaint)),
    isUrgent,
    originalDueAt: getOriginalDueAt(complaint),
  };
}
