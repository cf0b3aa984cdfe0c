import { act, renderHook } from '@testing-library/react-native';
import { usePagedList } from '../../src/hooks/usePagedList';
import { createAppWrapper } from '../fixtures/createAppWrapper';

/** Each page has one of `ids`. */
function createCursor(ids, pageIndex = 0) {
  return {
    subscribe(onPage) {
      const nextCursor =
        pageIndex + 1 < ids.length ? createCursor(ids, pageIndex + 1) : null;
      queueMicrotask(() =>
        onPage({ items: [{ id: ids[pageIndex] }], nextCursor }),
      );
      return () => {};
    },
  };
}

/** `renderedCounts` receives the item count of each later render. */
async function renderThreePages(ids = ['a', 'b', 'c', 'd']) {
  const { stores, wrapper } = createAppWrapper();
  const renderedCounts = new Set();
  const hook = renderHook(
    ({ cacheKey }) => {
      const list = usePagedList({ cacheKey, firstCursor: createCursor(ids) });
      renderedCounts.add(list.value?.items.length);
      return list;
    },
    { wrapper, initialProps: { cacheKey: 'first' } },
  );
  await act(async () => {});
  await act(async () => hook.result.current.loadNextPage());
  await act(async () => hook.result.current.loadNextPage());
  renderedCounts.clear();

  async function reconnectDevice() {
    await act(async () => stores.networkStore.setState({ isOnline: false }));
    await act(async () => stores.networkStore.setState({ isOnline: true }));
  }

  return { ...hook, renderedCounts, reconnectDevice };
}

test('a reconnection keeps the loaded pages in every render', async () => {
  const { renderedCounts, reconnectDevice } = await renderThreePages();

  await reconnectDevice();

  expect([...renderedCounts]).toEqual([3]);
});

test('a reconnection shows a list that now has fewer pages', async () => {
  const ids = ['a', 'b', 'c'];
  const { result, reconnectDevice } = await renderThreePages(ids);
  ids.pop();

  await reconnectDevice();

  expect(result.current.value.items).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('a refresh loads only the first page', async () => {
  const { result } = await renderThreePages();

  await act(async () => result.current.refresh());

  expect(result.current.value.items).toEqual([{ id: 'a' }]);
});

test('another cacheKey loads only the first page', async () => {
  const { result, rerender } = await renderThreePages();

  await act(async () => rerender({ cacheKey: 'second' }));

  expect(result.current.value.items).toEqual([{ id: 'a' }]);
});
