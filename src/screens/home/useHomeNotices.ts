import { useEffect, useEffectEvent } from 'react';
import type { Announcement } from '../../../domain/announcements/announcement';
import {
  isNoticePinned,
  sortNotices,
} from '../../../domain/announcements/serviceNotice';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { useOptionalUser } from '../../hooks/useSession';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createFollowedNoticesSource,
  createHomeNoticesSource,
  HOME_NOTICE_COUNT,
} from '../../services/serviceNoticeService';
import type { ValueSource } from '../../services/sources/valueSource';

/** Subscribes again when a notice ends, because it would otherwise still count towards the query's limit. */
function usePinnedNotices(
  source: ValueSource<Announcement[]> | null,
): Announcement[] {
  const now = useLiveServerTime();
  const { value: notices = [], refresh } = useRemoteValue(source);
  const endedNoticeId = notices.find(
    notice => !isNoticePinned(notice, now),
  )?.id;
  const resubscribe = useEffectEvent(refresh);
  useEffect(() => {
    if (endedNoticeId) {
      resubscribe();
    }
  }, [endedNoticeId]);
  return notices.filter(notice => isNoticePinned(notice, now));
}

/** At most `HOME_NOTICE_COUNT` active or upcoming notices. Those for a followed district come first. */
export function useHomeNotices(): Announcement[] {
  const { firebase } = useDependencies();
  const districtIds = useOptionalUser()?.followedDistrictIds ?? [];
  const firstNotices = usePinnedNotices(createHomeNoticesSource(firebase));
  const isTruncated = firstNotices.length === HOME_NOTICE_COUNT;
  const followedNotices = usePinnedNotices(
    isTruncated && districtIds.length > 0
      ? createFollowedNoticesSource(firebase, districtIds)
      : null,
  );
  const noticesById = new Map(
    [...followedNotices, ...firstNotices].map(notice => [notice.id, notice]),
  );
  return sortNotices([...noticesById.values()], districtIds).slice(
    0,
    HOME_NOTICE_COUNT,
  );
}
