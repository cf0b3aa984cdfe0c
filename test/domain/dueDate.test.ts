import {
  computeDueLocalDate,
  isOverdue,
} from '../../domain/complaints/dueDate';

const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];

test.each([
  ['a Sunday', '2027-03-07', 1, SUNDAY_TO_THURSDAY, '2027-03-08'],
  ['a Thursday', '2027-03-11', 1, SUNDAY_TO_THURSDAY, '2027-03-14'],
  ['a weekend day', '2027-03-12', 5, SUNDAY_TO_THURSDAY, '2027-03-18'],
  ['the end of a year', '2027-12-30', 2, SUNDAY_TO_THURSDAY, '2028-01-03'],
  [
    'a Friday, with Monday to Friday as working days',
    '2027-03-12',
    1,
    [1, 2, 3, 4, 5],
    '2027-03-15',
  ],
])(
  'counts working days from %s',
  (_, submittedDate, targetWorkingDays, workingDays, expected) => {
    expect(
      computeDueLocalDate(submittedDate, targetWorkingDays, workingDays),
    ).toBe(expected);
  },
);

test.each([
  ['in_progress', '2027-03-08T19:59:59Z', false],
  ['in_progress', '2027-03-08T20:00:00Z', true],
  ['resolved', '2027-03-08T20:00:00Z', false],
])('the status %s at %s has isOverdue=%s', (status, now, expected) => {
  const dueAt = new Date('2027-03-08T20:00:00Z');

  expect(isOverdue({ status, dueAt }, new Date(now))).toBe(expected);
});
