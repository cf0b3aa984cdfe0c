import { screen } from '@testing-library/react-native';
import { MAX_BOUNDARY_FILE_BYTES } from '../../../domain/geography/boundaryFormat';
import {
  chooseBoundaryFile,
  pasteBoundary,
} from '../../fixtures/districtFiles';
import {
  buildCoastRing,
  buildFeature,
  buildFeatureCollection,
  buildPolygon,
  buildRing,
  countPoints,
  WEST_POLYGON,
} from '../../fixtures/geoJson';
import {
  dropPin,
  fillFields,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

let device;

beforeEach(async () => {
  device = await launchApp('admin');
  await pressControls('Settings');
});

test.each([
  [
    'truncated.geojson',
    '{"type": "Polygon", "coordi',
    /^This is not valid GeoJSON/,
  ],
  [
    'utm.geojson',
    buildPolygon(buildRing(640_000, 2_600_000, 9000)),
    /^These coordinates are projected/,
  ],
  [
    'large.geojson',
    ' '.repeat(MAX_BOUNDARY_FILE_BYTES + 1),
    /^The file is larger than 10 MB/,
  ],
  [
    'areas.shp',
    Uint8Array.of(0, 0, 0x27, 0x0a, 0xff),
    /^This is a shapefile\. Export it as GeoJSON/,
  ],
  [
    'utf16-without-bom.geojson',
    Buffer.from(JSON.stringify(WEST_POLYGON), 'utf16le'),
    /^This file is not UTF-8/,
  ],
])('choosing %s names the cause', async (name, content, expectedMessage) => {
  await chooseBoundaryFile(device, content, name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['UTF-8', text => Buffer.from(text)],
  ['UTF-16LE', text => Buffer.from(text, 'utf16le')],
  ['UTF-16BE', text => Buffer.from(text, 'utf16le').swap16()],
])('reads a %s file with a byte order mark', async (_, encodeText) => {
  const feature = buildFeature(WEST_POLYGON, { name: 'ولاية مطرح' });

  await chooseBoundaryFile(
    device,
    encodeText(`\uFEFF${JSON.stringify(feature)}`),
  );

  expect(await screen.findByText('ولاية مطرح')).toBeOnTheScreen();
});

test('a feature chosen by name is saved as the form describes it', async () => {
  await chooseBoundaryFile(
    device,
    buildFeatureCollection([
      buildFeature(buildPolygon(buildRing(54, 17, 1)), { name: 'Dhofar' }),
      buildFeature(buildPolygon(buildCoastRing(7000)), { name: 'Muscat' }),
    ]),
  );
  await pressControls('Muscat', 'Done');
  const notice = await screen.findByText(
    /^Simplified from 7,000 to .* Largest deviation: \d+ m/,
  );
  const noticeText = notice.props.children;

  await pressControls('Save');

  await screen.findByText('Saved');
  const { serviceArea } = await server.readDocument('settings/public');
  expect(noticeText).toContain(
    `to ${countPoints(JSON.parse(serviceArea)).toLocaleString('en')} points`,
  );
});

test('saves the word for a district', async () => {
  await fillFields({
    'Word for a district, in Arabic': 'القضاء',
    'Word for a district, in English': 'Qada',
  });

  await pressControls('Save');

  await screen.findByText('Saved');
  expect(await server.readDocument('settings/public')).toMatchObject({
    districtTermAr: 'القضاء',
    districtTermEn: 'Qada',
  });
});

test('reports a centre outside the area before Save', async () => {
  await fillFields({ 'Centre latitude': '20' });

  expect(
    await screen.findByText(/^The centre must be inside/),
  ).toBeOnTheScreen();
});

test('a fraction in an integer field asks for a whole number', async () => {
  await fillFields({ 'Daily SMS limit, foreign numbers': '1.5' });

  await pressControls('Save');

  expect(await screen.findByText('Enter a whole number')).toBeOnTheScreen();
});

test('saving a centre outside the area names the cause in the footer', async () => {
  await fillFields({ 'Centre latitude': '20' });

  await pressControls('Save');

  expect(
    await screen.findByText(/^The centre is outside the boundary/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Check the fields marked in red')).toBeNull();
});

test('the time zone is picked from a searchable list', async () => {
  await pressControls('Time zone');
  await fillFields({ Search: 'riyadh' });

  await pressControls('Asia / Riyadh', 'Save');

  await screen.findByText('Saved');
  expect(await server.readDocument('settings/public')).toMatchObject({
    timeZone: 'Asia/Riyadh',
  });
});

test('a GIS export with a byte order mark, a hole and altitudes is previewed and saved', async () => {
  const polygons = [
    [buildRing(56, 24, 3), buildRing(57, 25, 1)],
    [buildRing(54, 22, 1)],
  ];
  const coordinates = polygons.map(rings =>
    rings.map(ring => ring.map(position => [...position, 12])),
  );
  const featureCollection = {
    type: 'FeatureCollection',
    features: [
      { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates } },
    ],
  };

  await pasteBoundary(`\uFEFF${JSON.stringify(featureCollection)}`);
  await screen.findByText(/^Every point is kept/);
  await dropPin({ lat: 24.5, lng: 56.5 });
  await pressControls('Save');

  await screen.findByText('Saved');
  expect(await server.readDocument('settings/public')).toMatchObject({
    center: { lat: 24.5, lng: 56.5 },
    serviceArea: JSON.stringify({
      type: 'MultiPolygon',
      coordinates: polygons,
    }),
  });
});
