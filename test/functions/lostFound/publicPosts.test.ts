import { POST_LIFETIME_MS } from '../../../domain/lostFound/lostFoundLimits';
import { expireLostFoundPosts } from '../../../functions/src/lostFound/expireLostFoundPosts';
import { erasePersonalData } from '../../../functions/src/personalData/erasePersonalData';
import { buildPostInput, hidePost, seedPost } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
let postId;

function callAsOwner(name, request = {}) {
  return server.callFunction('citizen-a', name, { ...request, postId });
}

function editPost() {
  return callAsOwner(
    'updateLostFoundPost',
    buildPostInput({ title: 'Black wallet' }),
  );
}

function expirePost() {
  return expireLostFoundPosts(
    server.createContext(null, {
      now: new Date(Date.now() + POST_LIFETIME_MS),
    }),
  );
}

const CHANGES = [
  ['an edit', editPost, { title: 'Black wallet' }],
  [
    'a resolution',
    () => callAsOwner('resolveLostFoundPost'),
    { status: 'resolved', isExpired: false },
  ],
  ['the expiry', expirePost, { status: 'resolved', isExpired: true }],
];

beforeEach(async () => {
  ({ postId } = await seedPost(server));
});

test('the projection has only the allowlisted fields', async () => {
  await editPost();

  const projection = await server.readDocument(`publicPosts/${postId}`);

  expect(Object.keys(projection).sort()).toEqual([
    'attachments',
    'category',
    'createdAt',
    'description',
    'districtId',
    'id',
    'isExpired',
    'itemDate',
    'lat',
    'lng',
    'searchTokens',
    'status',
    'title',
    'type',
  ]);
});

test.each(CHANGES)(
  '%s updates the projection',
  async (_title, changePost, expectedFields) => {
    await changePost();

    expect(await server.readCollection('publicPosts')).toMatchObject([
      expectedFields,
    ]);
  },
);

test.each(CHANGES)(
  '%s does not publish a hidden post',
  async (_title, changePost) => {
    await hidePost(server, postId);

    await changePost();

    expect(await server.readCollection('publicPosts')).toEqual([]);
  },
);

test('a restoration publishes the edit of a hidden post', async () => {
  await hidePost(server, postId);
  await editPost();

  await server.callFunction('admin', 'setLostFoundPostHidden', {
    postId,
    hidden: false,
  });

  expect(await server.readCollection('publicPosts')).toMatchObject([
    { title: 'Black wallet' },
  ]);
});

test.each([
  ['deleting the post', () => callAsOwner('deleteLostFoundPost')],
  [
    "erasing its owner's data",
    () => erasePersonalData(server.createContext(), 'citizen-a'),
  ],
])('%s deletes the projection', async (_title, removePost) => {
  await removePost();

  expect(await server.readCollection('publicPosts')).toEqual([]);
});
