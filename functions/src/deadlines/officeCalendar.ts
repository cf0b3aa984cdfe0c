import type { Query } from 'firebase-admin/firestore';
import { officeClosureSchema } from '../../../domain/appointments/officeClosure';
import type { ClosedPeriod } from '../../../domain/complaints/deadlineBasis';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type { PublicSettings } from '../../../domain/settings/settings';
import { buildClosuresQuery } from '../appointments/scheduleQueries';
import { parseDocuments } from '../database/documents';
import { readQuery } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';

const CLOSURE_HORIZON_DAY_COUNT = 730;

export interface OfficeCalendar extends Pick<
  PublicSettings,
  'timeZone' | 'workingDays'
> {
  /** The closures that apply to one department. */
  closedPeriods: ClosedPeriod[];
}

/** Starts a day before the UTC date of `since`, so that it need not wait for the settings' time zone. */
export function buildClosedPeriodsQuery(
  context: ServerContext,
  departmentId: string,
  since: Date,
): Query {
  const utcDate = formatLocalDate(since, 'UTC');
  return buildClosuresQuery(
    context,
    departmentId,
    addDaysToLocalDate(utcDate, -1),
    addDaysToLocalDate(utcDate, CLOSURE_HORIZON_DAY_COUNT),
  );
}

export async function loadClosedPeriods(
  context: ServerContext,
  departmentId: string,
  since: Date,
): Promise<ClosedPeriod[]> {
  const snapshot = await readQuery(
    context,
    buildClosedPeriodsQuery(context, departmentId, since),
  );
  return parseDocuments(officeClosureSchema, snapshot).map(
    ({ startDate, endDate }) => ({ startDate, endDate }),
  );
}

export async function loadOfficeCalendar(
  context: ServerContext,
  departmentId: string,
  since: Date,
): Promise<OfficeCalendar> {
  const [{ timeZone, workingDays }, closedPeriods] = await Promise.all([
    loadPublicSettings(context),
    loadClosedPeriods(context, departmentId, since),
  ]);
  return { timeZone, workingDays, closedPeriods };
}
