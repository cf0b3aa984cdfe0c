import { screen, waitFor } from '@testing-library/react-native';
import { buildSearchTokens } from '../../../domain/lostFound/postSearch';
import { LIST_PAGE_SIZE } from '../../../src/services/sources/listSource';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { seedPost } from '../../fixtures/lostFound';
import { POST_TITLE } from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

/** Seeds the default post, and `pageCount` pages of newer posts that have `title`. */
async function seedPostAfterPages(title, pageCount = 2) {
  const { postId } = await seedPost(server);
  const post = {
    ...(await server.readDocument(`publicPosts/${postId}`)),
    title,
  };
  const batch = server.firestore.batch();
  for (let index = 1; index <= pageCount * LIST_PAGE_SIZE; index += 1) {
    batch.set(server.firestore.doc(`publicPosts/newer-${index}`), {
      ...post,
      id: `newer-${index}`,
      searchTokens: buildSearchTokens(post),
      createdAt: new Date(Date.now() + index),
    });
  }
  await batch.commit();
}

async function searchPosts(searchText, listedTitle) {
  await launchApp();
  await pressControls('Lost & found');
  await screen.findAllByText(listedTitle);
  await fillFields({ 'Search by keyword': searchText });
  await waitFor(() =>
    expect(screen.queryAllByText(listedTitle).length).toBe(0),
  );
}

test('each tab lists the posts of its type', async () => {
  await seedPost(server);
  await seedPost(server, { type: 'found', title: 'Silver ring' });
  await launchApp();

  await pressControls('Lost & found', 'Found');

  expect(await screen.findByText('Silver ring')).toBeOnTheScreen();
  expect(screen.queryByText(POST_TITLE)).toBeNull();
});

test('a prefix finds a post beyond the first page', async () => {
  await seedPostAfterPages('Silver ring');

  await searchPosts('WALL', 'Silver ring');

  expect(await screen.findByText(POST_TITLE)).toBeOnTheScreen();
});

test('several words find a post behind 400 that match only the longest word', async () => {
  await seedPostAfterPages('Black leather bag', 20);

  await searchPosts('brown leather', 'Black leather bag');

  expect(await screen.findByText(POST_TITLE)).toBeOnTheScreen();
});

test('a definite noun finds a post that has it with a possessive', async () => {
  await seedPost(server);
  await seedPost(server, { title: 'ضاعت نظارتي بمطرح' });

  await searchPosts('النظارة مطرح', POST_TITLE);

  expect(await screen.findByText('ضاعت نظارتي بمطرح')).toBeOnTheScreen();
});

test('"passport" finds a post written in Arabic through its category', async () => {
  await seedPost(server);
  await seedPost(server, {
    category: 'passport',
    title: 'جواز أزرق',
    description: 'فُقد قرب سوق مطرح مساء أمس.',
  });

  await searchPosts('passport', POST_TITLE);

  expect(await screen.findByText('جواز أزرق')).toBeOnTheScreen();
});

test('a search with no match renders the empty state', async () => {
  await seedPost(server);

  await searchPosts('red wallet', POST_TITLE);

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
