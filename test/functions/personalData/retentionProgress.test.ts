import { addMonths } from 'date-fns/addMonths';
import { Query } from 'firebase-admin/firestore';
import { JOB_PAGE_SIZE } from '../../../functions/src/database/processQueryInPages';
import { finishRestore } from '../../../functions/src/restore/finishRestore';
import { countExpiredRecords } from '../../../functions/src/retention/countExpiredRecords';
import {
  buildStoredPhoto,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import {
  AFTER_PERIOD,
  runAfterNextQuery,
  setUpRetention,
} from './setUpRetention';

const { server, applyRetention, setPeriod, listOwnerIds } = setUpRetention();

test('a second run reads no record', async () => {
  await writeComplaints(server, [{ status: 'closed' }, { status: 'received' }]);
  await applyRetention();
  const querySpy = jest.spyOn(Query.prototype, 'get');

  await applyRetention();

  const pages = await Promise.all(
    querySpy.mock.results.map(({ value }) => value),
  );
  expect(new Set(pages.map(({ size }) => size))).toEqual(new Set([0]));
});

test('a longer period stops a run after its page, and the rest stays due', async () => {
  await writeComplaints(
    server,
    Array(JOB_PAGE_SIZE + 1).fill({ status: 'closed', isPublic: false }),
  );
  runAfterNextQuery('complaints', () => setPeriod(120));

  await applyRetention();

  const context = server.createContext('admin', { now: AFTER_PERIOD });
  expect((await listOwnerIds()).filter(Boolean)).toHaveLength(1);
  expect(
    await countExpiredRecords(context, { retentionMonths: 6 }),
  ).toMatchObject({ complaints: 1 });
});

test('a record that was copied from a backup is anonymised again', async () => {
  const backupComplaints = [{ status: 'closed', updatedAt: new Date() }];
  await writeComplaints(server, backupComplaints);
  await applyRetention();
  await writeComplaints(server, backupComplaints);
  await finishRestore(server.createContext());

  await applyRetention();

  expect(await listOwnerIds()).toEqual([null]);
});

describe('after a record has failed', () => {
  beforeEach(async () => {
    await writeComplaints(server, [
      {
        status: 'closed',
        isPublic: false,
        attachments: [buildStoredPhoto('first')],
      },
      { status: 'closed' },
    ]);
    const mediaStorage = {
      deleteObject: () => Promise.reject(new Error('storage is unavailable')),
    };
    await Promise.allSettled([applyRetention({ mediaStorage })]);
  });

  test('the later record is anonymised', async () => {
    expect(await listOwnerIds()).toEqual(['citizen-a', null]);
  });

  test('the next run retries it', async () => {
    await applyRetention();

    expect(await listOwnerIds()).toEqual([null, null]);
  });

  test('it stays pending while a longer period applies', async () => {
    await setPeriod(120);
    await applyRetention();

    await applyRetention({ now: addMonths(AFTER_PERIOD, 120) });

    expect(await listOwnerIds()).toEqual([null, null]);
  });
});

test('600 failed records do not block a later one, and the run fails', async () => {
  const batch = server.firestore.batch();
  for (let index = 0; index <= 600; index += 1) {
    batch.set(server.firestore.doc(`moderationCases/${index}`), {
      authorId: 'citizen-a',
      photos: index < 600 ? 'malformed' : [],
      actions: [],
      closedAt: new Date(index),
    });
  }
  await batch.commit();

  await expect(applyRetention()).rejects.toThrow('failureCount=600');

  expect(await server.readDocument('moderationCases/600')).toMatchObject({
    authorId: null,
  });
});
