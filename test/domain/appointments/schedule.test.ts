import { addMinutes } from 'date-fns';
import { officeClosureFormSchema } from '../../../domain/appointments/officeClosure';
import { isWithinOpeningHours } from '../../../domain/appointments/openingHours';
import {
  areTemplatesOverlapping,
  slotTemplateFormSchema,
} from '../../../domain/appointments/slotTemplate';
import {
  buildOfficeClosure,
  buildSlotTemplate,
  SLOT_DATE,
  SLOT_START,
} from '../../fixtures/appointments';

test.each([
  ['common hours', true, {}, { startTime: '11:59', endTime: '13:00' }],
  ['adjacent hours', false, {}, { startTime: '12:00', endTime: '13:00' }],
  ['different weekdays', false, {}, { weekdays: [6] }],
  ['one date range', false, {}, { validFrom: '2027-02-08' }],
  [
    'one common open date',
    true,
    { validTo: '2027-03-10' },
    { validFrom: '2027-03-10' },
  ],
  [
    'one common closed date',
    false,
    { validTo: '2027-03-12' },
    { validFrom: '2027-03-12' },
  ],
  [
    'consecutive date ranges',
    false,
    { validTo: '2027-03-09' },
    { validFrom: '2027-03-10' },
  ],
])('templates with %s have isOverlapping=%s', (_, expected, first, second) => {
  expect(
    areTemplatesOverlapping(
      buildSlotTemplate(first),
      buildSlotTemplate(second),
    ),
  ).toBe(expected);
});

test.each([
  [[['09:00', '09:30']], true],
  [[['08:10', '12:00']], true],
  [
    [
      ['09:15', '12:00'],
      ['08:00', '09:15'],
    ],
    true,
  ],
  [[['08:00', '09:29']], false],
  [[['09:01', '12:00']], false],
  [[], false],
])('hours %j contain 09:00 to 09:30: %s', (hours, expected) => {
  const templates = hours.map(([startTime, endTime]) =>
    buildSlotTemplate({ startTime, endTime }),
  );
  const appointment = {
    localDate: SLOT_DATE,
    localTime: '09:00',
    start: SLOT_START,
    end: addMinutes(SLOT_START, 30),
  };

  expect(isWithinOpeningHours(templates, appointment)).toBe(expected);
});

test.each([
  [
    'endTime',
    'invalid-time-range',
    slotTemplateFormSchema,
    buildSlotTemplate({ endTime: '08:00' }),
  ],
  [
    'validTo',
    'invalid-date-range',
    slotTemplateFormSchema,
    buildSlotTemplate({ validFrom: '2027-03-02', validTo: '2027-03-01' }),
  ],
  [
    'endDate',
    'invalid-date-range',
    officeClosureFormSchema,
    buildOfficeClosure({ endDate: '2027-03-09' }),
  ],
])('a form reports an early %s as %s', (field, reason, schema, values) => {
  expect(schema.safeParse(values).error.issues).toMatchObject([
    { path: [field], params: { reason } },
  ]);
});
