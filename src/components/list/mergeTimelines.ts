import type { PagedListState } from '../../hooks/usePagedList';
import type { TimelineEntry } from '../Timeline';

type TimelineList = PagedListState<TimelineEntry>;

export function mapPagedList<Item>(
  list: PagedListState<Item>,
  getEntry: (item: Item) => TimelineEntry,
): TimelineList {
  const { value } = list;
  return {
    ...list,
    value: value && { ...value, items: value.items.map(getEntry) },
  };
}

/** The time before which `list` has entries that are not loaded. */
function getCutoffMs({ value }: TimelineList): number {
  const oldestEntry = value?.hasMore && value.items[value.items.length - 1];
  return oldestEntry ? oldestEntry.createdAt.getTime() : -Infinity;
}

/**
 * Interleaves two lists that are newest first. It omits what is older than either list's
 * next page, so that the result has no gap. `secondary` counts as empty until it loads.
 */
export function mergeTimelines(
  primary: TimelineList,
  secondary: TimelineList,
): TimelineList {
  const limitingList =
    getCutoffMs(secondary) > getCutoffMs(primary) ? secondary : primary;
  const cutoffMs = getCutoffMs(limitingList);
  return {
    value: primary.value && {
      items: [...primary.value.items, ...(secondary.value?.items ?? [])]
        .filter(({ createdAt }) => createdAt.getTime() >= cutoffMs)
        .sort(
          (first, second) =>
            second.createdAt.getTime() - first.createdAt.getTime(),
        ),
      hasMore: limitingList.value?.hasMore ?? false,
    },
    error: primary.error ?? (secondary.value ? secondary.error : null),
    hasResponse: primary.hasResponse && secondary.hasResponse,
    isRefreshing: primary.isRefreshing || secondary.isRefreshing,
    refresh() {
      primary.refresh();
      secondary.refresh();
    },
    loadNextPage: limitingList.loadNextPage,
  };
}
