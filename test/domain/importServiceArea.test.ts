import { MAX_BOUNDARY_FILE_BYTES } from '../../domain/geography/boundaryFormat';
import { importServiceArea } from '../../domain/geography/importServiceArea';
import { parseGeoJson } from '../../domain/geography/parseGeoJson';
import {
  buildFeature,
  buildFeatureCollection,
  buildPolygon,
  buildRing,
} from '../fixtures/geoJson';

function buildCollection(...geometries) {
  return buildFeatureCollection(
    geometries.map(geometry => buildFeature(geometry)),
  );
}

function importValue(value) {
  return importServiceArea(
    typeof value === 'string' ? value : JSON.stringify(value),
  );
}

const RING = buildRing(56, 22, 3);
const EXCLAVE = buildRing(56, 26, 1);
const POLYGON = buildPolygon(RING);
const POLYGON_TEXT = JSON.stringify(POLYGON, null, 2);
const POINT = { type: 'Point', coordinates: [57, 23] };

test.each([
  ['a geometry', POLYGON],
  ['a Feature', buildFeature(POLYGON)],
  [
    'a FeatureCollection with a label and a null geometry',
    buildCollection(POINT, POLYGON, null),
  ],
  [
    'a FeatureCollection with an empty polygon',
    buildCollection(POLYGON, buildPolygon(), buildPolygon([])),
  ],
  [
    'a GeometryCollection',
    { type: 'GeometryCollection', geometries: [POLYGON] },
  ],
  [
    'a MultiPolygon of one part',
    { type: 'MultiPolygon', coordinates: [[RING]] },
  ],
  ['altitude values', buildPolygon(RING.map(position => [...position, 12.5]))],
  [
    'excess precision',
    buildPolygon(RING.map(([lng, lat]) => [lng + 1e-9, lat])),
  ],
  ['an unclosed ring', buildPolygon(RING.slice(0, -1))],
  [
    'a sliver polygon beside the boundary',
    buildCollection(POLYGON, buildPolygon(buildRing(50, 20, 1e-8))),
  ],
  ['a sliver hole', buildPolygon(RING, buildRing(57, 23, 1e-8))],
  [
    'a byte order mark and CRLF',
    `\uFEFF${POLYGON_TEXT.replaceAll('\n', '\r\n')}`,
  ],
  ['curly quotes as delimiters', POLYGON_TEXT.replace(/"(\w+)"/g, '“$1”')],
  [
    'curly quotes inside a property',
    { ...buildFeature(POLYGON), properties: { name: 'The “old” town' } },
  ],
  ['no-break spaces', POLYGON_TEXT.replaceAll(' ', '\u00A0')],
])('imports %s', async (_, value) => {
  expect(await importValue(value)).toEqual(POLYGON);
});

test('merges features and keeps their holes', async () => {
  const hole = buildRing(57, 23, 1);

  const serviceArea = await importValue(
    buildCollection(buildPolygon(RING, hole), buildPolygon(EXCLAVE)),
  );

  expect(serviceArea).toEqual({
    type: 'MultiPolygon',
    coordinates: [[RING, hole], [EXCLAVE]],
  });
});

test.each([
  ['blank text', 'malformed', ''],
  ['truncated text', 'malformed', POLYGON_TEXT.slice(0, -5)],
  ['JSON null', 'malformed', 'null'],
  [
    'a misspelled type beside a valid area',
    'malformed',
    buildCollection(POLYGON, { ...POLYGON, type: 'polygon' }),
  ],
  ['KML', 'kml', '<?xml version="1.0"?>\n<kml></kml>'],
  ['a ZIP archive', 'archive', 'PK\x03\x04areas.geojson'],
  ['TopoJSON', 'topojson', { type: 'Topology', objects: {}, arcs: [] }],
  [
    'Esri JSON',
    'esri-json',
    { rings: [RING], spatialReference: { wkid: 4326 } },
  ],
  [
    'a local datum',
    'other-crs',
    { ...POLYGON, crs: { properties: { name: 'urn:ogc:def:crs:EPSG::4134' } } },
  ],
  [
    '5,000 nested collections',
    'malformed',
    '{"type":"GeometryCollection","geometries":['.repeat(5000) +
      ']}'.repeat(5000),
  ],
  [
    '5,001 features',
    'too-many-features',
    buildCollection(...Array(5001).fill(POLYGON)),
  ],
  ['a missing level of nesting', 'malformed', buildPolygon(...RING)],
  ['a point', 'no-polygon', POINT],
  ['a line', 'no-polygon', { type: 'LineString', coordinates: RING }],
  ['a ring of two points', 'no-polygon', buildPolygon(RING.slice(0, 2))],
  [
    'UTM coordinates',
    'projected',
    buildPolygon(buildRing(640_000, 2_600_000, 5000)),
  ],
  [
    'too much text',
    'too-large',
    POLYGON_TEXT.padEnd(MAX_BOUNDARY_FILE_BYTES + 1),
  ],
  [
    'more islands than the limit has points for',
    'too-many-parts',
    {
      type: 'MultiPolygon',
      coordinates: Array.from({ length: 1300 }, (_, index) => [
        buildRing(index / 100, 20, 0.001),
      ]),
    },
  ],
])('refuses %s with defect=%s', async (_, defect, value) => {
  await expect(importValue(value)).rejects.toMatchObject({
    details: { reason: 'invalid-service-area', defect },
  });
});

test.each([
  ['areas.SHP', 'shapefile'],
  ['areas.kmz', 'kml'],
  ['areas.zip', 'archive'],
  ['areas.geojsonl', 'geojson-sequence'],
  ['areas.gpkg', 'geopackage'],
  ['areas.geojson', 'encoding'],
])('refuses the binary file %s with defect=%s', (fileName, defect) => {
  expect(() => parseGeoJson('\0\uFFFD', fileName)).toThrow(`defect=${defect}`);
});

describe('the rings of one Polygon', () => {
  const LAKE = buildRing(57, 23, 1);
  const LAKE_ISLAND = buildRing(57.25, 23.25, 0.5);
  const TOUCHING_HOLE = [
    [56, 22],
    [57, 22.5],
    [56.5, 23],
    [56, 22],
  ];
  const TRIANGLE = [
    [56, 22],
    [59, 22],
    [56, 25],
    [56, 22],
  ];
  const BAY_ISLAND = buildRing(58, 24, 0.5);

  test.each([
    ['an island before the mainland', [EXCLAVE, RING], [[RING], [EXCLAVE]]],
    [
      'an island, the mainland and its hole',
      [EXCLAVE, RING, LAKE],
      [[RING, LAKE], [EXCLAVE]],
    ],
    [
      'an island in a hole',
      [LAKE_ISLAND, LAKE, RING],
      [[RING, LAKE], [LAKE_ISLAND]],
    ],
    [
      "an island in the mainland's bounding box",
      [TRIANGLE, BAY_ISLAND],
      [[TRIANGLE], [BAY_ISLAND]],
    ],
    [
      'a hole that touches the outer ring',
      [RING, TOUCHING_HOLE, EXCLAVE],
      [[RING, TOUCHING_HOLE], [EXCLAVE]],
    ],
  ])('can be %s', async (_, rings, coordinates) => {
    expect(await importValue(buildPolygon(...rings))).toEqual({
      type: 'MultiPolygon',
      coordinates,
    });
  });
});
