import { listQueryTokenGroups } from '../../../domain/text/storedSearch';
import { seedMigratedDatabase } from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

test.each([
  ['مفاتيحي', 'مفاتيح على الشاطئ'],
  ['بمقعد', 'مفاتيح على الشاطئ'],
  ['wallets', 'Brown leather wallet'],
])('%j finds the post %j of version 0.1.0', async (searchText, title) => {
  await seedMigratedDatabase(server);
  const [tokens] = listQueryTokenGroups(searchText);

  const { docs } = await server.firestore
    .collection('publicPosts')
    .where('searchTokens', 'array-contains-any', tokens)
    .get();

  expect(docs.map(document => document.get('title'))).toEqual([title]);
});

test('every released post except the hidden one gets a projection', async () => {
  await seedMigratedDatabase(server);

  const posts = await server.readCollection('publicPosts');

  expect(posts.map(post => post.title).sort()).toEqual([
    'Brown leather wallet',
    'Expired post',
    'Resolved post',
    'مفاتيح على الشاطئ',
  ]);
});
