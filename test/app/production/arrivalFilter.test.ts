import { createArrivalFilter } from '../../../src/services/production/createArrivalFilter';

function buildPage(...timesMs) {
  return timesMs.map(timeMs => ({
    id: `notification-${timeMs}`,
    createdAt: new Date(timeMs),
  }));
}

test('selects the new notifications, oldest first', () => {
  const selectArrivals = createArrivalFilter();
  selectArrivals(buildPage(1), false);

  expect(selectArrivals(buildPage(3, 2, 1), true)).toEqual(buildPage(2, 3));
});

test("omits a backlog's older notification that a read mark moves into the page", () => {
  const selectArrivals = createArrivalFilter();
  selectArrivals([], false);
  selectArrivals(buildPage(3, 2), true);

  expect(selectArrivals(buildPage(2, 1), true)).toEqual([]);
});
