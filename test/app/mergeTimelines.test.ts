import { mergeTimelines } from '../../src/components/list/mergeTimelines';

function buildList(timesMs, hasMore) {
  const items = timesMs.map(timeMs => ({ createdAt: new Date(timeMs) }));
  return { value: { items, hasMore }, error: null, loadNextPage: jest.fn() };
}

test.each([
  [false, false, [9, 7, 5, 3]],
  [true, false, [9, 7, 5]],
  [false, true, [9, 7, 5, 3]],
  [true, true, [9, 7, 5]],
])(
  'with hasMore=%s and hasMore=%s, the entries are %j',
  (hasMorePrimary, hasMoreSecondary, expected) => {
    const { value } = mergeTimelines(
      buildList([9, 5], hasMorePrimary),
      buildList([7, 3], hasMoreSecondary),
    );

    expect(value.items.map(({ createdAt }) => createdAt.getTime())).toEqual(
      expected,
    );
  },
);

test('the next page comes from the list whose loaded entries end first', () => {
  const primary = buildList([9, 1], true);
  const secondary = buildList([7, 3], true);

  mergeTimelines(primary, secondary).loadNextPage();

  expect(secondary.loadNextPage).toHaveBeenCalledTimes(1);
  expect(primary.loadNextPage).not.toHaveBeenCalled();
});
