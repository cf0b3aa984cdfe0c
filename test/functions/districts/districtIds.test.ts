import Papa from 'papaparse';
import {
  DEMO_DISTRICT_PINS,
  seedDistricts,
} from '../../../dev/seed/seedDistricts';
import { seedComplaint } from '../../fixtures/complaints';
import { buildDistrictInput } from '../../fixtures/geoJson';
import { buildPostInput, seedPost } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

async function readDistrictIds(...collectionIds) {
  const documents = await Promise.all(collectionIds.map(server.readCollection));
  return documents.flat().map(({ districtId }) => districtId);
}

beforeEach(() => seedDistricts(server));

test.each(Object.entries(DEMO_DISTRICT_PINS))(
  'a complaint and its projection get districtId=%s',
  async (districtId, pin) => {
    await seedComplaint(server, { ...pin, isPublic: true });

    expect(await readDistrictIds('complaints', 'publicComplaints')).toEqual([
      districtId,
      districtId,
    ]);
  },
);

test('a submission after a change does not use the cached boundaries', async () => {
  await seedPost(server);
  await server.callFunction(
    'admin',
    'saveDistrict',
    buildDistrictInput('west'),
  );

  await seedComplaint(server);

  expect(await readDistrictIds('complaints')).toEqual(['west']);
});

test('a post and its projection get the district of the pin', async () => {
  await seedPost(server, DEMO_DISTRICT_PINS.seeb);

  expect(await readDistrictIds('lostFoundPosts', 'publicPosts')).toEqual([
    'seeb',
    'seeb',
  ]);
});

test("moving a post's pin changes its district", async () => {
  const { postId } = await seedPost(server, DEMO_DISTRICT_PINS.seeb);

  await server.callFunction(
    'citizen-a',
    'updateLostFoundPost',
    buildPostInput({ postId, ...DEMO_DISTRICT_PINS.amerat }),
  );

  expect(await readDistrictIds('lostFoundPosts', 'publicPosts')).toEqual([
    'amerat',
    'amerat',
  ]);
});

test("the export names the district under the governorate's word", async () => {
  await server.firestore.doc('users/admin').update({ language: 'en' });
  await seedComplaint(server, {
    ...DEMO_DISTRICT_PINS.muttrah,
    now: new Date('2027-03-10T08:00:00Z'),
  });

  const { csv } = await server.callFunction('admin', 'exportComplaints', {
    fromDate: '2027-03-01',
    toDate: '2027-03-31',
  });

  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { Wilayat: 'Muttrah' },
  ]);
});
