import { Query } from 'firebase-admin/firestore';
import { loadDistrictBoundaries } from '../../../functions/src/districts/districtDocuments';
import {
  BOOKING_TIME,
  buildSlotId,
  seedAppointment,
  seedSchedule,
} from '../../fixtures/appointments';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import {
  buildSubmission,
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import { buildPostInput } from '../../fixtures/lostFound';
import { buildPhotoInput } from '../../fixtures/media';
import { buildTicketInput } from '../../fixtures/supportTickets';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const OWNER = 'citizen-a';
const OFFICER = 'officer-roads';
const MESSAGE = { requestId: 'first', text: 'Any news?' };
const VISITOR = { phone: '+96892000002', displayName: 'Salim' };

beforeEach(async () => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  // Fills the instance's cache.
  await loadDistrictBoundaries(server);
});
afterEach(() => jest.restoreAllMocks());

/** A handler that reads something other than its prefetch still works, but makes another request. */
async function countReadRequests(uid, name, request) {
  const spies = [
    jest.spyOn(server.firestore, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(server.auth, 'getUsers'),
  ];
  await server.callFunction(uid, name, request);
  return spies.flatMap(spy => spy.mock.results).length;
}

describe('a complaint', () => {
  test.each([
    ['without attachments', 2, []],
    ['with a photo', 4, [buildPhotoInput()]],
  ])(
    'submission %s makes %i read requests',
    async (_, expected, attachments) => {
      const request = buildSubmission({ attachments });

      expect(await countReadRequests(OWNER, 'submitComplaint', request)).toBe(
        expected,
      );
    },
  );

  test.each([
    ['setComplaintSupport', 'citizen-b', 1, { hasComplaintSupport: true }],
    ['addComplaintReply', OWNER, 2, MESSAGE],
    ['addComplaintReply', OFFICER, 2, MESSAGE],
    [
      'changeComplaintStatus',
      OFFICER,
      2,
      { fromStatus: 'submitted', toStatus: 'received' },
    ],
    [
      'advanceComplaintStatus',
      OFFICER,
      2,
      { ...MESSAGE, fromStatus: 'submitted', toStatus: 'resolved' },
    ],
  ])(
    '%s by %s makes %i read requests',
    async (name, uid, expected, request) => {
      const { complaintId } = await seedComplaint(server, { isPublic: true });

      expect(
        await countReadRequests(uid, name, { ...request, complaintId }),
      ).toBe(expected);
    },
  );

  test('filing for a caller makes 3 read requests', async () => {
    const request = buildSubmission(VISITOR);

    expect(
      await countReadRequests(OFFICER, 'submitComplaintForCitizen', request),
    ).toBe(3);
  });

  test('escalation makes 2 read requests', async () => {
    await writeComplaint(server, OVERDUE_FIELDS);
    const request = { ...MESSAGE, complaintId: 'complaint-1' };

    expect(await countReadRequests(OWNER, 'escalateComplaint', request)).toBe(
      2,
    );
  });

  test('reopening makes 4 read requests', async () => {
    const { complaintId } = await seedComplaintWithStatus(server, 'resolved', {
      now: BOOKING_TIME,
    });
    const request = {
      ...MESSAGE,
      complaintId,
      fromStatus: 'resolved',
      toStatus: 'in_progress',
    };

    expect(
      await countReadRequests(OWNER, 'changeComplaintStatus', request),
    ).toBe(4);
  });
});

describe('an appointment', () => {
  beforeEach(() => seedSchedule(server));

  test.each([
    ['bookAppointment', 'citizen-b', 5],
    ['rescheduleAppointment', OWNER, 5],
    ['bookAppointmentForCitizen', OFFICER, 6],
  ])('%s by %s makes %i read requests', async (name, uid, expected) => {
    const { appointmentId } = await seedAppointment(server, {
      localTime: '11:00',
    });
    const request = {
      ...MESSAGE,
      ...VISITOR,
      appointmentId,
      slotId: buildSlotId(),
    };

    expect(await countReadRequests(uid, name, request)).toBe(expected);
  });
});

test('createLostFoundPost makes 1 read request outside its transaction', async () => {
  expect(
    await countReadRequests(OWNER, 'createLostFoundPost', buildPostInput()),
  ).toBe(1);
});

describe('a support ticket', () => {
  test('creation makes 2 read requests', async () => {
    expect(
      await countReadRequests(OWNER, 'createSupportTicket', buildTicketInput()),
    ).toBe(2);
  });

  test.each([
    [OWNER, 3],
    ['admin', 2],
  ])('reply by %s makes %i read requests', async (uid, expected) => {
    const { ticketId } = await server.callFunction(
      OWNER,
      'createSupportTicket',
      buildTicketInput(),
    );
    const request = { ...MESSAGE, ticketId };

    expect(await countReadRequests(uid, 'addSupportTicketReply', request)).toBe(
      expected,
    );
  });
});

test('attachComplaintOwner makes 3 read requests', async () => {
  const { complaintId } = await server.callFunction(
    OFFICER,
    'submitComplaintForCitizen',
    buildSubmission(VISITOR),
  );
  await server.callFunction(OFFICER, 'detachComplaintOwner', { complaintId });
  const request = { ...MESSAGE, ...VISITOR, complaintId };

  expect(
    await countReadRequests(OFFICER, 'attachComplaintOwner', request),
  ).toBe(3);
});

test("a resident's call of a staff callable does not query the number", async () => {
  const querySpy = jest.spyOn(Query.prototype, 'get');

  const result = server.callFunction(
    OWNER,
    'bookAppointmentForCitizen',
    { ...MESSAGE, ...VISITOR, slotId: buildSlotId() },
    { token: { role: 'citizen' } },
  );

  await expect(result).rejects.toMatchObject(buildRefusal('permission-denied'));
  expect(querySpy).not.toHaveBeenCalled();
});

test.each([
  ['+96892000002', '2027-03-10T08:00:00Z'],
  ['+96892000002', '2027-03-10T22:00:00Z'],
  ['+971501234567', '2027-03-10T08:00:00Z'],
])('requestCode for %s at %s makes 1 read request', async (phone, time) => {
  server.dependencies.getCurrentTime = () => new Date(time);

  expect(await countReadRequests(null, 'requestCode', { phone })).toBe(1);
});
