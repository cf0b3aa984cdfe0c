import { getOfficeDate } from '../../../domain/appointments/officeToday';

const OFFICE_TODAY = {
  localDate: '2027-03-09',
  nextDayStart: '2027-03-09T20:00:00.000Z',
};

test.each([
  ['2027-03-09T23:59:59+04:00', '2027-03-09'],
  ['2027-03-10T00:00:00+04:00', '2027-03-10'],
  ['2027-03-12T07:30:00+04:00', '2027-03-12'],
])('at %s the office date is %s', (now, expectedDate) => {
  expect(getOfficeDate(OFFICE_TODAY, new Date(now))).toBe(expectedDate);
});

test('a value without nextDayStart keeps its localDate', () => {
  expect(
    getOfficeDate({ localDate: '2027-03-09' }, new Date('2027-03-12')),
  ).toBe('2027-03-09');
});
