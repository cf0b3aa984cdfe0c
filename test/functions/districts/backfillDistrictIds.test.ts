import { addMinutes } from 'date-fns';
import { Query } from 'firebase-admin/firestore';
import { JOB_PAGE_SIZE } from '../../../functions/src/database/processQueryInPages';
import {
  backfillDistrictIds,
  finaliseDistrictBackfills,
} from '../../../functions/src/districts/backfillDistrictIds';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { buildDistrictInput, EAST_POLYGON } from '../../fixtures/geoJson';
import { runAfterNextCall } from '../../fixtures/interleaving';
import { seedPost } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const EAST_PIN = { lat: 23.6, lng: 58.55 };

function importDistricts() {
  const districts = [
    buildDistrictInput('west'),
    buildDistrictInput('east', EAST_POLYGON),
  ];
  return server.callFunction('admin', 'importDistricts', { districts });
}

async function runBackfill() {
  const [backfill] = await server.readCollection('districtBackfills');
  await backfillDistrictIds(server.createContext(), backfill);
}

async function readDistrictIds(collectionId) {
  return (await server.readCollection(collectionId)).map(
    ({ districtId }) => districtId,
  );
}

function runAfterComplaintPage(pageSize, runAction) {
  runAfterNextCall(
    Query.prototype,
    'get',
    runAction,
    ({ docs }) =>
      docs.length === pageSize && docs[0].ref.parent.id === 'complaints',
  );
}

test('sets the district of existing complaints, and publishes no private one', async () => {
  await writeComplaints(server, [{ isPublic: false }, EAST_PIN]);
  await importDistricts();

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual(['west', 'east']);
  expect(await readDistrictIds('publicComplaints')).toEqual(['east']);
});

test('sets the district of an existing post and its projection', async () => {
  await seedPost(server, EAST_PIN);
  await importDistricts();

  await runBackfill();

  expect(await readDistrictIds('lostFoundPosts')).toEqual(['east']);
  expect(await readDistrictIds('publicPosts')).toEqual(['east']);
});

test('a complaint with a rounded pin keeps its district while that exists', async () => {
  const fields = { ...EAST_PIN, isPublic: false, isAnonymised: true };
  await writeComplaints(server, [
    { ...fields, districtId: 'west' },
    { ...fields, districtId: 'deleted' },
  ]);
  await importDistricts();

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual(['west', 'east']);
});

test('changes no other field', async () => {
  await writeComplaints(server, [{}]);
  const complaint = await server.readDocument('complaints/complaint-1');
  await importDistricts();

  await runBackfill();

  expect(await server.readDocument('complaints/complaint-1')).toEqual({
    ...complaint,
    districtId: 'west',
  });
});

test('skips a document without a valid pin', async () => {
  await writeComplaints(server, [{ lat: 'north', isPublic: false }, {}]);
  await importDistricts();

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual([null, 'west']);
});

test.each([
  [['west'], 'east'],
  [['west', 'east'], null],
])('deleting %j leaves districtId=%s', async (deletedIds, expectedId) => {
  await importDistricts();
  await writeComplaints(server, [{ districtId: 'west' }]);
  for (const districtId of deletedIds) {
    await server.callFunction('admin', 'deleteDistrict', { districtId });
  }

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual([expectedId]);
});

test('a retry continues after the last committed page', async () => {
  await writeComplaints(
    server,
    Array(JOB_PAGE_SIZE + 5).fill({ isPublic: false }),
  );
  await importDistricts();
  runAfterComplaintPage(5, () => Promise.reject(new Error('interrupted')));
  await expect(runBackfill()).rejects.toThrow('interrupted');
  await server.firestore
    .doc('complaints/complaint-1')
    .update({ districtId: 'marker' });

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual([
    'marker',
    ...Array(JOB_PAGE_SIZE + 4).fill('west'),
  ]);
});

test('uses a pin that moved after its page was read', async () => {
  await writeComplaints(server, [{}]);
  await importDistricts();
  runAfterComplaintPage(1, () =>
    server.firestore
      .doc('complaints/complaint-1')
      .update({ ...EAST_PIN, districtId: 'east' }),
  );

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual(['east']);
});

test('writes nothing once a later change has replaced it', async () => {
  await writeComplaints(server, [{}]);
  await importDistricts();
  runAfterComplaintPage(1, () =>
    server.callFunction('admin', 'deleteDistrict', { districtId: 'west' }),
  );

  await runBackfill();

  expect(await readDistrictIds('complaints')).toEqual([null]);
  expect(await server.readCollection('districtBackfills')).toMatchObject([
    { isComplete: false },
  ]);
});

describe('a complaint that commits with the previous boundaries after the backfill', () => {
  function finaliseAfter(minuteCount) {
    return finaliseDistrictBackfills(
      server.createContext(null, { now: addMinutes(new Date(), minuteCount) }),
    );
  }

  beforeEach(async () => {
    await importDistricts();
    await runBackfill();
    await writeComplaints(server, [{ districtId: null }]);
  });

  test('is corrected by the scheduled job', async () => {
    await finaliseAfter(3);

    expect(await readDistrictIds('complaints')).toEqual(['west']);
    expect(await server.readCollection('districtBackfills')).toEqual([]);
  });

  test('keeps the backfill while such a request can still be running', async () => {
    await finaliseAfter(1);

    expect(await server.readCollection('districtBackfills')).toHaveLength(1);
  });
});
