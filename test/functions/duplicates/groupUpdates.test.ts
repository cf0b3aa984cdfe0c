import { applyGroupUpdates } from '../../../functions/src/duplicates/applyGroupUpdates';
import { buildRefNo } from '../../fixtures/complaintDocuments';
import {
  changeStatus,
  getComplaintId,
  linkComplaints,
  readComplaints,
  readSettledComplaints,
  readSettledTimeline,
  readTimeline,
  runGroupTriggers,
  transferComplaint,
  UPDATE_TEXT,
  writeGroup,
} from '../../fixtures/duplicates';
import { buildPhotoInput } from '../../fixtures/media';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const OFFICER = 'officer-roads';
const LINKED = { primaryComplaintId: 'complaint-1' };
const SHARED = { isSharedWithGroup: true };

function resolveComplaint(number, fields = {}) {
  return server.callFunction(OFFICER, 'advanceComplaintStatus', {
    complaintId: getComplaintId(number),
    fromStatus: 'submitted',
    toStatus: 'resolved',
    resolutionNote: UPDATE_TEXT,
    resolutionPhoto: buildPhotoInput(),
    ...fields,
  });
}

function addReply(uid, fields) {
  return server.callFunction(uid, 'addComplaintReply', {
    requestId: 'first',
    complaintId: 'complaint-1',
    text: UPDATE_TEXT,
    ...fields,
  });
}

async function listAlerts() {
  const notifications = await server.readCollection('notifications');
  return notifications.filter(({ isSilent }) => !isSilent);
}

describe('resolving the primary', () => {
  test('takes each duplicate through its own remaining transitions', async () => {
    await writeGroup(server, [{ status: 'received' }]);

    await resolveComplaint(1);

    expect(await readSettledTimeline(server, 2)).toMatchObject([
      { fromStatus: 'received', toStatus: 'in_progress' },
      { fromStatus: 'in_progress', toStatus: 'resolved' },
    ]);
  });

  test('alerts each owner of a group of 120 once, with their own reference', async () => {
    const owners = await server.seedCitizens(120);
    await writeGroup(
      server,
      owners.map(({ id }) => ({ userId: id })),
    );

    await resolveComplaint(1);

    const complaints = await readSettledComplaints(server);
    expect(
      (await listAlerts())
        .map(({ userId, parameters }) => [
          userId,
          parameters.refNo,
          parameters.status,
        ])
        .sort(),
    ).toEqual(
      complaints.map(({ userId, refNo }) => [userId, refNo, 'resolved']).sort(),
    );
  });

  test('shares neither the note nor the photo by default', async () => {
    await writeGroup(server);

    await resolveComplaint(1);

    expect((await readSettledComplaints(server))[1]).toMatchObject({
      status: 'resolved',
      resolutionNote: null,
      resolutionPhoto: null,
    });
  });

  test('shares the note and a copy of the photo on request', async () => {
    await writeGroup(server);

    await resolveComplaint(1, SHARED);

    expect((await readSettledComplaints(server))[1]).toMatchObject({
      resolutionNote: UPDATE_TEXT,
      resolutionPhoto: { ownerId: 'complaint-2' },
    });
  });

  test('gives the owner of a duplicate no data of the primary but its id', async () => {
    await writeGroup(server, [{}], { displayName: 'Maryam' });

    await resolveComplaint(1, SHARED);

    const [, duplicate] = await readSettledComplaints(server);
    const readableText = JSON.stringify([
      { ...duplicate, primaryComplaintId: null },
      await readTimeline(server, duplicate.id),
      await server.readDocument(`publicComplaints/${duplicate.id}`),
      (await server.readCollection('notifications')).filter(
        ({ userId }) => userId === 'citizen-b',
      ),
    ]);
    expect(
      [
        'complaint-1',
        'Complaint 1',
        'citizen-a',
        'Maryam',
        buildRefNo(1),
      ].filter(value => readableText.includes(value)),
    ).toEqual([]);
  });

  test("leaves a duplicate's reply unanswered", async () => {
    await writeGroup(server, [{ hasUnansweredReply: true }]);

    await resolveComplaint(1, SHARED);

    expect((await readSettledComplaints(server))[1].hasUnansweredReply).toBe(
      true,
    );
  });

  test('resolves a duplicate whose owner has deleted their account', async () => {
    await writeGroup(server, [{ userId: null }], { userId: null });

    await resolveComplaint(1);

    expect((await readSettledComplaints(server))[1].status).toBe('resolved');
  });

  test("unlinks the officer's own complaint instead of resolving it", async () => {
    await writeGroup(server, [{ userId: OFFICER }]);

    await resolveComplaint(1);

    expect(await readSettledComplaints(server)).toMatchObject([
      { duplicateCount: 0 },
      { status: 'submitted', primaryComplaintId: null },
    ]);
  });

  test("resolves a duplicate that staff filed for the officer's number", async () => {
    await writeGroup(server, [{ userId: OFFICER, channel: 'staff' }]);

    await resolveComplaint(1);

    expect(await readSettledComplaints(server)).toMatchObject([
      { duplicateCount: 1 },
      { status: 'resolved', ...LINKED },
    ]);
  });
});

describe('the trigger', () => {
  test('applies an update once when it runs twice at the same time', async () => {
    await writeGroup(server);
    await changeStatus(server, OFFICER, 1, 'submitted', 'received');

    await Promise.all([runGroupTriggers(server), runGroupTriggers(server)]);

    expect(await readTimeline(server, 'complaint-2')).toHaveLength(1);
  });

  test('applies earlier pending updates first', async () => {
    await writeGroup(server);
    await addReply(OFFICER, SHARED);
    await changeStatus(server, OFFICER, 1, 'submitted', 'received');
    await transferComplaint(server, 1);

    await applyGroupUpdates(
      server.createContext(),
      await server.readDocument('groupUpdates/complaint-1-3'),
    );

    expect(await readTimeline(server, 'complaint-2')).toMatchObject([
      { kind: 'reply' },
      { kind: 'status_change' },
      { kind: 'transfer' },
    ]);
  });

  test('skips a complaint that was linked after the update', async () => {
    await writeGroup(server, [{}, { primaryComplaintId: null }], {
      duplicateCount: 1,
    });
    await addReply(OFFICER, SHARED);

    await linkComplaints(server, 1, [3]);

    expect(await readSettledTimeline(server, 3)).toEqual([]);
  });

  test('updates the other duplicates and keeps the update when one is malformed', async () => {
    await writeGroup(server, [{ rating: 'five' }, {}]);
    await resolveComplaint(1);

    await expect(runGroupTriggers(server)).rejects.toThrow('complaint-2');

    expect((await readComplaints(server))[2].status).toBe('resolved');
    expect(await server.readCollection('groupUpdates')).toHaveLength(1);
  });
});

describe('a reply on the primary', () => {
  beforeEach(() => writeGroup(server, [{}]));

  test("reaches a duplicate's owner when the officer shares it", async () => {
    await addReply(OFFICER, SHARED);

    expect(await readSettledTimeline(server, 2)).toMatchObject([
      { text: UPDATE_TEXT },
    ]);
    expect(await listAlerts()).toContainEqual(
      expect.objectContaining({ userId: 'citizen-b', targetId: 'complaint-2' }),
    );
  });

  test.each([
    ['the officer does not share it', OFFICER, {}],
    ['its owner asks to share it', 'citizen-a', SHARED],
  ])('stays on the primary when %s', async (_, uid, fields) => {
    await addReply(uid, fields);

    expect(await readSettledTimeline(server, 2)).toEqual([]);
  });
});

test("a shared reply's photo is copied to each duplicate", async () => {
  await writeGroup(server);

  await addReply(OFFICER, {
    ...SHARED,
    text: null,
    photos: [buildPhotoInput()],
  });

  expect(await readSettledTimeline(server, 2)).toMatchObject([
    { kind: 'reply', text: null, photos: [{ ownerId: getComplaintId(2) }] },
  ]);
});
