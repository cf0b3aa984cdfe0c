import type { Announcement } from '../../../domain/announcements/announcement';
import { isNoticePinned } from '../../../domain/announcements/serviceNotice';
import { usePagedList, type PagedListState } from '../../hooks/usePagedList';
import { useLiveServerTime } from '../../hooks/useServerTime';
import type { ListSource } from '../../services/sources/listSource';

/** Omits the notices that have ended since `source` was queried or cached. */
export function usePinnedNoticeList(
  source: ListSource<Announcement>,
): PagedListState<Announcement> {
  const now = useLiveServerTime();
  const list = usePagedList(source);
  return {
    ...list,
    value: list.value && {
      ...list.value,
      items: list.value.items.filter(notice => isNoticePinned(notice, now)),
    },
  };
}
