import { FieldValue } from 'firebase-admin/firestore';
import { JOB_PAGE_SIZE } from '../../../functions/src/database/processQueryInPages';
import { MIGRATIONS } from '../../../functions/src/migrations/migrations';
import { runMigrations } from '../../../functions/src/migrations/runMigrations';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** By default it adds `upperName`, and fails for a document without a `name`. */
function buildMigration(overrides = {}) {
  return {
    number: 1,
    description: 'Add upperName',
    collectionId: 'samples',
    computeFields: jest.fn(snapshot => ({
      upperName: snapshot.get('name').toUpperCase(),
    })),
    ...overrides,
  };
}

function applyMigrations(...migrations) {
  return runMigrations(server.firestore, migrations);
}

function seedDocuments(dataByPath) {
  const batch = server.firestore.batch();
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(server.firestore.doc(path), data);
  }
  return batch.commit();
}

/** Seeds one full page and `samples/last`. */
function seedTwoPages() {
  const firstPage = Array.from({ length: JOB_PAGE_SIZE }, (_, index) => [
    `samples/first-${index}`,
    { name: 'a' },
  ]);
  return seedDocuments({
    ...Object.fromEntries(firstPage),
    'samples/last': { name: 'z' },
  });
}

test('the registered migrations are numbered consecutively from 1', () => {
  expect(MIGRATIONS.map(migration => migration.number)).toEqual(
    MIGRATIONS.map((_, index) => index + 1),
  );
});

test('adds a field and keeps the others', async () => {
  await seedDocuments({ 'samples/a': { name: 'a', laterField: 1 } });

  await applyMigrations(buildMigration());

  expect(await server.readDocument('samples/a')).toEqual({
    name: 'a',
    upperName: 'A',
    laterField: 1,
  });
});

test('migrates the subcollection of every parent', async () => {
  const paths = ['parents/a/samples/first', 'parents/b/samples/first'];
  await seedDocuments({ [paths[0]]: { name: 'a' }, [paths[1]]: { name: 'b' } });

  await applyMigrations(buildMigration());

  expect(await Promise.all(paths.map(server.readDocument))).toMatchObject([
    { upperName: 'A' },
    { upperName: 'B' },
  ]);
});

test('does not write a document that already has the values', async () => {
  const history = [{ changedAt: new Date('2027-01-01T00:00:00.123Z') }];
  const { writeTime } = await server.firestore
    .doc('samples/a')
    .set({ history, owner: { id: null } });

  await applyMigrations(
    buildMigration({
      computeFields: () => ({
        history,
        'owner.id': null,
        removedField: FieldValue.delete(),
      }),
    }),
  );

  const { updateTime } = await server.firestore.doc('samples/a').get();
  expect(updateTime).toEqual(writeTime);
});

test('logs the numbers of scanned, changed and failed documents', async () => {
  await seedDocuments({
    'samples/a': { name: 'a' },
    'samples/b': { name: 'b', upperName: 'B' },
    'samples/malformed': {},
  });
  const logProgress = jest.fn();

  await runMigrations(server.firestore, [buildMigration()], logProgress);

  expect(logProgress).toHaveBeenLastCalledWith(
    '  scannedCount=3 changedCount=1 failureCount=1',
  );
});

test('skips a completed migration', async () => {
  await seedDocuments({ 'samples/a': { name: 'a' } });
  await applyMigrations(buildMigration());
  const migration = buildMigration();

  await applyMigrations(migration);

  expect(migration.computeFields).not.toHaveBeenCalled();
});

test('resumes an interrupted run after its last complete page', async () => {
  await seedTwoPages();
  const interruptedRun = runMigrations(
    server.firestore,
    [buildMigration()],
    message => {
      if (message.includes('scannedCount')) {
        throw new Error('interrupted');
      }
    },
  );
  await expect(interruptedRun).rejects.toThrow('interrupted');
  const migration = buildMigration();

  await applyMigrations(migration);

  expect(migration.computeFields.mock.calls.map(([{ id }]) => id)).toEqual([
    'last',
  ]);
});

test('reports a malformed document and migrates the pages after it', async () => {
  await seedTwoPages();
  await seedDocuments({ 'samples/first-0': {} });

  const failures = await applyMigrations(buildMigration());

  expect(failures).toMatchObject([
    { migrationNumber: 1, path: 'samples/first-0' },
  ]);
  const samples = await server.readCollection('samples');
  expect(samples.filter(sample => !sample.upperName)).toEqual([{}]);
});

test('retries a failed document in the next run', async () => {
  await seedTwoPages();
  await seedDocuments({ 'samples/first-0': {} });
  await applyMigrations(buildMigration());
  await seedDocuments({ 'samples/first-0': { name: 'repaired' } });

  await applyMigrations(buildMigration());

  expect(await server.readDocument('samples/first-0')).toMatchObject({
    upperName: 'REPAIRED',
  });
});

test('applies a later migration only to the documents that passed the earlier one', async () => {
  await seedDocuments({ 'samples/a': { name: 'a' }, 'samples/malformed': {} });

  await applyMigrations(
    buildMigration(),
    buildMigration({ number: 2, computeFields: () => ({ version: 2 }) }),
  );

  expect(await server.readCollection('samples')).toEqual([
    { name: 'a', upperName: 'A', version: 2 },
    {},
  ]);
});

test('does not overwrite a change that is made after it read the document', async () => {
  await seedDocuments({ 'samples/a': { name: 'a' } });
  let concurrentWrite;

  await applyMigrations(
    buildMigration({
      async computeFields(snapshot) {
        concurrentWrite ??= snapshot.ref.update({ name: 'b', upperName: 'B' });
        // A round trip, during which an unblocked write would commit.
        await server.readDocument('settings/public');
        return { upperName: snapshot.get('name').toUpperCase() };
      },
    }),
  );
  await concurrentWrite;

  expect(await server.readDocument('samples/a')).toEqual({
    name: 'b',
    upperName: 'B',
  });
});
