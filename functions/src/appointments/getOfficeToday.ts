import type { OfficeToday } from '../../../domain/appointments/officeToday';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';
import { formatHijriDate } from './formatHijriDate';

export async function getOfficeToday(
  context: ServerContext,
): Promise<OfficeToday> {
  const { timeZone } = await loadPublicSettings(context);
  const localDate = formatLocalDate(context.now, timeZone);
  const nextDate = addDaysToLocalDate(localDate, 1);
  return {
    localDate,
    hijriDate: formatHijriDate(localDate),
    nextDayStart: getLocalDayStart(nextDate, timeZone).toISOString(),
  };
}
