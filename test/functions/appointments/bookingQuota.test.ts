import { addHours } from 'date-fns';
import { BOOKING_QUOTA } from '../../../domain/quotas';
import { cancelAppointment } from '../../../functions/src/appointments/cancelAppointment';
import { rescheduleAppointment } from '../../../functions/src/appointments/rescheduleAppointment';
import {
  BOOKING_TIME,
  buildSlotId,
  readBookedCount,
  seedAppointment,
  seedSchedule,
} from '../../fixtures/appointments';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const RETRY_TIME = addHours(BOOKING_TIME, 24);
const QUOTA_REFUSAL = buildRefusal('booking-quota-exceeded', {
  retryAt: RETRY_TIME.toISOString(),
});

describe('after a booking and a reschedule have used the last 2 of 20 units', () => {
  let context;
  let appointmentId;

  function rescheduleTo(localTime) {
    return rescheduleAppointment(context, {
      appointmentId,
      slotId: buildSlotId({ localTime }),
    });
  }

  beforeEach(async () => {
    context = server.createContext('citizen-a', { now: BOOKING_TIME });
    await seedSchedule(server);
    await seedQuotaUsage(context, BOOKING_QUOTA, 18);
    ({ appointmentId } = await seedAppointment(server, { requestId: 'first' }));
    await rescheduleTo('10:00');
  });

  test('refuses a reschedule', async () => {
    await expect(rescheduleTo('11:00')).rejects.toMatchObject(QUOTA_REFUSAL);
  });

  test('refuses a booking', async () => {
    await cancelAppointment(context, { appointmentId });

    await expect(seedAppointment(server)).rejects.toMatchObject(QUOTA_REFUSAL);
  });

  test('a cancellation releases the slot', async () => {
    await cancelAppointment(context, { appointmentId });

    expect(await readBookedCount(server, { localTime: '10:00' })).toBe(0);
  });

  test.each([
    ['booking', () => seedAppointment(server, { requestId: 'first' })],
    ['reschedule', () => rescheduleTo('10:00')],
  ])('accepts a replay of the %s', async (_, replayRequest) => {
    expect(await replayRequest()).toMatchObject({ appointmentId });
  });

  test('accepts a booking 24 hours later', async () => {
    await cancelAppointment(context, { appointmentId });

    await seedAppointment(server, { now: RETRY_TIME });

    expect(await readBookedCount(server)).toBe(1);
  });
});
