import { listHoursChanges } from '../../../domain/appointments/listHoursChanges';
import { buildSlotTemplate } from '../../fixtures/appointments';

const TODAY = '2027-03-08';
const REGULAR_HOURS = buildSlotTemplate();

function listChanges(...overrides) {
  return listHoursChanges(
    [REGULAR_HOURS],
    overrides.map(buildSlotTemplate),
    TODAY,
  );
}

test('special hours for Saturdays close Sunday to Thursday in their range', () => {
  const range = { startDate: '2027-03-10', endDate: '2027-03-31' };

  const changes = listChanges(
    {},
    { weekdays: [6], validFrom: range.startDate, validTo: range.endDate },
  );

  expect(changes).toMatchObject([
    { ...range, kind: 'closed', weekdays: [0, 1, 2, 3, 4] },
    { ...range, kind: 'opened', weekdays: [6] },
  ]);
});

test.each([
  ['reduced', { endTime: '11:00' }],
  ['extended', { endTime: '00:00' }],
  ['shifted', { startTime: '09:00', endTime: '13:00' }],
])('reports kind=%s for %j', (kind, overrides) => {
  expect(listChanges(overrides)).toMatchObject([
    { kind, startDate: TODAY, endDate: null },
  ]);
});

test('a range shorter than a week lists only its own weekdays', () => {
  const changes = listChanges(
    {},
    { endTime: '10:00', validFrom: '2027-03-10', validTo: '2027-03-10' },
  );

  expect(changes).toMatchObject([{ weekdays: [3] }]);
});

test('a split into adjacent periods is no change', () => {
  expect(listChanges({ endTime: '10:00' }, { startTime: '10:00' })).toEqual([]);
});

test('an expired period is no change', () => {
  expect(listChanges({}, { weekdays: [6], validTo: '2027-03-07' })).toEqual([]);
});
