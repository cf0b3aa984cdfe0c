import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import { runBeforeNextCommit } from '../../fixtures/interleaving';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const TEXT = 'Three weeks without an answer.';

function escalateAs(uid, complaintId = 'complaint-1', text = TEXT) {
  return server.callFunction(uid, 'escalateComplaint', { complaintId, text });
}

function listNotifiedIds() {
  return listRecipientIds(server, 'complaint_escalated');
}

describe('an overdue complaint', () => {
  beforeEach(() => writeComplaint(server, OVERDUE_FIELDS));

  test('is marked as escalated and awaiting an answer', async () => {
    await escalateAs('citizen-a');

    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      escalatedAt: expect.anything(),
      hasUnansweredReply: true,
    });
  });

  test('gets an event with the text', async () => {
    await escalateAs('citizen-a');

    expect(
      await server.readCollection('complaints/complaint-1/events'),
    ).toMatchObject([
      { kind: 'escalation', authorId: 'citizen-a', text: TEXT },
    ]);
  });

  test('notifies the supervisor once for two concurrent calls', async () => {
    await Promise.all([escalateAs('citizen-a'), escalateAs('citizen-a')]);

    expect(await listNotifiedIds()).toEqual(['supervisor-roads']);
  });

  test('refuses a second escalation with different text', async () => {
    await escalateAs('citizen-a');

    const result = escalateAs('citizen-a', 'complaint-1', 'Still nothing.');

    await expect(result).rejects.toMatchObject(
      buildRefusal('complaint-already-escalated'),
    );
  });

  test('accepts a replay after it has been resolved', async () => {
    await escalateAs('citizen-a');
    await server.firestore
      .doc('complaints/complaint-1')
      .update({ status: 'resolved' });

    await escalateAs('citizen-a');

    expect(await listNotifiedIds()).toEqual(['supervisor-roads']);
  });

  test('is refused if it is resolved before the commit', async () => {
    runBeforeNextCommit(() =>
      server.firestore
        .doc('complaints/complaint-1')
        .update({ status: 'resolved' }),
    );

    await expect(escalateAs('citizen-a')).rejects.toMatchObject(
      buildRefusal('complaint-not-overdue'),
    );
  });

  test('refuses another citizen', async () => {
    await expect(escalateAs('citizen-b')).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });
});

test('notifies the admins in a department without a supervisor', async () => {
  await writeComplaint(server, { ...OVERDUE_FIELDS, departmentId: 'water' });

  await escalateAs('citizen-a');

  expect(await listNotifiedIds()).toEqual(['admin']);
});

test.each([
  ['before its due date', {}],
  ['that is resolved', { ...OVERDUE_FIELDS, status: 'resolved' }],
])('refuses a complaint %s', async (_title, overrides) => {
  await writeComplaint(server, overrides);

  await expect(escalateAs('citizen-a')).rejects.toMatchObject(
    buildRefusal('complaint-not-overdue'),
  );
});

describe('in a group', () => {
  function linkComplaints() {
    return server.callFunction('officer-roads', 'linkDuplicateComplaints', {
      primaryComplaintId: 'complaint-1',
      complaintIds: ['complaint-2'],
    });
  }

  beforeEach(() =>
    writeComplaints(server, [
      OVERDUE_FIELDS,
      { ...OVERDUE_FIELDS, userId: 'citizen-b' },
    ]),
  );

  test("a duplicate's escalation marks the primary and reaches the supervisor", async () => {
    await linkComplaints();

    await escalateAs('citizen-b', 'complaint-2');

    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      escalatedAt: expect.anything(),
    });
    expect(await listNotifiedIds()).toEqual(['supervisor-roads']);
  });

  test("a duplicate's escalation is absent from the primary's timeline", async () => {
    await linkComplaints();

    await escalateAs('citizen-b', 'complaint-2');

    expect(
      await server.readCollection('complaints/complaint-1/events'),
    ).toEqual([]);
  });

  test("does not restore a primary's mark that is removed before the commit", async () => {
    await linkComplaints();
    const primaryReference = server.firestore.doc('complaints/complaint-1');
    await primaryReference.update({ escalatedAt: new Date(0) });
    runBeforeNextCommit(() => primaryReference.update({ escalatedAt: null }));

    await escalateAs('citizen-b', 'complaint-2');

    const [primary, duplicate] = await server.readCollection('complaints');
    expect(primary.escalatedAt).toEqual(duplicate.escalatedAt);
  });

  test("the primary's owner keeps their own escalation", async () => {
    await linkComplaints();
    await escalateAs('citizen-b', 'complaint-2');

    await escalateAs('citizen-a');

    expect(await listNotifiedIds()).toHaveLength(2);
  });

  test('linking an escalated complaint marks its primary', async () => {
    await escalateAs('citizen-b', 'complaint-2');

    await linkComplaints();

    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      escalatedAt: expect.anything(),
    });
  });
});
