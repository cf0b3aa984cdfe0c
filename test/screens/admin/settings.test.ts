import { screen } from '@testing-library/react-native';
import { MAX_SERVICE_AREA_TEXT_LENGTH } from '../../../domain/geography/importServiceArea';
import {
  dropPin,
  fillFields,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const BOUNDARY_LABEL = 'Boundary (GeoJSON)';

function buildSquareRing(
  west: number,
  south: number,
  size: number,
): number[][] {
  return [
    [west, south],
    [west + size, south],
    [west + size, south + size],
    [west, south + size],
    [west, south],
  ];
}

function buildPolygonText(ring: number[][]): string {
  return JSON.stringify({ type: 'Polygon', coordinates: [ring] });
}

beforeEach(async () => {
  await launchApp('admin');
  await pressControls('Settings');
});

test.each([
  [
    'malformed text',
    { [BOUNDARY_LABEL]: '{"type": "Polygon", "coordi' },
    /^This is not valid GeoJSON/,
  ],
  [
    'projected coordinates',
    {
      [BOUNDARY_LABEL]: buildPolygonText(
        buildSquareRing(640_000, 2_600_000, 9000),
      ),
    },
    /^These coordinates are projected/,
  ],
  [
    'text past the size limit',
    { [BOUNDARY_LABEL]: '0'.repeat(MAX_SERVICE_AREA_TEXT_LENGTH + 1) },
    /^The boundary is too large/,
  ],
  [
    'a centre outside the area',
    { 'Centre latitude': '20' },
    /^The centre is outside the boundary/,
  ],
  [
    'an unknown time zone',
    { 'Time zone': 'Muscat' },
    /^This is not an IANA time zone name/,
  ],
])('saving %s names the cause', async (_, values, expectedMessage) => {
  await fillFields(values);

  await pressControls('Save');

  await screen.findByText('Check the fields marked in red');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a GIS export with a byte order mark, a hole and altitudes is previewed and saved', async () => {
  const polygons = [
    [buildSquareRing(56, 24, 3), buildSquareRing(57, 25, 1)],
    [buildSquareRing(54, 22, 1)],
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

  await fillFields({
    [BOUNDARY_LABEL]: `\uFEFF${JSON.stringify(featureCollection)}`,
  });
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
