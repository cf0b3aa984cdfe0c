import { Query } from 'firebase-admin/firestore';
import { incrementBookedCount } from '../../../functions/src/appointments/bookingCounts';
import { getOfficeToday } from '../../../functions/src/appointments/getOfficeToday';
import { listAvailableSlots } from '../../../functions/src/appointments/listAvailableSlots';
import { parseSlotId } from '../../../functions/src/appointments/slotId';
import {
  BOOKING_TIME,
  listAvailableTimes,
  seedOfficeClosure,
  seedSchedule,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => seedSchedule(server));

function listSlots(now = BOOKING_TIME) {
  return listAvailableSlots(server.createContext(null, { now }), {
    serviceId: 'roads-permit',
  });
}

/** Firestore bills one read for a query with no result. */
async function countDocumentReads(runOperation) {
  const getAllSpy = jest.spyOn(server.firestore, 'getAll');
  const querySpy = jest.spyOn(Query.prototype, 'get');
  await runOperation();
  const results = await Promise.all(
    [getAllSpy, querySpy].flatMap(spy =>
      spy.mock.results.map(({ value }) => value),
    ),
  );
  jest.restoreAllMocks();
  return results.reduce(
    (readCount, result) =>
      readCount + Math.max(1, result.size ?? result.length),
    0,
  );
}

test('offers slots from after now until the end of the 30th day', async () => {
  const { slots } = await listSlots();

  expect([slots[0], slots.at(-1)]).toMatchObject([
    { localDate: '2027-03-08', localTime: '08:30' },
    { localDate: '2027-04-06', localTime: '11:30' },
  ]);
});

test('today has status=ended after its last slot has started', async () => {
  const { days } = await listSlots(new Date('2027-03-08T08:00:00Z'));

  expect(days[0].status).toBe('ended');
});

test('returns 30 days', async () => {
  expect((await listSlots()).days).toHaveLength(30);
});

test('gives each day its Umm al-Qura date in both languages', async () => {
  const { days } = await listSlots();

  expect(days[1]).toEqual({
    status: 'available',
    closureReason: null,
    localDate: '2027-03-09',
    hijriDate: { ar: '1 شوال 1448 هـ', en: '1 Shawwal 1448 AH' },
  });
});

test.each([
  ['2027-04-29', '2027-04-29T07:00:00.000Z'],
  ['2027-05-02', '2027-05-02T06:00:00.000Z'],
])('09:00 in Cairo on %s starts at %s', async (localDate, start) => {
  await server.firestore
    .doc('settings/public')
    .update({ timeZone: 'Africa/Cairo' });

  const { slots } = await listSlots(new Date('2027-04-20T00:00:00Z'));

  expect(slots).toContainEqual(
    expect.objectContaining({ localDate, localTime: '09:00', start }),
  );
});

test.each([
  [null, 0],
  ['roads', 0],
  ['water', 8],
])(
  'a closure with departmentId=%s leaves %i slots',
  async (departmentId, expectedCount) => {
    await seedOfficeClosure(server, { departmentId });

    expect(await listAvailableTimes(server)).toHaveLength(expectedCount);
  },
);

test.each(['services/roads-permit', 'departments/roads'])(
  'refuses when %s is inactive',
  async path => {
    await server.firestore.doc(path).update({ active: false });

    await expect(listSlots()).rejects.toMatchObject(
      buildRefusal('service-unavailable'),
    );
  },
);

test('reads 10 documents for a fully booked service', async () => {
  const { slots } = await listSlots();
  const snapshots = await server.firestore.getAll(
    ...slots.map(({ slotId }) => server.firestore.doc(`slots/${slotId}`)),
  );
  const batch = server.firestore.batch();
  slots.forEach(({ slotId, localDate }, index) =>
    incrementBookedCount(server.createContext(), batch, snapshots[index], {
      ...parseSlotId(slotId),
      id: slotId,
      localDate,
    }),
  );
  await batch.commit();

  expect(await countDocumentReads(listSlots)).toBe(10);
});

test("getOfficeToday returns the office's date when UTC is a day behind", async () => {
  const context = server.createContext(null, {
    now: new Date('2027-03-08T20:00:00Z'),
  });

  expect(await getOfficeToday(context)).toMatchObject({
    localDate: '2027-03-09',
    nextDayStart: '2027-03-09T20:00:00.000Z',
  });
});
