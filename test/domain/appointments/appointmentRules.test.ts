import {
  canCancelOrReschedule,
  getReminderNotificationId,
  isAppointmentActive,
} from '../../../domain/appointments/appointmentRules';
import { normaliseBookingCode } from '../../../domain/appointments/bookingCode';
import { isSlotFull } from '../../../domain/appointments/slot';

function parseTime(time) {
  return new Date(`2027-03-10T${time}Z`);
}

function buildInterval(startTime, endTime, booked = 1) {
  return { start: parseTime(startTime), end: parseTime(endTime), booked };
}

const SLOT = buildInterval('09:00', '09:30');

test.each([
  ['booked', '09:29:59', true],
  ['booked', '09:30:00', false],
  ['cancelled', '06:00:00', false],
  ['attended', '09:10:00', false],
])('a %s appointment at %s has isActive=%s', (status, time, expected) => {
  expect(isAppointmentActive({ ...SLOT, status }, parseTime(time))).toBe(
    expected,
  );
});

test.each([
  ['booked', '07:00:00.000', true],
  ['booked', '07:00:00.001', false],
  ['cancelled', '05:00:00.000', false],
])('a %s appointment at %s has canCancel=%s', (status, time, expected) => {
  expect(canCancelOrReschedule({ ...SLOT, status }, parseTime(time))).toBe(
    expected,
  );
});

test('the reminder id changes with the start', () => {
  expect(getReminderNotificationId({ id: 'a', start: SLOT.start })).not.toBe(
    getReminderNotificationId({ id: 'a', start: SLOT.end }),
  );
});

test.each([
  ['١٢٣٤٥٦', '123456'],
  ['\u200E123-456\n', '123456'],
  ['۱۲۳ 4', '1234'],
  ['012345', '012345'],
  ['1234567', null],
  ['Citizen 1', null],
  [' ', null],
])('normalises the typed code %j to %j', (text, expected) => {
  expect(normaliseBookingCode(text)).toBe(expected);
});

test.each([
  ['an adjacent booking', [['08:30', '09:00', 2]], false],
  [
    'consecutive bookings',
    [
      ['08:50', '09:10'],
      ['09:10', '09:30'],
    ],
    false,
  ],
  [
    'simultaneous bookings',
    [
      ['08:50', '09:20'],
      ['09:10', '09:40'],
    ],
    true,
  ],
])('a slot of capacity 2 with %s', (_, intervals, isFullExpected) => {
  const bookedIntervals = intervals.map(values => buildInterval(...values));

  expect(isSlotFull(SLOT, bookedIntervals, 2)).toBe(isFullExpected);
});
