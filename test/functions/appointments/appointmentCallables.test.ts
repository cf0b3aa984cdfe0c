import {
  buildOfficeClosure,
  buildService,
  buildSlotTemplate,
  seedSchedule,
} from '../../fixtures/appointments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const CALLER_IDS = ['citizen-a', 'officer-roads', 'admin'];

/** An authorised call reaches input validation, which refuses the empty input. */
function getRefusalReason(uid, name) {
  return server
    .callFunction(uid, name, {})
    .catch(error => error.details.reason);
}

test.each([
  ['bookAppointment', 'citizen-a'],
  ['rescheduleAppointment', 'citizen-a'],
  ['saveService', 'admin'],
  ['deleteService', 'admin'],
  ['saveSlotTemplate', 'admin'],
  ['deleteSlotTemplate', 'admin'],
  ['saveOfficeClosure', 'admin'],
  ['deleteOfficeClosure', 'admin'],
])('%s authorises only the role of %s', async (name, allowedUid) => {
  const reasons = await Promise.all(
    [null, ...CALLER_IDS].map(uid => getRefusalReason(uid, name)),
  );

  expect(reasons).toEqual([
    'unauthenticated',
    ...CALLER_IDS.map(uid =>
      uid === allowedUid ? 'invalid-input' : 'permission-denied',
    ),
  ]);
});

test('a citizen books a slot that was listed to a guest', async () => {
  await seedSchedule(server);
  const { slots } = await server.callFunction(null, 'listAvailableSlots', {
    serviceId: 'roads-permit',
  });

  const result = await server.callFunction('citizen-a', 'bookAppointment', {
    requestId: 'first',
    slotId: slots.at(-1).slotId,
  });

  expect(result.code).toHaveLength(6);
});

test.each([
  [
    'saveSlotTemplate',
    'endTime',
    buildSlotTemplate({ templateId: 'regular', endTime: '07:00' }),
  ],
  [
    'saveOfficeClosure',
    'endDate',
    buildOfficeClosure({ closureId: 'storm', endDate: '2027-03-01' }),
  ],
  [
    'saveService',
    'slotMinutes',
    buildService({ serviceId: 'permit', slotMinutes: 0 }),
  ],
])('%s refuses an invalid %s', async (name, field, input) => {
  await expect(server.callFunction('admin', name, input)).rejects.toMatchObject(
    buildRefusal('invalid-input', { field }),
  );
});
