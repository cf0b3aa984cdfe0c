import { MAX_TEMPLATES_PER_SERVICE } from '../../../domain/appointments/slotTemplate';
import {
  deleteOfficeClosure,
  saveOfficeClosure,
} from '../../../functions/src/appointments/manageOfficeClosures';
import {
  deleteSlotTemplate,
  saveSlotTemplate,
} from '../../../functions/src/appointments/manageSlotTemplates';
import {
  BOOKING_TIME,
  buildOfficeClosure,
  buildSlotTemplate,
  listAvailableTimes,
  readAppointmentStatuses,
  runCancellationTriggers,
  seedAppointment,
  seedOfficeClosure,
  seedSchedule,
  seedSlotTemplate,
  SLOT_DATE,
  SLOT_START,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => seedSchedule(server));

function createAdminContext(overrides = {}) {
  return server.createContext('admin', { now: BOOKING_TIME, ...overrides });
}

function submitTemplate(overrides = {}) {
  const { id, ...fields } = buildSlotTemplate({
    startTime: '10:00',
    ...overrides,
  });
  return saveSlotTemplate(createAdminContext(), { ...fields, templateId: id });
}

function submitClosure(overrides = {}, context = createAdminContext()) {
  const { id, ...fields } = buildOfficeClosure(overrides);
  return saveOfficeClosure(context, { ...fields, closureId: id });
}

function removeTemplate(overrides = {}) {
  return deleteSlotTemplate(createAdminContext(), {
    serviceId: 'roads-permit',
    templateId: 'regular',
    ...overrides,
  });
}

function readCollections(...paths) {
  return Promise.all(paths.map(path => server.readCollection(path)));
}

describe.each([
  [
    'saving a closure',
    submitClosure,
    'Storm warning',
    { action: 'created', targetType: 'officeClosure' },
  ],
  [
    'saving a template',
    submitTemplate,
    'تغيّرت ساعات العمل',
    { action: 'updated', targetType: 'slotTemplate' },
  ],
  [
    'deleting a template',
    removeTemplate,
    'تغيّرت ساعات العمل',
    { action: 'deleted', targetType: 'slotTemplate' },
  ],
])('%s that affects a booking', (_, submitChange, reason, expectedEntry) => {
  beforeEach(() => seedAppointment(server));

  async function confirmChange() {
    await submitChange({ isConfirmed: true });
    await runCancellationTriggers(server);
  }

  test('returns the booking before confirmation', async () => {
    expect(await submitChange()).toMatchObject({
      isApplied: false,
      affectedCount: 1,
      affectedAppointments: [{ localDate: SLOT_DATE, localTime: '09:00' }],
    });
  });

  test('writes nothing before confirmation', async () => {
    const paths = [
      'appointments',
      'slotTemplates',
      'officeClosures',
      'auditLog',
      'services',
      'bulkCancellations',
    ];
    const expectedDocuments = await readCollections(...paths);

    await submitChange();

    expect(await readCollections(...paths)).toEqual(expectedDocuments);
  });

  test('cancels the booking on confirmation', async () => {
    await confirmChange();

    expect(await server.readCollection('appointments')).toMatchObject([
      { status: 'cancelled', cancellationReason: reason },
    ]);
  });

  test('gives the owner the reason once by inbox and SMS', async () => {
    await confirmChange();

    await confirmChange();

    expect({
      inbox: await server.readCollection('notifications'),
      sms: await server.readCollection('queuedSms'),
    }).toMatchObject({
      inbox: [
        {
          userId: 'citizen-a',
          kind: 'appointment_cancelled',
          parameters: { reason },
        },
      ],
      sms: [{ phone: '+96892000001', text: expect.stringContaining(reason) }],
    });
  });

  test('starts one bulk cancellation when repeated before its trigger runs', async () => {
    await submitChange({ isConfirmed: true });

    await submitChange({ isConfirmed: true });

    expect(await server.readCollection('bulkCancellations')).toMatchObject([
      { expectedCount: 1, cancelledCount: 0, isComplete: false },
    ]);
  });

  test('is audited once when repeated', async () => {
    await submitChange({ isConfirmed: true });

    await submitChange({ isConfirmed: true });

    expect(await server.readCollection('auditLog')).toMatchObject([
      { ...expectedEntry, actorId: 'admin' },
    ]);
  });
});

describe('closures', () => {
  beforeEach(() => seedAppointment(server));

  test("another department's closure applies without confirmation", async () => {
    expect(await submitClosure({ departmentId: 'water' })).toMatchObject({
      isApplied: true,
      affectedCount: 0,
    });
  });

  test('an appointment that has started is not cancelled', async () => {
    await submitClosure(
      { isConfirmed: true },
      createAdminContext({ now: SLOT_START }),
    );
    await runCancellationTriggers(server);

    expect(await readAppointmentStatuses(server)).toEqual(['booked']);
  });

  test('saving an unchanged closure cancels the bookings that remain in it', async () => {
    await seedOfficeClosure(server);

    await submitClosure({ isConfirmed: true });
    await runCancellationTriggers(server);

    expect(await readAppointmentStatuses(server)).toEqual(['cancelled']);
  });

  test('deleting a closure offers the slot of a booking that it cancelled', async () => {
    await submitClosure({ isConfirmed: true });
    await runCancellationTriggers(server);

    await deleteOfficeClosure(createAdminContext(), { closureId: 'storm' });

    expect(await listAvailableTimes(server)).toContain('09:00');
  });
});

describe('templates', () => {
  test('a dated template applies at once', async () => {
    await submitTemplate({
      id: 'ramadan',
      endTime: '11:00',
      validFrom: SLOT_DATE,
      validTo: SLOT_DATE,
    });

    expect(await listAvailableTimes(server)).toEqual(['10:00', '10:30']);
  });

  test('an overlapping template is refused', async () => {
    await expect(submitTemplate({ id: 'second' })).rejects.toMatchObject(
      buildRefusal('template-overlap'),
    );
  });

  test('a template of an absent service is refused', async () => {
    await expect(
      submitTemplate({ id: 'second', serviceId: 'absent' }),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });

  test('a template beyond the limit is refused', async () => {
    await Promise.all(
      Array.from({ length: MAX_TEMPLATES_PER_SERVICE - 1 }, (_, index) =>
        seedSlotTemplate(server, { id: `template-${index}` }),
      ),
    );

    await expect(
      submitTemplate({ id: 'saturday', weekdays: [6] }),
    ).rejects.toMatchObject(buildRefusal('template-limit-exceeded'));
  });
});
