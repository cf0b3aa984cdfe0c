import {
  deleteService,
  saveService,
} from '../../../functions/src/appointments/manageServices';
import {
  BOOKING_TIME,
  buildService,
  listAvailableTimes,
  readAppointmentStatuses,
  seedAppointment,
  seedSchedule,
  seedService,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();

beforeEach(() => seedSchedule(server));

function createAdminContext() {
  return server.createContext('admin', { now: BOOKING_TIME });
}

function submitService(overrides = {}) {
  const { id, ...fields } = buildService(overrides);
  return saveService(createAdminContext(), { ...fields, serviceId: id });
}

function removeService() {
  return deleteService(createAdminContext(), { serviceId: 'roads-permit' });
}

test.each([{ slotMinutes: 20 }, { capacityPerSlot: 1 }, { active: false }])(
  'the change %j cancels no booking',
  async changes => {
    await seedService(server, { capacityPerSlot: 2 });
    await seedAppointment(server);
    await seedAppointment(server, { owner: 'citizen-b' });

    await submitService({ capacityPerSlot: 2, ...changes });

    expect(await readAppointmentStatuses(server)).toEqual(['booked', 'booked']);
  },
);

test('a slot is full after its capacity is lowered below booked', async () => {
  await seedService(server, { capacityPerSlot: 3 });
  await seedAppointment(server);
  await seedAppointment(server, { owner: 'citizen-b' });

  await submitService({ capacityPerSlot: 1 });

  expect(await listAvailableTimes(server)).not.toContain('09:00');
});

test('no slot that overlaps a booking is offered after slotMinutes changes', async () => {
  await seedAppointment(server);

  await submitService({ slotMinutes: 20 });

  expect((await listAvailableTimes(server)).slice(0, 4)).toEqual([
    '08:00',
    '08:20',
    '08:40',
    '09:40',
  ]);
});

test.each(['09:00', '09:20'])(
  'the overlapping slot at %s is refused after slotMinutes changes',
  async localTime => {
    await seedAppointment(server);
    await submitService({ slotMinutes: 20 });

    const result = seedAppointment(server, {
      owner: 'citizen-b',
      localTime,
      slotMinutes: 20,
    });

    await expect(result).rejects.toMatchObject(buildRefusal('slot-full'));
  },
);

test.each([
  ['water', 'service-department-immutable'],
  ['absent', 'department-unavailable'],
])('departmentId=%s is refused with %s', async (departmentId, reason) => {
  await expect(submitService({ departmentId })).rejects.toMatchObject(
    buildRefusal(reason),
  );
});

test('a repeated save is audited once', async () => {
  await submitService({ id: 'roads-parking' });

  await submitService({ id: 'roads-parking' });

  expect(await server.readCollection('auditLog')).toMatchObject([
    { action: 'created', targetType: 'service' },
  ]);
});

test('an unused service is deleted with its templates', async () => {
  await removeService();

  expect({
    services: await server.readCollection('services'),
    slotTemplates: await server.readCollection('slotTemplates'),
  }).toEqual({ services: [], slotTemplates: [] });
});

test('a service with an appointment cannot be deleted', async () => {
  await seedAppointment(server);

  await expect(removeService()).rejects.toMatchObject(
    buildRefusal('service-in-use'),
  );
});
