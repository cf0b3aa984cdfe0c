import type { CalendarDay } from '../../../domain/appointments/contracts';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import { formatHijriDate } from './formatHijriDate';

export async function getOfficeToday(
  context: ServerContext,
): Promise<CalendarDay> {
  const { timeZone } = await loadPublicSettings(context);
  const localDate = formatLocalDate(context.now, timeZone);
  return { localDate, hijriDate: formatHijriDate(localDate) };
}
