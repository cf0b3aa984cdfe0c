import { screen, waitFor } from '@testing-library/react-native';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import {
  loadDistrictBoundaries,
  loadDistricts,
} from '../../../functions/src/districts/districtDocuments';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import {
  chooseBoundaryFile,
  DISTRICT_FILE,
  importDistrictsThroughScreens,
} from '../../fixtures/districtFiles';
import {
  buildFeature,
  buildFeatureCollection,
  buildPolygon,
  buildRing,
  EAST_POLYGON,
  WEST_POLYGON,
} from '../../fixtures/geoJson';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

async function openImportWith(content) {
  const device = await launchApp('admin');
  await pressControls('Districts', 'Import from a file');
  await chooseBoundaryFile(device, content);
  return device;
}

async function submitImport() {
  await pressControls('Import');
  await screen.findByText('Districts imported');
}

async function listEnglishNames() {
  return (await loadDistricts(server)).map(({ nameEn }) => nameEn).sort();
}

function buildGridFile(featureCount, getArabicName = index => `حي ${index}`) {
  return buildFeatureCollection(
    Array.from({ length: featureCount }, (_, index) =>
      buildFeature(buildPolygon(buildRing(58.1 + index / 500, 23.55, 0.002)), {
        name_ar: getArabicName(index),
        name_en: `Block ${index}`,
      }),
    ),
  );
}

test('one import creates the districts of a file and updates an existing complaint', async () => {
  await writeComplaint(server, {});

  await importDistrictsThroughScreens(await launchApp('admin'));

  await screen.findByText('Existing complaints and posts have been updated.');
  const { districtId } = await server.readDocument('complaints/complaint-1');
  expect(await loadDistricts(server)).toMatchObject([
    { id: districtId, nameAr: 'الغربية', nameEn: 'West' },
    { nameAr: 'الشرقية', nameEn: 'East' },
  ]);
});

test('imports 200 districts', async () => {
  await importDistrictsThroughScreens(
    await launchApp('admin'),
    buildGridFile(200),
  );

  expect(await listEnglishNames()).toHaveLength(200);
});

test('refuses 201 selected areas before any name is typed', async () => {
  await openImportWith(buildGridFile(201));

  await pressControls('Select all', 'Done');

  expect(
    await screen.findByText(/^There can be at most 200 districts/),
  ).toBeOnTheScreen();
});

test('reveals a duplicate name that is beyond the first page', async () => {
  await openImportWith(buildGridFile(25, index => `حي ${index % 24}`));

  await pressControls('Import');

  expect(
    await screen.findByText('Another district has this name'),
  ).toBeOnTheScreen();
});

test('a typed name survives a refused file and a changed selection', async () => {
  const device = await openImportWith(
    buildFeatureCollection([
      buildFeature(WEST_POLYGON, { name: 'West' }),
      buildFeature(EAST_POLYGON, { name: 'East' }),
    ]),
  );
  await fillFields({ 'Name in Arabic': 'الشرقية' });
  await chooseBoundaryFile(device, '<kml></kml>');
  await screen.findByText(/^This is KML/);
  await pressControls('Areas to use', 'West', 'Done');

  await submitImport();

  expect(await loadDistricts(server)).toMatchObject([
    { nameAr: 'الشرقية', nameEn: 'East' },
  ]);
});

test('areas outside the service area can be left out', async () => {
  const distantFeature = buildFeature(buildPolygon(buildRing(54, 17, 1)), {
    name_ar: 'صلالة',
    name_en: 'Salalah',
  });
  await openImportWith(
    buildFeatureCollection([...DISTRICT_FILE.features, distantFeature]),
  );
  await pressControls('Leave them out');

  await submitImport();

  expect(await listEnglishNames()).toEqual(['East', 'West']);
});

test('a retry after a lost response creates no district twice', async () => {
  await openImportWith(DISTRICT_FILE);
  dropNextResponse('importDistricts');
  await pressControls('Import');
  await screen.findByText(/^Couldn't reach the server/);
  await fillFields({ 'Name in Arabic': 'الساحل', 'Name in English': 'Coast' });

  await submitImport();

  expect(await listEnglishNames()).toEqual(['Coast', 'West']);
});

describe('with existing districts', () => {
  const SEEB_FILE = buildFeature(WEST_POLYGON, {
    name_ar: 'ولاية السيب',
    name_en: 'As Seeb',
  });

  beforeEach(() => seedDistricts(server));

  test('an import replaces the district with the same name and keeps the others', async () => {
    await openImportWith(SEEB_FILE);

    await submitImport();

    expect(await listEnglishNames()).toEqual([
      'Al Amerat',
      'As Seeb',
      'Bawshar',
      'Muttrah',
    ]);
  });

  test('an import can delete the others', async () => {
    await openImportWith(SEEB_FILE);
    await pressControls('Delete districts not in this import');

    await submitImport();

    expect(await loadDistricts(server)).toMatchObject([{ id: 'seeb' }]);
  });

  test('an admin renames a district', async () => {
    await launchApp('admin');
    await pressControls('Districts', /^Seeb/);
    await fillFields({ 'Name in English': 'As Seeb' });

    await pressControls('Save');

    await screen.findByText('Saved');
    expect(await screen.findByText('As Seeb')).toBeOnTheScreen();
  });

  test("an admin replaces a district's boundary", async () => {
    const device = await launchApp('admin');
    await pressControls('Districts', /^Seeb/);
    await chooseBoundaryFile(device, WEST_POLYGON);

    await pressControls('Save');

    await screen.findByText('Saved');
    expect((await loadDistrictBoundaries(server))[0]).toMatchObject({
      districtId: 'seeb',
      geometry: WEST_POLYGON,
    });
  });

  test('an admin deletes a district', async () => {
    await launchApp('admin');

    await pressControls('Districts', /^Seeb/, 'Delete', 'Delete');

    await screen.findByText('Deleted');
    await waitFor(() => expect(screen.queryByText('Seeb')).toBeNull());
  });
});
