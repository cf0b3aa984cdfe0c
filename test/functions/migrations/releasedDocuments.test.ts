import { Timestamp } from 'firebase-admin/firestore';
import { execFile } from 'node:child_process';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { MIGRATIONS } from '../../../functions/src/migrations/migrations';
import { runMigrations } from '../../../functions/src/migrations/runMigrations';
import { readDatabase } from '../../fixtures/databaseScan';
import {
  readReleasedDocuments,
  seedMigratedDatabase,
} from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';
import { getDocumentSchema } from './documentSchemas';

const server = setUpTestServer();

function convertTimestamps(value) {
  if (value instanceof Timestamp) {
    return value.toDate();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [
      key,
      convertTimestamps(field),
    ]),
  );
}

test('every migrated document parses with the current schema and keeps its values', async () => {
  await seedMigratedDatabase(server);
  const database = await readDatabase(server);
  const paths = Object.keys(readReleasedDocuments());

  const results = paths.map(path => ({
    path,
    ...getDocumentSchema(path).safeParse({
      ...database[path],
      id: basename(path),
    }),
  }));

  expect(results.filter(result => !result.success)).toEqual([]);
  expect(results).toMatchObject(
    paths.map(path => ({ path, data: convertTimestamps(database[path]) })),
  );
});

test('a second application of every migration changes nothing', async () => {
  await seedMigratedDatabase(server);
  const expectedDatabase = await readDatabase(server);
  await server.firestore.recursiveDelete(
    server.firestore.collection('migrations'),
  );

  await runMigrations(server.firestore, MIGRATIONS);

  expect(await readDatabase(server)).toEqual(expectedDatabase);
});

test('the script uses the running emulators for the demo project', async () => {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'migrate', '--', '--project', 'demo-jiwar'],
    { env: process.env },
  );

  expect(stdout).toContain('project=demo-jiwar is up to date.');
});
