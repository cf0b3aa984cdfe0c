import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path/posix';
import {
  EXEMPTION_BY_COLLECTION_ID,
  PERSONAL_DATA_INVENTORY,
} from '../../../functions/src/personalData/personalDataInventory';
import { readDatabase } from '../../fixtures/databaseScan';
import { setUpCallables } from '../callables/setUpCallables';
import { seedValidCalls } from '../callables/validCalls';

const { server, getCallOutcome } = setUpCallables();

const ERASED_IDS = PERSONAL_DATA_INVENTORY.map(entry => entry.collectionId);
const LISTED_IDS = [...ERASED_IDS, ...Object.keys(EXEMPTION_BY_COLLECTION_ID)];

function listUnlistedIds(collectionIds) {
  expect(collectionIds).toEqual(expect.arrayContaining(['users', 'messages']));
  return [...new Set(collectionIds)].filter(id => !LISTED_IDS.includes(id));
}

function listCaptures(filePath, pattern) {
  const source = readFileSync(filePath, 'utf8');
  return [...source.matchAll(pattern)].map(([, capture]) => capture);
}

test('lists every collection that the server source names', () => {
  const collectionIds = readdirSync('functions/src', { recursive: true })
    .map(fileName => join('functions/src', String(fileName)))
    .filter(filePath => filePath.endsWith('.ts'))
    .flatMap(filePath => [
      ...listCaptures(filePath, /\.collection(?:Group)?\(\s*'(\w+)'/g),
      ...listCaptures(filePath, /\.doc\(\s*['`](\w+)\//g),
      ...listCaptures(filePath, /_COLLECTION(?:_ID)? = '(\w+)'/g),
    ]);

  expect(listUnlistedIds(collectionIds)).toEqual([]);
});

test('lists every collection in firestore.rules', () => {
  const collectionIds = listCaptures(
    'firestore.rules',
    /match \/(?!databases)(\w+)\//g,
  );

  expect(listUnlistedIds(collectionIds)).toEqual([]);
});

test('lists every collection and subcollection that the callables write', async () => {
  for (const call of await seedValidCalls(server)) {
    await getCallOutcome(...call);
  }

  const paths = Object.keys(await readDatabase(server)).filter(
    // Only the fake storage writes this collection.
    path => !path.startsWith('devUploads/'),
  );

  expect(listUnlistedIds(paths.map(path => basename(dirname(path))))).toEqual(
    [],
  );
});
