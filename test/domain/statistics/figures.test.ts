import { DAY_MS } from '../../../domain/dateTime';
import {
  getFigureKey,
  listAppointmentFigures,
  listComplaintFigures,
} from '../../../domain/statistics/figures';
import {
  buildClosedFields,
  buildOpenFields,
  COUNTED_AT,
  getMarchInstant,
} from '../../fixtures/statistics';

function listKeys(complaint, now = COUNTED_AT) {
  return listComplaintFigures(complaint, now, instant =>
    instant.toISOString().slice(0, 7),
  ).map(getFigureKey);
}

test.each([
  ['a withdrawn complaint', { status: 'withdrawn' }],
  ['a duplicate', { primaryComplaintId: 'primary' }],
])('%s is in no figure', (_, overrides) => {
  expect(listKeys(buildOpenFields(overrides))).toEqual([]);
});

test('an early resolution is not on time until its due date passes', () => {
  expect(listKeys(buildClosedFields(), getMarchInstant(4))).toEqual([
    'received:2027-03',
    'resolved:2027-03',
    'firstResolved:2027-03',
  ]);
});

test.each([
  [8, []],
  [9, ['due:2027-03', 'notOnTime:2027-03']],
])(
  'a complaint due on 8 March and rejected on %i March is also in %j',
  (day, expected) => {
    const complaint = buildOpenFields({
      status: 'rejected',
      statusHistory: [{ status: 'rejected', changedAt: getMarchInstant(day) }],
    });

    expect(listKeys(complaint)).toEqual([
      'received:2027-03',
      'rejected:2027-03',
      ...expected,
    ]);
  },
);

test('a revised due date ends the overdue state and keeps the missed original', () => {
  const keys = listKeys(buildOpenFields({ dueAt: new Date('2027-05-01') }));

  expect(keys).toContain('notOnTime:2027-03');
  expect(keys).not.toContain('overdue');
});

test("a complaint due on a month's last day fell due in that month", () => {
  const complaint = buildOpenFields({
    originalDueAt: new Date('2027-04-01T00:00:00Z'),
  });

  expect(listKeys(complaint, new Date('2027-04-02'))).toContain('due:2027-03');
});

test('a reopened complaint that is still open is reopened and not resolved', () => {
  const keys = listKeys(
    buildClosedFields({
      status: 'in_progress',
      resolvedAt: null,
      isResolvedOnTime: null,
    }),
  );

  expect(keys).toContain('reopened:2027-03');
  expect(keys).not.toContain('resolved:2027-03');
});

test.each([
  [7, 'ageUpTo7Days'],
  [8, 'ageUpTo30Days'],
  [30, 'ageUpTo30Days'],
  [31, 'ageUpTo90Days'],
  [90, 'ageUpTo90Days'],
  [91, 'ageOver90Days'],
])('an open complaint of %i days is in %s', (ageDays, expected) => {
  const createdAt = new Date(COUNTED_AT.getTime() - ageDays * DAY_MS);

  expect(listKeys(buildOpenFields({ createdAt }))).toContain(expected);
});

test.each([
  ['attended', 10, ['attended:2027-03']],
  ['no_show', 10, ['noShow:2027-03']],
  ['booked', 10, ['unmarked:2027-03']],
  ['booked', 20, []],
  ['cancelled', 10, []],
])(
  'on 15 March, a %s appointment of %i March is in %j',
  (status, day, expected) => {
    const appointment = {
      status,
      localDate: `2027-03-${day}`,
      end: getMarchInstant(day),
    };

    expect(
      listAppointmentFigures(appointment, getMarchInstant(15)).map(
        getFigureKey,
      ),
    ).toEqual(expected);
  },
);
