import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { bookAppointmentForCitizen } from '../../../functions/src/reception/bookAppointmentForCitizen';
import { updateBookingNames } from '../../../functions/src/reception/updateBookingNames';
import {
  BOOKING_TIME,
  buildSlotId,
  readBookedCount,
  seedAppointment,
  seedSchedule,
  SLOT_START,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const REASON = 'The engineer is away';

let appointmentId;

function callAt(now, uid, name, input) {
  server.dependencies.getCurrentTime = () => now;
  return server.callFunction(uid, name, { appointmentId, ...input });
}

function cancelBooking({
  uid = 'officer-roads',
  now = addMinutes(SLOT_START, -10),
  reason = REASON,
} = {}) {
  return callAt(now, uid, 'cancelAppointmentAsStaff', {
    slotId: buildSlotId(),
    reason,
  });
}

function readAppointment(id = appointmentId) {
  return server.readDocument(`appointments/${id}`);
}

beforeEach(async () => {
  await seedSchedule(server);
  ({ appointmentId } = await seedAppointment(server));
});

describe('markAttendance', () => {
  test.each([420, 1])(
    'refuses a no-show %i minutes early',
    async minuteCount => {
      const result = callAt(
        addMinutes(SLOT_START, -minuteCount),
        'officer-roads',
        'markAttendance',
        { status: 'no_show' },
      );

      await expect(result).rejects.toMatchObject(
        buildRefusal('no-show-too-early'),
      );
    },
  );

  test.each(['officer-roads', 'admin'])(
    '%s marks an early arrival attended',
    async uid => {
      await callAt(addMinutes(SLOT_START, -60), uid, 'markAttendance', {
        status: 'attended',
      });

      expect(await readAppointment()).toMatchObject({ status: 'attended' });
    },
  );
});

describe('cancelAppointmentAsStaff', () => {
  test.each(['officer-roads', 'admin'])(
    "%s cancels after the owner's deadline and releases the slot",
    async uid => {
      await cancelBooking({ uid });

      expect(await readAppointment()).toMatchObject({
        status: 'cancelled',
        cancellationReason: REASON,
      });
      expect(await readBookedCount(server)).toBe(0);
    },
  );

  test('records the reason in the audit log', async () => {
    await cancelBooking();

    expect(await server.readCollection('auditLog')).toMatchObject([
      { details: { reason: REASON } },
    ]);
  });

  test('notifies the owner of the reason once, also after a replay', async () => {
    await cancelBooking();

    await cancelBooking();

    expect(await server.readCollection('notifications')).toMatchObject([
      { userId: 'citizen-a', parameters: { reason: REASON } },
    ]);
    expect(await server.readCollection('queuedSms')).toMatchObject([
      { userId: 'citizen-a', text: expect.stringContaining(REASON) },
    ]);
  });

  test.each([
    [
      "another department's officer",
      { uid: 'officer-water' },
      'permission-denied',
    ],
    ['a blank reason', { reason: ' \u200F ' }, 'invalid-input'],
    [
      'an appointment that has ended',
      { now: addMinutes(SLOT_START, 30) },
      'appointment-not-active',
    ],
  ])('refuses %s', async (_, options, reason) => {
    await expect(cancelBooking(options)).rejects.toMatchObject(
      buildRefusal(reason),
    );
  });

  test('refuses an appointment that its owner has cancelled', async () => {
    await callAt(BOOKING_TIME, 'citizen-a', 'cancelAppointment');

    await expect(cancelBooking()).rejects.toMatchObject(
      buildRefusal('appointment-not-active'),
    );
  });

  test('refuses an appointment that its owner has rescheduled', async () => {
    await callAt(BOOKING_TIME, 'citizen-a', 'rescheduleAppointment', {
      slotId: buildSlotId({ localTime: '11:00' }),
    });

    await expect(cancelBooking()).rejects.toMatchObject(
      buildRefusal('appointment-rescheduled'),
    );
  });
});

describe('updateBookingNames', () => {
  async function changeProfile(uid, changes, now = BOOKING_TIME) {
    await server.firestore.doc(`users/${uid}`).update(changes);
    await updateBookingNames(server.createContext(null, { now }), uid);
  }

  test('renames a booking whose owner is late', async () => {
    await changeProfile(
      'citizen-a',
      { displayName: 'Salim' },
      addMinutes(SLOT_START, 90),
    );

    expect(await readAppointment()).toMatchObject({ displayName: 'Salim' });
  });

  test("keeps the name on an earlier day's booking", async () => {
    await changeProfile(
      'citizen-a',
      { displayName: 'Salim' },
      addDays(SLOT_START, 2),
    );

    expect(await readAppointment()).toMatchObject({
      displayName: getTestUser('citizen-a').displayName,
    });
  });

  test("does not copy a deleted account's name", async () => {
    await changeProfile('citizen-a', { displayName: 'Salim', deleted: true });

    expect(await readAppointment()).not.toMatchObject({ displayName: 'Salim' });
  });

  test('keeps a name that staff typed', async () => {
    const booking = await bookAppointmentForCitizen(
      server.createContext('officer-roads', { now: BOOKING_TIME }),
      {
        requestId: 'first',
        slotId: buildSlotId({ localTime: '10:00' }),
        phone: getTestUser('citizen-b').phone,
        displayName: 'Umm Ali',
      },
    );

    await changeProfile('citizen-b', { displayName: 'Maryam' });

    expect(await readAppointment(booking.appointmentId)).toMatchObject({
      displayName: 'Umm Ali',
    });
  });
});
