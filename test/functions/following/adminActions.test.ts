import { assignAs, readAssigneeId } from '../../fixtures/assignments';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const complaintId = 'complaint-1';
const OFFICER = 'officer-roads';
const SUPERVISOR = 'supervisor-roads';

function addNoteAs(uid) {
  return server.callFunction(uid, 'addInternalNote', {
    requestId: 'note-request-1',
    complaintId,
    text: 'Answer the owner today.',
  });
}

function listNoteRecipientIds() {
  return listRecipientIds(server, 'complaint_admin_note');
}

test('an admin assigns a complaint, and the officer is notified', async () => {
  await writeComplaint(server);

  await assignAs(server, 'admin', complaintId, OFFICER);

  expect(await readAssigneeId(server, complaintId)).toBe(OFFICER);
  expect(
    await listRecipientIds(server, 'complaint_assigned_to_officer'),
  ).toEqual([OFFICER]);
});

test('an admin cannot be the assignee', async () => {
  await writeComplaint(server);

  const result = assignAs(server, 'admin', complaintId, 'admin');

  await expect(result).rejects.toMatchObject(buildRefusal('invalid-assignee'));
});

test.each([
  ['admin', { assigneeId: OFFICER }, [OFFICER]],
  ['admin', { assigneeId: null }, [OFFICER, SUPERVISOR]],
  ['admin', { userId: OFFICER }, [SUPERVISOR]],
  [SUPERVISOR, { assigneeId: OFFICER }, []],
])(
  'a note by %s on a complaint with %j notifies %j',
  async (uid, fields, expectedIds) => {
    await writeComplaint(server, fields);

    await addNoteAs(uid);

    expect(await listNoteRecipientIds()).toEqual(expectedIds);
  },
);

test("a replay of an admin's note notifies once", async () => {
  await writeComplaint(server, { assigneeId: OFFICER });
  await addNoteAs('admin');

  await addNoteAs('admin');

  expect(await listNoteRecipientIds()).toEqual([OFFICER]);
});
