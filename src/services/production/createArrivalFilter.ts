import type { InboxNotification } from '../../../domain/notifications/notification';

/** `page` has the newest notification first, and the result has it last. */
type ArrivalFilter = (
  page: InboxNotification[],
  isFullPage: boolean,
) => InboxNotification[];

/** Selects the notifications that have arrived since the previous page. The first page has none. */
export function createArrivalFilter(): ArrivalFilter {
  const knownIds = new Set<string>();
  // A deletion or a read mark moves an older notification into the limited result, so an unknown id is not always new.
  let cutoffTime: Date | null = null;

  return (page, isFullPage) => {
    const arrivals = page.filter(
      ({ id, createdAt }) =>
        cutoffTime && createdAt > cutoffTime && !knownIds.has(id),
    );
    page.forEach(({ id }) => knownIds.add(id));
    const oldestTime = page.at(-1)?.createdAt;
    cutoffTime ??= new Date(0);
    if (isFullPage && oldestTime && oldestTime > cutoffTime) {
      cutoffTime = oldestTime;
    }
    return arrivals.reverse();
  };
}
