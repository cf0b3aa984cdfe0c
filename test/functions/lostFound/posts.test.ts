import { listQueryTokenGroups } from '../../../domain/text/storedSearch';
import { OUTSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import {
  buildPostInput,
  hidePost,
  seedPost,
  seedPostWithThread,
} from '../../fixtures/lostFound';
import { buildPhotoInput } from '../../fixtures/media';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
/** 00:30 on 11 March in Muscat. */
const NOW = new Date('2027-03-10T20:30:00Z');

function updatePost(postId, overrides = {}) {
  return server.callFunction(
    'citizen-a',
    'updateLostFoundPost',
    buildPostInput({ postId, ...overrides }),
  );
}

async function searchPostIds(searchText) {
  const { docs } = await server.firestore
    .collection('publicPosts')
    .where(
      'searchTokens',
      'array-contains-any',
      listQueryTokenGroups(searchText)[0],
    )
    .get();
  return docs.map(snapshot => snapshot.id);
}

async function exhaustQuota() {
  for (let index = 0; index < 5; index += 1) {
    await seedPost(server, { requestId: `request-${index}`, now: NOW });
  }
}

describe('createLostFoundPost', () => {
  test('a token query returns only the matching post', async () => {
    await seedPost(server);
    const { postId } = await seedPost(server, {
      title: 'جواز السفر',
      category: 'passport',
    });

    expect(await searchPostIds('Passport')).toEqual([postId]);
  });

  test("stores neither the owner's name nor their phone number", async () => {
    await server.callFunction(
      'citizen-b',
      'createLostFoundPost',
      buildPostInput(),
    );

    expect(
      JSON.stringify(await server.readCollection('lostFoundPosts')),
    ).not.toMatch(/Maryam|96892000002/);
  });

  test("accepts the current date in the governorate's time zone", async () => {
    await expect(
      seedPost(server, { itemDate: '2027-03-11', now: NOW }),
    ).resolves.toHaveProperty('postId');
  });

  test.each([
    ['future-item-date', { itemDate: '2027-03-12' }],
    ['outside-service-area', OUTSIDE_SERVICE_AREA],
    [
      'invalid-attachment',
      { attachments: [buildPhotoInput({ url: 'photo.jpg' })] },
    ],
  ])('refuses with %s', async (reason, overrides) => {
    await expect(
      seedPost(server, { now: NOW, ...overrides }),
    ).rejects.toMatchObject(buildRefusal(reason));
  });

  test.each([
    [null, 'unauthenticated'],
    ['officer-roads', 'permission-denied'],
  ])('refuses uid=%s with %s', async (uid, reason) => {
    await expect(
      server.callFunction(uid, 'createLostFoundPost', buildPostInput()),
    ).rejects.toMatchObject(buildRefusal(reason));
  });

  test('refuses the 6th post in 24 hours', async () => {
    await exhaustQuota();

    await expect(seedPost(server, { now: NOW })).rejects.toMatchObject(
      buildRefusal('post-quota-exceeded', {
        retryAt: '2027-03-11T20:30:00.000Z',
      }),
    );
  });

  test('a replayed requestId adds no post and needs no quota', async () => {
    await exhaustQuota();

    await seedPost(server, { requestId: 'request-0', now: NOW });

    expect(await server.readCollection('lostFoundPosts')).toHaveLength(5);
  });
});

test.each([
  'updateLostFoundPost',
  'resolveLostFoundPost',
  'deleteLostFoundPost',
])('%s refuses another citizen', async name => {
  const { postId } = await seedPost(server);

  await expect(
    server.callFunction('citizen-b', name, buildPostInput({ postId })),
  ).rejects.toMatchObject(buildRefusal('permission-denied'));
});

describe('updateLostFoundPost', () => {
  test('indexes the new title', async () => {
    const { postId } = await seedPost(server);

    await updatePost(postId, { title: 'Black backpack' });

    expect(await searchPostIds('backpack')).toEqual([postId]);
  });

  test("copies the new title to the post's threads", async () => {
    const { postId } = await seedPostWithThread(server);

    await updatePost(postId, { title: 'Black backpack' });

    expect(await server.readCollection('threads')).toMatchObject([
      { contextTitle: 'Black backpack' },
    ]);
  });

  test('verifies only the added photo', async () => {
    const [keptPhoto, addedPhoto] = [buildPhotoInput(), buildPhotoInput()];
    const { postId } = await seedPost(server, { attachments: [keptPhoto] });
    const verifyUpload = jest.spyOn(
      server.dependencies.mediaStorage,
      'verifyUpload',
    );

    await updatePost(postId, { attachments: [keptPhoto, addedPhoto] });

    expect(verifyUpload.mock.calls).toMatchObject([[{ url: addedPhoto.url }]]);
  });

  test('deletes the object of only the removed photo', async () => {
    const [keptPhoto, removedPhoto] = [buildPhotoInput(), buildPhotoInput()];
    const { postId } = await seedPost(server, {
      attachments: [keptPhoto, removedPhoto],
    });

    await updatePost(postId, { attachments: [keptPhoto] });

    expect(server.deletedUrls).toEqual([removedPhoto.url]);
  });

  test('leaves a hidden post hidden', async () => {
    const { postId } = await seedPost(server);
    await hidePost(server, postId);

    await updatePost(postId, { hidden: false });

    expect(await server.readCollection('lostFoundPosts')).toMatchObject([
      { hidden: true },
    ]);
  });

  test('refuses a resolved post', async () => {
    const { postId } = await seedPost(server);
    await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });

    await expect(updatePost(postId)).rejects.toMatchObject(
      buildRefusal('post-not-open'),
    );
  });
});

test('the owner resolves a post', async () => {
  const { postId } = await seedPost(server);

  await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });

  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { status: 'resolved', isExpired: false },
  ]);
});

describe('deleteLostFoundPost', () => {
  function deletePost(postId) {
    return server.callFunction('citizen-a', 'deleteLostFoundPost', { postId });
  }

  test('can be repeated', async () => {
    const { postId } = await seedPost(server);
    await deletePost(postId);

    await deletePost(postId);

    expect(await server.readCollection('lostFoundPosts')).toEqual([]);
  });

  test('deletes the objects of the photos', async () => {
    const photo = buildPhotoInput();
    const { postId } = await seedPost(server, { attachments: [photo] });

    await deletePost(postId);

    expect(server.deletedUrls).toEqual([photo.url]);
  });

  test('keeps the threads, closed', async () => {
    const { postId } = await seedPostWithThread(server);

    await deletePost(postId);

    expect(await server.readCollection('threads')).toMatchObject([
      { isClosed: true, contextTitle: 'Brown leather wallet' },
    ]);
  });
});
