import * as z from 'zod';
import { localTimeSchema } from '../appointments/timeOfDay';
import { localDateSchema } from '../localDate';

/** Dates and times in the governorate's time zone. */
export const noticePeriodSchema = z.object({
  startDate: localDateSchema,
  startTime: localTimeSchema,
  endDate: localDateSchema,
  endTime: localTimeSchema,
});

export type NoticePeriod = z.infer<typeof noticePeriodSchema>;

export type NoticePhase = 'upcoming' | 'active' | 'ended';

export interface NoticeInterval {
  startsAt: Date | null;
  endsAt: Date | null;
}

export function isPeriodOrdered({
  startDate,
  startTime,
  endDate,
  endTime,
}: NoticePeriod): boolean {
  return `${startDate}T${startTime}` < `${endDate}T${endTime}`;
}

/** Returns null for an announcement without a period. */
export function getNoticePhase(
  { startsAt, endsAt }: NoticeInterval,
  now: Date,
): NoticePhase | null {
  if (startsAt === null || endsAt === null) {
    return null;
  }
  if (now >= endsAt) {
    return 'ended';
  }
  return now < startsAt ? 'upcoming' : 'active';
}

export function isNoticePinned({ endsAt }: NoticeInterval, now: Date): boolean {
  return endsAt !== null && now < endsAt;
}

/** A notice without districts applies to the whole governorate. */
export function isNoticeForDistricts(
  notice: { districtIds: string[] },
  districtIds: string[],
): boolean {
  return (
    notice.districtIds.length === 0 ||
    notice.districtIds.some(districtId => districtIds.includes(districtId))
  );
}

export function compareNoticeEnds(
  first: NoticeInterval,
  second: NoticeInterval,
): number {
  return Number(first.endsAt) - Number(second.endsAt);
}

/** Orders by start, so that active notices precede upcoming ones. Those for `preferredDistrictIds` come first. */
export function sortNotices<
  Notice extends NoticeInterval & { districtIds: string[] },
>(notices: Notice[], preferredDistrictIds: string[] = []): Notice[] {
  const getRank = (notice: Notice): number =>
    preferredDistrictIds.length > 0 &&
    isNoticeForDistricts(notice, preferredDistrictIds)
      ? 0
      : 1;
  return [...notices].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Number(first.startsAt) - Number(second.startsAt),
  );
}
