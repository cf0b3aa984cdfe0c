import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { assignAs, readAssigneeId } from '../../fixtures/assignments';
import { buildSubmission } from '../../fixtures/complaints';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const OFFICER_ID = 'officer-roads';
const COLLEAGUE = getTestUser('supervisor-roads');

async function fileComplaint(phone = COLLEAGUE.phone) {
  const { complaintId } = await server.callFunction(
    OFFICER_ID,
    'submitComplaintForCitizen',
    buildSubmission({ phone, displayName: 'Umm Ali' }),
  );
  return complaintId;
}

async function fileAssignedComplaint(phone = COLLEAGUE.phone) {
  const complaintId = await fileComplaint(phone);
  await assignAs(server, OFFICER_ID, complaintId, COLLEAGUE.id);
  return complaintId;
}

describe("a complaint filed for a colleague's number", () => {
  test('can be assigned to that colleague', async () => {
    const complaintId = await fileComplaint();

    await assignAs(server, OFFICER_ID, complaintId, COLLEAGUE.id);

    expect(await readAssigneeId(server, complaintId)).toBe(COLLEAGUE.id);
  });

  test('is not refused in a bulk assignment to that colleague', async () => {
    const complaintId = await fileComplaint();

    const { refusals } = await server.callFunction(
      OFFICER_ID,
      'applyBulkAction',
      {
        requestId: 'first',
        action: { name: 'assign', assigneeId: COLLEAGUE.id },
        targets: [{ complaintId, fromStatus: 'submitted' }],
      },
    );

    expect(refusals).toEqual([]);
  });

  test('cannot be resolved by that colleague', async () => {
    const complaintId = await fileAssignedComplaint();

    const result = server.callFunction(COLLEAGUE.id, 'advanceComplaintStatus', {
      complaintId,
      fromStatus: 'submitted',
      toStatus: 'resolved',
    });

    await expect(result).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });

  test('can be reassigned by that colleague', async () => {
    const complaintId = await fileAssignedComplaint();

    await assignAs(server, COLLEAGUE.id, complaintId, OFFICER_ID);

    expect(await readAssigneeId(server, complaintId)).toBe(OFFICER_ID);
  });
});

test("attaching the assignee's number keeps the assignee", async () => {
  const complaintId = await fileAssignedComplaint('+96892123456');
  await server.callFunction(OFFICER_ID, 'detachComplaintOwner', {
    complaintId,
  });

  await server.callFunction(OFFICER_ID, 'attachComplaintOwner', {
    requestId: 'first',
    complaintId,
    phone: COLLEAGUE.phone,
    displayName: 'Abu Ali',
  });

  expect(await readAssigneeId(server, complaintId)).toBe(COLLEAGUE.id);
});

test.each([
  ["the assignee's number", COLLEAGUE.phone, [OFFICER_ID]],
  ['another number', '+96892123456', [OFFICER_ID, COLLEAGUE.id]],
])(
  "an admin's note on a complaint filed for %s notifies each officer who can read it",
  async (_, phone, expectedIds) => {
    const complaintId = await fileAssignedComplaint(phone);

    await server.callFunction('admin', 'addInternalNote', {
      requestId: 'first',
      complaintId,
      text: 'Please visit the site today.',
    });

    expect(await listRecipientIds(server, 'complaint_admin_note')).toEqual(
      expectedIds,
    );
  },
);
