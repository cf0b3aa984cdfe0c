import { rescheduleAppointment } from '../../../functions/src/appointments/rescheduleAppointment';
import {
  BOOKING_TIME,
  buildOfficeClosure,
  buildService,
  buildSlotId,
  buildSlotTemplate,
  readAppointmentStatuses,
  runCancellationTriggers,
  seedAppointment,
  seedSchedule,
  seedService,
  SLOT_START,
} from '../../fixtures/appointments';
import { runBeforeNextCommit } from '../../fixtures/interleaving';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  return seedSchedule(server);
});
afterEach(() => jest.restoreAllMocks());

function saveService(overrides) {
  return server.callFunction('admin', 'saveService', {
    ...buildService(overrides),
    serviceId: 'roads-permit',
  });
}

function saveClosure(overrides) {
  return server.callFunction('admin', 'saveOfficeClosure', {
    ...buildOfficeClosure(overrides),
    closureId: 'storm',
  });
}

function saveTemplate(overrides) {
  const { id, ...fields } = buildSlotTemplate(overrides);
  return server.callFunction('admin', 'saveSlotTemplate', {
    ...fields,
    templateId: id,
  });
}

function bookAsOtherUser(slot) {
  return seedAppointment(server, { owner: 'citizen-b', ...slot });
}

const SLOT_REMOVALS = [
  ['a closure of every department', () => saveClosure()],
  ['a closure of the department', () => saveClosure({ departmentId: 'roads' })],
  ['shorter opening hours', () => saveTemplate({ startTime: '10:00' })],
  [
    'deleted opening hours',
    () =>
      server.callFunction('admin', 'deleteSlotTemplate', {
        serviceId: 'roads-permit',
        templateId: 'regular',
        isConfirmed: true,
      }),
  ],
];

describe.each([
  ['booking', async () => () => seedAppointment(server)],
  [
    'reschedule',
    async () => {
      const { appointmentId } = await seedAppointment(server, {
        localDate: '2027-03-11',
        localTime: '11:00',
      });
      const context = server.createContext('citizen-a', { now: BOOKING_TIME });
      return () =>
        rescheduleAppointment(context, {
          appointmentId,
          slotId: buildSlotId(),
        });
    },
  ],
])('a %s that has read the schedule', (_, prepareRequest) => {
  async function sendRequestDuring(runAction) {
    const sendRequest = await prepareRequest();
    runBeforeNextCommit(runAction);
    return sendRequest();
  }

  test.each(SLOT_REMOVALS)(
    'is refused after %s',
    async (_title, removeSlot) => {
      await expect(sendRequestDuring(removeSlot)).rejects.toMatchObject(
        buildRefusal('slot-unavailable'),
      );
    },
  );

  test('is refused after a booking of an overlapping slot with new slotMinutes', async () => {
    const result = sendRequestDuring(async () => {
      await saveService({ slotMinutes: 20 });
      await bookAsOtherUser({ localTime: '09:20', slotMinutes: 20 });
    });

    await expect(result).rejects.toMatchObject(
      buildRefusal('slot-unavailable'),
    );
  });

  test('is refused after an overlapping booking under hours that were then restored', async () => {
    const result = sendRequestDuring(async () => {
      await saveTemplate({ startTime: '08:10' });
      await bookAsOtherUser({ localTime: '09:10' });
      await saveTemplate();
    });

    await expect(result).rejects.toMatchObject(buildRefusal('slot-full'));
  });

  test('is refused after the capacity falls to the booked count', async () => {
    await seedService(server, { capacityPerSlot: 2 });
    await bookAsOtherUser();

    const result = sendRequestDuring(() => saveService({ capacityPerSlot: 1 }));

    await expect(result).rejects.toMatchObject(buildRefusal('slot-full'));
  });

  test('succeeds after a change that keeps its slot', async () => {
    await sendRequestDuring(() => saveTemplate({ endTime: '13:00' }));

    expect(await server.readCollection('appointments')).toMatchObject([
      { slotId: buildSlotId() },
    ]);
  });
});

test.each(SLOT_REMOVALS)(
  'a booking that commits just before %s is cancelled',
  async (_, removeSlot) => {
    runBeforeNextCommit(bookAsOtherUser);

    await removeSlot();
    await runCancellationTriggers(server);

    expect(await readAppointmentStatuses(server)).toEqual(['cancelled']);
  },
);

test('a booking is refused after a concurrent deletion of its service', async () => {
  runBeforeNextCommit(() =>
    server.callFunction('admin', 'deleteService', {
      serviceId: 'roads-permit',
    }),
  );

  await expect(seedAppointment(server)).rejects.toMatchObject(
    buildRefusal('service-unavailable'),
  );
});

test('a template is refused after a concurrent one that overlaps it', async () => {
  runBeforeNextCommit(() => saveTemplate({ id: 'first', weekdays: [6] }));

  await expect(
    saveTemplate({ id: 'second', weekdays: [6] }),
  ).rejects.toMatchObject(buildRefusal('template-overlap'));
});

test('removing a mark is refused after a concurrent booking by the owner', async () => {
  const { appointmentId } = await seedAppointment(server);
  server.dependencies.getCurrentTime = () => SLOT_START;
  const markAttendance = status =>
    server.callFunction('officer-roads', 'markAttendance', {
      appointmentId,
      status,
    });
  await markAttendance('no_show');
  runBeforeNextCommit(() =>
    seedAppointment(server, { localTime: '11:00', now: SLOT_START }),
  );

  await expect(markAttendance('booked')).rejects.toMatchObject(
    buildRefusal('already-booked'),
  );
});
