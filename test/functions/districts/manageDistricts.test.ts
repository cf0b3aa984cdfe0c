import {
  MAX_DISTRICT_COUNT,
  MAX_DISTRICT_POINT_COUNT,
} from '../../../domain/districts/district';
import { MAX_SERVICE_AREA_POINT_COUNT } from '../../../domain/geography/importServiceArea';
import {
  loadDistrictBoundaries,
  loadDistricts,
} from '../../../functions/src/districts/districtDocuments';
import { readDatabase } from '../../fixtures/databaseScan';
import {
  buildCoastRing,
  buildDistrictInput,
  buildPolygon,
  countPoints,
  EAST_POLYGON,
} from '../../fixtures/geoJson';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const DETAILED_POLYGON = buildPolygon(buildCoastRing(100_000));

function callAsAdmin(name, request) {
  return server.callFunction('admin', name, request);
}

function saveDistrict(districtId, { geometry, ...overrides } = {}) {
  return callAsAdmin('saveDistrict', {
    ...buildDistrictInput(districtId, geometry),
    ...overrides,
  });
}

function importMaximumCount() {
  const districts = Array.from({ length: MAX_DISTRICT_COUNT }, (_, index) =>
    buildDistrictInput(
      `district-${index}`,
      buildPolygon(buildCoastRing(500, { lng: 50 + index / 20, radius: 0.02 })),
    ),
  );
  return callAsAdmin('importDistricts', { districts });
}

async function listDistrictIds() {
  return (await loadDistricts(server)).map(({ id }) => id).sort();
}

async function countStoredPoints() {
  const boundaries = await loadDistrictBoundaries(server);
  return boundaries.reduce(
    (count, { geometry }) => count + countPoints(geometry),
    0,
  );
}

test('updateSettings simplifies 100,000 points', async () => {
  await callAsAdmin('updateSettings', {
    serviceArea: JSON.stringify(DETAILED_POLYGON),
  });

  const { serviceArea } = await server.readDocument('settings/public');
  expect(countPoints(JSON.parse(serviceArea))).toBeLessThanOrEqual(
    MAX_SERVICE_AREA_POINT_COUNT,
  );
  expect(countPoints(JSON.parse(serviceArea))).toBeGreaterThan(4000);
});

test('two districts of 100,000 points share the point limit', async () => {
  await saveDistrict('first', { geometry: DETAILED_POLYGON });

  await saveDistrict('second', { geometry: DETAILED_POLYGON });

  expect(await listDistrictIds()).toEqual(['first', 'second']);
  expect(await countStoredPoints()).toBeLessThanOrEqual(
    MAX_DISTRICT_POINT_COUNT,
  );
});

test('an import of 200 districts fits the point limit and starts one backfill', async () => {
  await importMaximumCount();

  expect(await listDistrictIds()).toHaveLength(MAX_DISTRICT_COUNT);
  expect(await countStoredPoints()).toBeLessThanOrEqual(
    MAX_DISTRICT_POINT_COUNT,
  );
  expect(await server.readCollection('districtBackfills')).toHaveLength(1);
});

test('refuses district 201', async () => {
  await importMaximumCount();

  await expect(saveDistrict('extra')).rejects.toMatchObject(
    buildRefusal('too-many-districts'),
  );
});

test('a replayed import of simplified districts writes nothing', async () => {
  await importMaximumCount();
  const initialDocuments = await readDatabase(server);

  await importMaximumCount();

  expect(await readDatabase(server)).toEqual(initialDocuments);
});

test('an import with one invalid boundary saves none', async () => {
  const districts = [
    buildDistrictInput('west'),
    { ...buildDistrictInput('east'), boundaryGeoJson: '<kml></kml>' },
  ];

  const result = callAsAdmin('importDistricts', { districts });

  await expect(result).rejects.toMatchObject(
    buildRefusal('invalid-service-area', { defect: 'kml' }),
  );
  expect(await listDistrictIds()).toEqual([]);
});

test('an import removes only the districts that it names', async () => {
  await saveDistrict('kept');
  await saveDistrict('removed');

  await callAsAdmin('importDistricts', {
    districts: [buildDistrictInput('added')],
    removedDistrictIds: ['removed'],
  });

  expect(await listDistrictIds()).toEqual(['added', 'kept']);
});

test('concurrent saves keep both districts', async () => {
  await Promise.all([
    saveDistrict('west'),
    saveDistrict('east', { geometry: EAST_POLYGON }),
  ]);

  expect(await listDistrictIds()).toEqual(['east', 'west']);
});

test('a rename keeps the boundaries and their backfill', async () => {
  await saveDistrict('west');
  const { boundariesVersion, backfillId } =
    await server.readDocument('settings/districts');

  await saveDistrict('west', { nameEn: 'Coast', boundaryGeoJson: null });

  expect(await server.readDocument('settings/districts')).toMatchObject({
    boundariesVersion,
    backfillId,
    districts: [{ nameEn: 'Coast' }],
  });
});

test('refuses a new district without a boundary', async () => {
  await expect(
    saveDistrict('west', { boundaryGeoJson: null }),
  ).rejects.toMatchObject(buildRefusal('boundary-required'));
});

test.each([
  ['another edit', () => saveDistrict('west', { nameEn: 'Coast' })],
  ['a deletion', () => callAsAdmin('deleteDistrict', { districtId: 'west' })],
])('refuses a save after %s', async (_, changeDistrict) => {
  await saveDistrict('west');
  await changeDistrict();

  const result = saveDistrict('west', { nameEn: 'Hills', expectedRevision: 1 });

  await expect(result).rejects.toMatchObject(buildRefusal('edit-conflict'));
});

test("the audit entry of a deletion keeps the district's name", async () => {
  await saveDistrict('west');

  await callAsAdmin('deleteDistrict', { districtId: 'west' });

  const entries = await server.readCollection('auditLog');
  expect(entries.find(({ action }) => action === 'deleted')).toMatchObject({
    targetType: 'district',
    targetName: { nameEn: 'District west' },
  });
});
