import type { Announcement } from '../../../domain/announcements/announcement';
import type {
  NoticeInterval,
  NoticePeriod,
} from '../../../domain/announcements/serviceNotice';
import { requireNewDistrictsExist } from '../districts/requireNewDistrictsExist';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { getLocalInstant } from '../settings/localTime';

type NoticeScope = Pick<Announcement, 'districtIds' | 'period'>;

interface NoticeInput extends Pick<Announcement, 'type'> {
  districtIds?: string[] | null;
  period?: NoticePeriod | null;
}

const EMPTY_SCOPE: NoticeScope = { districtIds: [], period: null };

/** An absent input field keeps its `storedScope` value, because version 0.1.0 sends neither. */
export async function resolveNoticeScope(
  context: ServerContext,
  input: NoticeInput,
  storedScope: NoticeScope = EMPTY_SCOPE,
): Promise<NoticeScope> {
  if (input.type !== 'service') {
    return EMPTY_SCOPE;
  }
  const districtIds = input.districtIds ?? storedScope.districtIds;
  await requireNewDistrictsExist(context, districtIds, storedScope.districtIds);
  const { period = storedScope.period } = input;
  return { districtIds, period };
}

export async function computeNoticeInterval(
  context: ServerContext,
  period: NoticePeriod | null,
): Promise<NoticeInterval> {
  if (period === null) {
    return { startsAt: null, endsAt: null };
  }
  const { timeZone } = await loadPublicSettings(context);
  return {
    startsAt: getLocalInstant(period.startDate, period.startTime, timeZone),
    endsAt: getLocalInstant(period.endDate, period.endTime, timeZone),
  };
}
