import { hasOpeningHours } from '../../../domain/appointments/service';
import { MIGRATIONS } from '../../../functions/src/migrations/migrations';
import { runMigrations } from '../../../functions/src/migrations/runMigrations';
import {
  BOOKING_TIME,
  buildOfficeClosure,
  buildService,
  buildSlotTemplate,
  listAvailableTimes,
  readAppointmentStatuses,
  runCancellationTriggers,
  seedAppointment,
  seedOfficeClosure,
  seedService,
  seedSlotTemplate,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const serviceId = 'roads-permit';
const SPLIT_HOURS = [
  { endTime: '12:00' },
  { startTime: '12:30', endTime: '14:00' },
];

beforeEach(async () => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  await seedService(server);
  await seedSlotTemplate(server, { endTime: '14:00' });
});

function callAsAdmin(name, input) {
  return server.callFunction('admin', name, input);
}

function saveHours(periodOverrides, input = {}) {
  return callAsAdmin('saveOpeningHours', {
    serviceId,
    periods: periodOverrides.map(buildSlotTemplate),
    ...input,
  });
}

async function isOffered(today = '2027-03-08', id = serviceId) {
  return hasOpeningHours(await server.readDocument(`services/${id}`), today);
}

describe('a midday break', () => {
  test('keeps a booking at 13:15 without a confirmation', async () => {
    await seedService(server, { slotMinutes: 15 });
    await seedAppointment(server, { localTime: '13:15', slotMinutes: 15 });

    const result = await saveHours(SPLIT_HOURS);
    await runCancellationTriggers(server);

    expect(result).toMatchObject({ isApplied: true, affectedCount: 0 });
    expect(await readAppointmentStatuses(server)).toEqual(['booked']);
  });

  test('cancels only the booking inside it', async () => {
    await seedAppointment(server, { localTime: '12:00' });
    await seedAppointment(server, { localTime: '13:00', owner: 'citizen-b' });

    await saveHours(SPLIT_HOURS, { isConfirmed: true });
    await runCancellationTriggers(server);

    const appointments = await server.readCollection('appointments');
    expect(
      appointments
        .map(({ localTime, status }) => `${localTime} ${status}`)
        .sort(),
    ).toEqual(['12:00 cancelled', '13:00 booked']);
  });

  test('writes one audit entry when it is repeated', async () => {
    const precondition = { expectedRevision: 0, editId: 'first' };
    await saveHours(SPLIT_HOURS, precondition);

    await saveHours(SPLIT_HOURS, precondition);

    expect(await server.readCollection('auditLog')).toHaveLength(1);
  });
});

describe('hours that end at midnight', () => {
  const EVENING_HOURS = { startTime: '23:00', endTime: '00:00' };

  test.each([
    ['Asia/Muscat', 'an ordinary day'],
    ['America/New_York', 'a 23-hour day'],
  ])('offer the last slot in %s on %s', async timeZone => {
    await server.firestore.doc('settings/public').update({ timeZone });

    await saveHours([EVENING_HOURS]);

    expect(await listAvailableTimes(server, '2027-03-14')).toEqual([
      '23:00',
      '23:30',
    ]);
  });

  test('keep a booking of the last slot', async () => {
    await saveHours([EVENING_HOURS]);
    await seedAppointment(server, { localTime: '23:30' });

    expect(await saveHours([{}, EVENING_HOURS])).toMatchObject({
      affectedCount: 0,
    });
  });
});

test.each([
  ['period-too-short', [{ endTime: '08:20' }]],
  ['template-overlap', [{}, { startTime: '11:00', endTime: '13:00' }]],
  [
    'template-overlap',
    [
      { startTime: '20:00', endTime: '00:00' },
      { startTime: '21:00', endTime: '22:00' },
    ],
  ],
])('refuses with %s for %j', async (reason, periods) => {
  await expect(saveHours(periods)).rejects.toMatchObject(buildRefusal(reason));
});

test('saveSlotTemplate refuses a period shorter than one slot', async () => {
  const result = callAsAdmin(
    'saveSlotTemplate',
    buildSlotTemplate({ templateId: 'regular', endTime: '08:20' }),
  );

  await expect(result).rejects.toMatchObject(buildRefusal('period-too-short'));
});

test('saveService refuses a slot longer than an existing period', async () => {
  await saveHours(SPLIT_HOURS);

  const result = callAsAdmin(
    'saveService',
    buildService({ serviceId, slotMinutes: 120 }),
  );

  await expect(result).rejects.toMatchObject(buildRefusal('slot-too-long'));
});

describe.each([
  ['saveOpeningHours', { serviceId, periods: [] }],
  ['saveSlotTemplate', buildSlotTemplate({ templateId: 'regular' })],
  ['deleteSlotTemplate', { serviceId, templateId: 'regular' }],
  ['deleteService', { serviceId }],
])('%s', (name, input) => {
  test('names the service in its audit entry for the opening hours', async () => {
    await callAsAdmin(name, input);

    const entries = await server.readCollection('auditLog');
    expect(
      entries.filter(entry => entry.targetType === 'slotTemplate'),
    ).toMatchObject([{ targetName: { nameEn: 'Road excavation permit' } }]);
  });

  test('makes an edit of the earlier hours conflict', async () => {
    await callAsAdmin(name, input);

    const result = saveHours(SPLIT_HOURS, {
      expectedRevision: 0,
      editId: 'second',
    });

    await expect(result).rejects.toMatchObject(buildRefusal('edit-conflict'));
  });
});

describe('a service is not offered', () => {
  test('when it is new', async () => {
    await callAsAdmin('saveService', buildService({ serviceId: 'new' }));

    expect(await isOffered('2027-03-08', 'new')).toBe(false);
  });

  test('after its last period is removed', async () => {
    await saveHours([]);

    expect(await isOffered()).toBe(false);
  });

  test('after its last period has expired', async () => {
    await saveHours([{ validTo: '2027-03-10' }]);

    expect([
      await isOffered('2027-03-10'),
      await isOffered('2027-03-11'),
    ]).toEqual([true, false]);
  });

  test('when the migration finds no template', async () => {
    await seedService(server, { id: 'empty' });

    await runMigrations(server.firestore, MIGRATIONS);

    expect([await isOffered(), await isOffered('2027-03-08', 'empty')]).toEqual(
      [true, false],
    );
  });
});

describe('a closure', () => {
  const PAST_DATES = { startDate: '2027-03-01', endDate: '2027-03-07' };

  function saveClosure(overrides) {
    return callAsAdmin(
      'saveOfficeClosure',
      buildOfficeClosure({ ...PAST_DATES, closureId: 'storm', ...overrides }),
    );
  }

  test('that ended yesterday is refused', async () => {
    await expect(saveClosure()).rejects.toMatchObject(
      buildRefusal('closure-in-past'),
    );
  });

  test('that ends today is accepted', async () => {
    expect(await saveClosure({ endDate: '2027-03-08' })).toMatchObject({
      isApplied: true,
    });
  });

  test('that is stored and has ended accepts a corrected reason', async () => {
    await seedOfficeClosure(server, PAST_DATES);

    expect(await saveClosure({ reason: 'Flood' })).toMatchObject({
      isApplied: true,
    });
  });
});
