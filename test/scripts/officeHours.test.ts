import { getOfficeInstant } from '../../dev/seed/officeHours';
import { DAY_MS } from '../../domain/dateTime';

// 10 March 2027 is a Wednesday. One day of age is five office hours.
test.each([
  ['2027-03-10T10:00', 0, '2027-03-10T10:00'],
  ['2027-03-10T02:00', 0, '2027-03-09T14:30'],
  ['2027-03-10T06:00', 0, '2027-03-09T14:30'],
  ['2027-03-13T23:55', 0, '2027-03-11T14:30'],
  ['2027-03-14T08:30', 1, '2027-03-11T10:30'],
  ['2027-03-10T10:00', 7, '2027-03-03T10:00'],
])('at %s, an age of %d days gives %s', (localNow, ageDays, expected) => {
  const now = new Date(`${localNow}+04:00`);

  expect(getOfficeInstant(now, ageDays * DAY_MS)).toEqual(
    new Date(`${expected}+04:00`),
  );
});
