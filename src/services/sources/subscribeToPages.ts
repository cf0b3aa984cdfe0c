import type { Unsubscribe } from '../../platform/device';
import type { ParseErrorHandler } from '../parseError';
import {
  isSameCursor,
  type ListItem,
  type ListPage,
  type PageCursor,
} from './listSource';

/** A client-side filter can empty a page. This many are read before the user has to ask for more. */
const MAX_AUTOMATIC_PAGE_COUNT = 15;

export interface ListContent<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface PagesSubscription {
  loadNextPage(): void;
  /** The `minPageCount` with which a later subscription restores these pages. */
  getPageCount(): number;
  unsubscribe: Unsubscribe;
}

interface PageListener<Item> {
  cursor: PageCursor<Item>;
  /** Null until the first response. */
  page: ListPage<Item> | null;
  unsubscribe: Unsubscribe;
}

/**
 * Listens to consecutive pages. When the end of a page moves, the next page is
 * opened again from the new cursor, so that no item falls between two pages.
 * It emits only when `minPageCount` pages, or all of a shorter list, have loaded.
 */
export function subscribeToPages<Item extends ListItem>(
  firstCursor: PageCursor<Item>,
  onContent: (content: ListContent<Item>) => void,
  onError: (error: unknown) => void,
  onParseError: ParseErrorHandler,
  minPageCount = 1,
): PagesSubscription {
  const listeners: PageListener<Item>[] = [];
  let pageCount = minPageCount;

  function closePagesFrom(pageIndex: number): void {
    listeners.splice(pageIndex).forEach(listener => listener.unsubscribe());
  }

  function emitContent(): void {
    const items = listeners.flatMap(listener => listener.page?.items ?? []);
    // An item that moves is in two pages until the later page has reloaded.
    const uniqueItems = [
      ...new Map(items.map(item => [item.id, item])).values(),
    ];
    const lastPage = listeners[listeners.length - 1].page;
    onContent({
      items: uniqueItems,
      hasMore: lastPage === null || lastPage.nextCursor !== null,
    });
  }

  function needsNextPage(lastPage: ListPage<Item>): boolean {
    return (
      listeners.length < minPageCount ||
      (lastPage.items.length === 0 &&
        listeners.length % MAX_AUTOMATIC_PAGE_COUNT !== 0)
    );
  }

  function handlePage(pageIndex: number, page: ListPage<Item>): void {
    listeners[pageIndex].page = page;
    const nextListener = listeners[pageIndex + 1];
    if (!page.nextCursor) {
      closePagesFrom(pageIndex + 1);
    } else if (
      nextListener &&
      !isSameCursor(nextListener.cursor, page.nextCursor)
    ) {
      openPage(pageIndex + 1, page.nextCursor);
    } else if (!nextListener && needsNextPage(page)) {
      openPage(pageIndex + 1, page.nextCursor);
    }
    if (listeners.slice(0, minPageCount).every(listener => listener.page)) {
      emitContent();
    }
  }

  function openPage(pageIndex: number, cursor: PageCursor<Item>): void {
    const replacedListener: PageListener<Item> | undefined =
      listeners[pageIndex];
    replacedListener?.unsubscribe();
    pageCount = Math.max(pageCount, pageIndex + 1);
    listeners[pageIndex] = {
      cursor,
      page: replacedListener?.page ?? null,
      unsubscribe: cursor.subscribe(
        page => handlePage(pageIndex, page),
        onError,
        onParseError,
      ),
    };
  }

  openPage(0, firstCursor);
  return {
    loadNextPage() {
      const nextCursor = listeners[listeners.length - 1]?.page?.nextCursor;
      if (nextCursor) {
        openPage(listeners.length, nextCursor);
      }
    },
    getPageCount: () => pageCount,
    unsubscribe: () => closePagesFrom(0),
  };
}
