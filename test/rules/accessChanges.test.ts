import { limit, where } from 'firebase/firestore';
import { startLostFoundThread } from '../../functions/src/lostFound/startLostFoundThread';
import { seedComplaint } from '../fixtures/complaints';
import {
  buildMessageInput,
  hidePost,
  seedPost,
  seedPostWithThread,
} from '../fixtures/lostFound';
import { seedTicket } from '../fixtures/supportTickets';
import { ACCESS_BY_PATH, DOCUMENT_DATA, ALL_CALLERS } from './accessTable';
import { ALLOWED, DENIED, setUpRulesTest } from './setUpRulesTest';

const { server, getClient } = setUpRulesTest();

const RESTRICTED_PATHS = Object.keys(ACCESS_BY_PATH).filter(
  path =>
    !ACCESS_BY_PATH[path].get?.includes('guest') && path !== 'users/citizen-a',
);

async function expectReaders(sendRequest, expectedUids) {
  const outcomes = await Promise.all(
    ALL_CALLERS.map(async uid => [uid, await sendRequest(getClient(uid))]),
  );
  expect(outcomes).toEqual(
    ALL_CALLERS.map(uid => [
      uid,
      expectedUids.includes(uid) ? ALLOWED : DENIED,
    ]),
  );
}

test.each([
  [
    'a demoted officer',
    'officer-roads',
    { role: 'citizen', departmentId: null },
  ],
  ['a moved officer', 'officer-roads', { departmentId: 'water' }],
  [
    'an officer who has just joined the department',
    'officer-water',
    { departmentId: 'roads' },
  ],
  ['a demoted admin', 'admin', { role: 'citizen' }],
  ['a deleted citizen', 'citizen-a', { deleted: true }],
  ['a deleted officer', 'officer-roads', { deleted: true }],
  ['a deleted admin', 'admin', { deleted: true }],
])(
  'the unexpired token of %s reads no restricted document',
  async (_, uid, changes) => {
    const batch = server.firestore.batch();
    RESTRICTED_PATHS.forEach(path =>
      batch.set(server.firestore.doc(path), DOCUMENT_DATA),
    );
    batch.update(server.firestore.doc(`users/${uid}`), changes);
    await batch.commit();

    const outcomes = await Promise.all(
      RESTRICTED_PATHS.map(async path => [
        path,
        await getClient(uid).getDocument(path),
      ]),
    );

    expect(outcomes).toEqual(RESTRICTED_PATHS.map(path => [path, DENIED]));
  },
);

describe('after a transfer', () => {
  let complaintPath;

  beforeEach(async () => {
    const { complaintId } = await seedComplaint(server);
    complaintPath = `complaints/${complaintId}`;
    await server.callFunction('officer-roads', 'transferComplaint', {
      complaintId,
      departmentId: 'water',
      categoryId: 'water-leak',
      text: 'A pipe caused it.',
    });
  });

  test('the complaint is readable in the new department only', async () => {
    await expectReaders(
      client => client.getDocument(complaintPath),
      ['citizen-a', 'officer-water', 'admin'],
    );
  });

  test('the events are readable in the new department only', async () => {
    await expectReaders(
      client => client.listDocuments(`${complaintPath}/events`),
      ['citizen-a', 'officer-water', 'admin'],
    );
  });

  test('the internal notes stay hidden from the owner', async () => {
    await expectReaders(
      client => client.listDocuments(`${complaintPath}/internalNotes`),
      ['officer-water', 'admin'],
    );
  });
});

test('only the owner and admins get a hidden post', async () => {
  const { postId } = await seedPost(server);
  await hidePost(server, postId);

  await expectReaders(
    client => client.getDocument(`lostFoundPosts/${postId}`),
    ['citizen-a', 'admin'],
  );
});

test('only the owner and admins list all the posts of one user', async () => {
  await expectReaders(
    client =>
      client.listDocuments(
        'lostFoundPosts',
        where('userId', '==', 'citizen-a'),
      ),
    ['citizen-a', 'admin'],
  );
});

test('only the owner and admins list the visible posts of one user', async () => {
  await expectReaders(
    client =>
      client.listDocuments(
        'lostFoundPosts',
        where('userId', '==', 'citizen-a'),
        where('hidden', '==', false),
        limit(20),
      ),
    ['citizen-a', 'admin'],
  );
});

test('a blocked user cannot list the blocks against them', async () => {
  await expectReaders(
    client =>
      client.listDocuments(
        'userBlocks',
        where('blockedUserId', '==', 'citizen-b'),
      ),
    [],
  );
});

describe.each([
  ['thread', threadId => client => client.getDocument(`threads/${threadId}`)],
  [
    'messages',
    threadId => client => client.listDocuments(`threads/${threadId}/messages`),
  ],
])('reading the %s', (_, createRequest) => {
  test('of an enquiry is allowed to its two participants only', async () => {
    const { threadId } = await seedPostWithThread(server);

    await expectReaders(createRequest(threadId), ['citizen-a', 'citizen-b']);
  });

  test('of an enquiry is denied to another enquirer of the post', async () => {
    const { postId } = await seedPostWithThread(server);
    const [enquirer] = await server.seedCitizens(1);
    const { threadId } = await startLostFoundThread(
      server.createContext(enquirer),
      buildMessageInput({ postId }),
    );

    await expectReaders(createRequest(threadId), ['citizen-a']);
  });

  test('of a ticket is allowed to its owner and admins only', async () => {
    const { ticketId } = await seedTicket(server);

    await expectReaders(createRequest(ticketId), ['citizen-a', 'admin']);
  });
});
