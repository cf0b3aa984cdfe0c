import { seedComplaint } from '../../fixtures/complaints';
import { findPathsContaining } from '../../fixtures/databaseScan';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const TEXT = 'The contractor is late.';

function addNoteAs(uid, complaintId) {
  return server.callFunction(uid, 'addInternalNote', {
    requestId: 'first',
    complaintId,
    text: TEXT,
  });
}

test.each(['officer-roads', 'admin'])(
  'a note that %s sends twice is stored once, in internalNotes only',
  async uid => {
    const { complaintId } = await seedComplaint(server);
    await addNoteAs(uid, complaintId);

    await addNoteAs(uid, complaintId);

    expect(await findPathsContaining(server, TEXT)).toEqual([
      expect.stringContaining(`${complaintId}/internalNotes/`),
    ]);
  },
);

test("another department's officer cannot add a note", async () => {
  const { complaintId } = await seedComplaint(server);

  await expect(addNoteAs('officer-water', complaintId)).rejects.toMatchObject(
    buildRefusal('permission-denied'),
  );
});
