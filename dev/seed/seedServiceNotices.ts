import { addDays } from 'date-fns/addDays';
import type { NoticePeriod } from '../../domain/announcements/serviceNotice';
import { DAY_MS } from '../../domain/dateTime';
import { setFollowedDistricts } from '../../functions/src/announcements/districtFollowers';
import { publishAnnouncement } from '../../functions/src/announcements/publishAnnouncement';
import type { ServerContext } from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { DEMO_SETTINGS } from './governorate';
import { createOfficeContext } from './officeHours';
import { getTestUser } from './seedGovernorate';

/** From 09:00 to 15:00, on the days that are the given offsets from today. */
export function buildNoticePeriod(
  startDayOffset: number,
  endDayOffset: number,
): NoticePeriod {
  const [startDate, endDate] = [startDayOffset, endDayOffset].map(offset =>
    formatLocalDate(addDays(new Date(), offset), DEMO_SETTINGS.timeZone),
  );
  return { startDate, startTime: '09:00', endDate, endTime: '15:00' };
}

/** citizen-a follows the district of an active notice. Home still offers citizen-b to follow one. */
export async function seedServiceNotices(
  context: ServerContext,
): Promise<void> {
  await setFollowedDistricts(
    { ...context, caller: getTestUser('citizen-a') },
    { districtIds: ['bawshar'] },
  );
  await publishAnnouncement(
    createOfficeContext(context, getTestUser('officer-water'), 2 * DAY_MS),
    {
      requestId: 'active-notice',
      type: 'service',
      districtIds: ['bawshar', 'muttrah'],
      period: buildNoticePeriod(-1, 2),
      attachments: [],
      titleAr: 'ضعف ضغط المياه بسبب صيانة خزان الغبرة',
      bodyAr:
        'يضعف ضغط المياه وقد تنقطع عن الطوابق العليا أثناء صيانة خزان الغبرة. لا حاجة إلى تقديم شكوى.\n\nلطلب صهريج: 2400 1234',
      titleEn: 'Low water pressure during Al Ghubrah reservoir works',
      bodyEn:
        'Pressure is low, and upper floors may have no water, while we maintain Al Ghubrah reservoir. You do not need to report it.\n\nTo order a tanker, call 2400 1234.',
    },
  );
}
