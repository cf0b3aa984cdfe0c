import { subHours } from 'date-fns';
import { WriteBatch } from 'firebase-admin/firestore';
import { seedAppointments } from '../../../bench/data/appointments';
import { sendAppointmentReminders } from '../../../functions/src/appointments/sendAppointmentReminders';
import {
  BOOKING_TIME,
  buildOfficeClosure,
  buildSlotId,
  buildSlotTemplate,
  readAppointmentStatuses,
  readBookedCount,
  runCancellationTriggers,
  seedAppointment,
  seedSchedule,
  SLOT_START,
} from '../../fixtures/appointments';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const { commit } = WriteBatch.prototype;

beforeEach(() => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  return seedSchedule(server);
});
afterEach(() => jest.restoreAllMocks());

function confirmClosure() {
  return server.callFunction('admin', 'saveOfficeClosure', {
    ...buildOfficeClosure(),
    closureId: 'storm',
    isConfirmed: true,
  });
}

function deleteClosure() {
  return server.callFunction('admin', 'deleteOfficeClosure', {
    closureId: 'storm',
  });
}

function runReminderJob() {
  return sendAppointmentReminders(
    server.createContext(null, { now: subHours(SLOT_START, 12) }),
  );
}

async function seedBookings(bookingCount) {
  await server.seedCitizens(bookingCount);
  await seedAppointments(server.createContext(), bookingCount, {
    start: SLOT_START,
  });
  await server.firestore
    .doc(`slots/${buildSlotId()}`)
    .set({ booked: bookingCount });
}

async function expectEachCancelledOnce(bookingCount) {
  const [cancellation] = await server.readCollection('bulkCancellations');
  const messages = await server.readCollection('queuedSms');

  expect(cancellation).toMatchObject({
    cancelledCount: bookingCount,
    isComplete: true,
  });
  expect(await readAppointmentStatuses(server)).toEqual(
    Array(bookingCount).fill('cancelled'),
  );
  expect(messages.map(({ causeId }) => causeId)).toEqual(
    Array(bookingCount).fill(cancellation.id),
  );
  expect(await server.readCollection('notifications')).toHaveLength(
    bookingCount,
  );
  expect(await readBookedCount(server)).toBe(0);
}

async function interruptTrigger(committedPageCount) {
  const commitSpy = jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementation(function () {
      return commitSpy.mock.calls.length > committedPageCount
        ? Promise.reject(new Error('instance stopped'))
        : commit.call(this);
    });
  await expect(runCancellationTriggers(server)).rejects.toThrow(
    'instance stopped',
  );
  commitSpy.mockRestore();
}

test('a retry cancels the rest of 1,000 bookings after an interruption at 600', async () => {
  await seedBookings(1000);
  await confirmClosure();
  await interruptTrigger(6);

  await runCancellationTriggers(server);

  await expectEachCancelledOnce(1000);
});

test('records the progress with each page', async () => {
  await seedBookings(101);
  await confirmClosure();

  await interruptTrigger(1);

  expect(await server.readCollection('bulkCancellations')).toMatchObject([
    { expectedCount: 101, cancelledCount: 100, isComplete: false },
  ]);
});

test('two concurrent deliveries of the trigger cancel each booking once', async () => {
  await seedBookings(101);
  await confirmClosure();

  await Promise.all([
    runCancellationTriggers(server),
    runCancellationTriggers(server),
  ]);

  await expectEachCancelledOnce(101);
});

test('keeps a booking that its owner moves to an open day while the trigger runs', async () => {
  const { appointmentId } = await seedAppointment(server);
  await confirmClosure();
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(async function () {
      await server.callFunction('citizen-a', 'rescheduleAppointment', {
        appointmentId,
        slotId: buildSlotId({ localDate: '2027-03-11' }),
      });
      return commit.call(this);
    });

  await runCancellationTriggers(server);

  expect(await readAppointmentStatuses(server)).toEqual(['booked']);
});

test('keeps the bookings of a closure that is deleted before the trigger runs', async () => {
  await seedAppointment(server);
  await confirmClosure();
  await deleteClosure();

  await runCancellationTriggers(server);

  expect(await readAppointmentStatuses(server)).toEqual(['booked']);
});

test('cancels the other bookings and fails, naming a malformed one', async () => {
  await seedAppointment(server);
  const { appointmentId } = await seedAppointment(server, {
    owner: 'citizen-b',
    localTime: '08:00',
  });
  await confirmClosure();
  await server.firestore
    .doc(`appointments/${appointmentId}`)
    .update({ code: null });

  await expect(runCancellationTriggers(server)).rejects.toThrow(
    `path=appointments/${appointmentId}`,
  );

  expect(await readBookedCount(server)).toBe(0);
});

test('leaves no record of a change that affects no booking', async () => {
  await confirmClosure();

  await runCancellationTriggers(server);

  expect(await server.readCollection('bulkCancellations')).toEqual([]);
});

describe('before the trigger runs', () => {
  beforeEach(() => seedAppointment(server));

  test('a booking on a closed day gets no reminder', async () => {
    await confirmClosure();

    await runReminderJob();

    expect(await server.readCollection('notifications')).toEqual([]);
  });

  test('only a booking inside the new opening hours gets a reminder', async () => {
    await seedAppointment(server, { owner: 'citizen-b', localTime: '10:00' });
    await server.callFunction('admin', 'saveSlotTemplate', {
      ...buildSlotTemplate({ startTime: '10:00' }),
      templateId: 'regular',
      isConfirmed: true,
    });

    await runReminderJob();

    expect(await server.readCollection('notifications')).toMatchObject([
      { userId: 'citizen-b' },
    ]);
  });

  test('a withheld reminder is written after the closure is deleted', async () => {
    await confirmClosure();
    await runReminderJob();
    await deleteClosure();

    await runReminderJob();

    expect(await server.readCollection('notifications')).toMatchObject([
      { kind: 'appointment_reminder' },
    ]);
  });
});
