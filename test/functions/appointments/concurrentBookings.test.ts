import { randomUUID } from 'node:crypto';
import {
  BOOKING_TIME,
  seedSchedule,
  seedService,
} from '../../fixtures/appointments';
import { setUpHandlerProcesses } from '../../fixtures/handlerProcesses';
import { countOutcomes, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const processes = setUpHandlerProcesses(server);
let slotIds;

function callFunction(uid, name, data) {
  return processes.callFunction(uid, name, data, { now: BOOKING_TIME });
}

function bookSlot(uid, slotId, requestId = randomUUID()) {
  return callFunction(uid, 'bookAppointment', { requestId, slotId });
}

/** Resolves to one function for each user, which books the given slot. */
async function prepareBookings(userCount) {
  const citizens = await server.seedCitizens(userCount);
  return citizens.map(({ id }) => {
    const requestId = randomUUID();
    return slotId => bookSlot(id, slotId, requestId);
  });
}

/** The same for users who each hold one of the last slots, and move to the given one. */
async function prepareReschedules(userCount) {
  const citizens = await server.seedCitizens(userCount);
  return Promise.all(
    citizens.map(async ({ id }, index) => {
      const { appointmentId } = await bookSlot(id, slotIds.at(-1 - index));
      return slotId =>
        callFunction(id, 'rescheduleAppointment', { appointmentId, slotId });
    }),
  );
}

/** `expectedSlotIds` repeats a slot for each of its bookings. Also checks every slot's two counts. */
async function expectBookedSlotIds(expectedSlotIds) {
  const [appointments, slots, weeks] = await Promise.all(
    ['appointments', 'slots', 'bookingCounts'].map(server.readCollection),
  );
  const expandCounts = entries =>
    entries.flatMap(([slotId, count]) => Array(count).fill(slotId)).sort();
  const bookedSlotIds = appointments.map(({ slotId }) => slotId).sort();

  expect(
    bookedSlotIds.filter(slotId => expectedSlotIds.includes(slotId)),
  ).toEqual(expectedSlotIds);
  expect(expandCounts(slots.map(({ id, booked }) => [id, booked]))).toEqual(
    bookedSlotIds,
  );
  expect(
    expandCounts(weeks.flatMap(week => Object.entries(week.bookedBySlotId))),
  ).toEqual(bookedSlotIds);
}

beforeEach(async () => {
  await seedSchedule(server);
  const { slots } = await callFunction(null, 'listAvailableSlots', {
    serviceId: 'roads-permit',
  });
  slotIds = slots.map(({ slotId }) => slotId);
});

describe.each([
  ['bookings', prepareBookings],
  ['reschedules', prepareReschedules],
])('concurrent %s', (_, prepareRequests) => {
  test.each([12, 60])(
    'give %i users a different slot each',
    async userCount => {
      const requests = await prepareRequests(userCount);

      const outcomes = await countOutcomes(
        requests.map((requestSlot, index) => requestSlot(slotIds[index])),
      );

      expect(outcomes).toEqual({ fulfilled: userCount });
      await expectBookedSlotIds(slotIds.slice(0, userCount));
    },
  );

  test.each([
    [1, { fulfilled: 1, 'slot-full': 59 }],
    [5, { fulfilled: 5, 'slot-full': 55 }],
    [60, { fulfilled: 60 }],
  ])(
    'by 60 users fill one slot of capacity %i exactly',
    async (capacityPerSlot, expectedOutcomes) => {
      await seedService(server, { capacityPerSlot });
      const requests = await prepareRequests(60);

      const outcomes = await countOutcomes(
        requests.map(requestSlot => requestSlot(slotIds[0])),
      );

      expect(outcomes).toEqual(expectedOutcomes);
      await expectBookedSlotIds(Array(capacityPerSlot).fill(slotIds[0]));
    },
  );

  test('that repeat one request all succeed and take the slot once', async () => {
    const [requestSlot] = await prepareRequests(1);

    const outcomes = await countOutcomes(
      Array.from({ length: 6 }, () => requestSlot(slotIds[0])),
    );

    expect(outcomes).toEqual({ fulfilled: 6 });
    await expectBookedSlotIds([slotIds[0]]);
  });
});

test("accepts one of a user's concurrent bookings for a service", async () => {
  const outcomes = await countOutcomes(
    slotIds.slice(0, 12).map(slotId => bookSlot('citizen-a', slotId)),
  );

  expect(outcomes).toEqual({ fulfilled: 1, 'already-booked': 11 });
});
