import { subHours } from 'date-fns/subHours';
import { Timestamp } from 'firebase-admin/firestore';
import { sendAppointmentReminders } from '../../../functions/src/appointments/sendAppointmentReminders';
import {
  BOOKING_TIME,
  buildOfficeClosure,
  buildService,
  buildVisitDetails,
  runCancellationTriggers,
  saveVisitDetails,
  seedAppointment,
  seedSchedule,
  SLOT_START,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(async () => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  await seedSchedule(server);
  await saveVisitDetails(server);
  await seedAppointment(server);
});

function runReminderJob(now) {
  return sendAppointmentReminders(server.createContext(null, { now }));
}

async function readVisitDetails() {
  return (await server.readDocument('services/roads-permit')).visitDetails;
}

test("a booking holds a copy of the service's details", async () => {
  expect(await server.readCollection('appointments')).toMatchObject([
    { visitDetails: buildVisitDetails() },
  ]);
});

test('a save without visitDetails keeps the stored ones', async () => {
  await server.callFunction(
    'admin',
    'saveService',
    buildService({ serviceId: 'roads-permit', capacityPerSlot: 2 }),
  );

  expect(await readVisitDetails()).toMatchObject(buildVisitDetails());
});

test('a phone number in Arabic-Indic digits is stored as a dial string', async () => {
  await saveVisitDetails(server, { phone: '٢٤٦٠ ٩٩٩٩' });

  expect(await readVisitDetails()).toMatchObject({ phone: '24609999' });
});

test('a text in only one language is refused', async () => {
  const result = saveVisitDetails(server, { fee: { ar: 'ريالان', en: ' ' } });

  await expect(result).rejects.toMatchObject(buildRefusal('invalid-input'));
});

test('the reminder job copies a changed office to future bookings', async () => {
  const officeName = { ar: 'مكتب السيب', en: 'Seeb office' };
  await saveVisitDetails(server, { officeName });

  await runReminderJob(BOOKING_TIME);

  expect(await server.readCollection('appointments')).toMatchObject([
    { visitDetails: { officeName } },
  ]);
  expect(await server.readCollection('services')).toMatchObject([
    { hasUncopiedVisitDetails: false },
  ]);
});

test('the copy advances updatedAt, by which a phone finds it', async () => {
  const now = subHours(SLOT_START, 1);
  await saveVisitDetails(server, { phone: '24609999' });

  await runReminderJob(now);

  expect(await server.readCollection('appointments')).toMatchObject([
    { updatedAt: Timestamp.fromDate(now) },
  ]);
});

test('a reminder names the service and the office', async () => {
  await runReminderJob(subHours(SLOT_START, 24));

  expect(await server.readCollection('notifications')).toMatchObject([
    { body: expect.stringContaining('تصريح حفر طريق، مركز خدمات الخوير') },
  ]);
});

test.each([
  ['ar', /تصريح حفر طريق، مركز خدمات الخوير.*\n.*أنواء مناخية/],
  [
    'en',
    /Road excavation permit, Al Khuwair Service Centre.*\n.*Storm warning/,
  ],
])(
  'a cancellation SMS in language=%s names the service, the office and the reason',
  async (language, expectedText) => {
    await server.firestore.doc('users/citizen-a').update({ language });

    await server.callFunction(
      'admin',
      'saveOfficeClosure',
      buildOfficeClosure({
        closureId: 'storm',
        reason: 'أنواء مناخية',
        reasonEn: 'Storm warning',
        isConfirmed: true,
      }),
    );
    await runCancellationTriggers(server);

    expect(await server.readCollection('queuedSms')).toMatchObject([
      { text: expect.stringMatching(expectedText) },
    ]);
  },
);
