import {
  buildStoredPhoto,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import {
  linkComplaints,
  runGroupTriggers,
  writeGroup,
} from '../../fixtures/duplicates';
import { seedMigratedDatabase } from '../../fixtures/releasedData';
import { listSequenceNumbers, setUpOpen311 } from './setUpOpen311';

const { server, sendRequest, createKey } = setUpOpen311();

const complaintId = 'complaint-1';

let startTime;

// The fixtures date each complaint at least 1 minute earlier.
beforeEach(() => {
  startTime = new Date();
});

function pollChanges(key, since = startTime) {
  const query = `extensions=true&updated_after=${since.toISOString()}`;
  return sendRequest(`requests.json?${query}`, key);
}

test.each([
  ['updateComplaintDetails', { categoryId: 'roads-sign' }, [1]],
  ['updateComplaintDetails', { lat: 23.571, lng: 58.395 }, [1]],
  ['updateComplaintDetails', { isUrgent: true }, []],
  ['addComplaintReply', { requestId: 'reply-request-1', text: 'Soon.' }, []],
])(
  'after %s with %j, a keyed poll finds the request and a keyless one %j',
  async (name, input, expected) => {
    await writeComplaint(server);

    await server.callFunction('officer-roads', name, { complaintId, ...input });

    const responses = [
      await pollChanges(await createKey()),
      await pollChanges(),
    ];
    expect(responses.map(listSequenceNumbers)).toEqual([[1], expected]);
  },
);

test('a keyless poll finds the removal of a hidden photo', async () => {
  await writeComplaint(server, { attachments: [buildStoredPhoto('first')] });

  await server.callFunction('admin', 'setComplaintPhotoHidden', {
    complaintId,
    attachmentId: 'first',
    hidden: true,
  });

  expect((await pollChanges()).json).toMatchObject([{ media_url: null }]);
});

test('a keyed poll finds a newly linked duplicate', async () => {
  await writeComplaints(server, [{}, {}]);

  await linkComplaints(server, 1, [2]);

  expect(listSequenceNumbers(await pollChanges(await createKey()))).toContain(
    2,
  );
});

test('a keyed poll finds an unlinked duplicate', async () => {
  await writeGroup(server);

  await server.callFunction('officer-roads', 'unlinkDuplicateComplaint', {
    complaintId: 'complaint-2',
  });

  expect(listSequenceNumbers(await pollChanges(await createKey()))).toEqual([
    2,
  ]);
});

test('a keyed poll finds the successor of a withdrawn primary', async () => {
  await writeGroup(server, [{}]);
  await changeStatusAs(server, 'citizen-a', {
    complaintId,
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
  });

  await runGroupTriggers(server);

  expect((await pollChanges(await createKey())).json).toMatchObject([
    { status: 'closed' },
    {
      status: 'open',
      extended_attributes: { primary_service_request_id: null },
    },
  ]);
});

test.each([
  ['publicComplaints', async () => undefined],
  ['complaints', () => createKey(null)],
])(
  'a poll finds all %s of a migrated database',
  async (collectionId, getKey) => {
    await seedMigratedDatabase(server);
    const documents = await server.readCollection(collectionId);

    const { json } = await pollChanges(await getKey(), new Date('2000-01-01'));

    expect(documents).not.toEqual([]);
    expect(json).toHaveLength(documents.length);
  },
);
