import {
  importServiceArea,
  MAX_SERVICE_AREA_POINT_COUNT,
  MAX_SERVICE_AREA_TEXT_LENGTH,
} from '../../domain/geography/importServiceArea';

function buildRing(lng, lat, size) {
  return [
    [lng, lat],
    [lng + size, lat],
    [lng + size, lat + size],
    [lng, lat + size],
    [lng, lat],
  ];
}

function buildPolygon(...coordinates) {
  return { type: 'Polygon', coordinates };
}

function buildFeature(geometry) {
  return { type: 'Feature', properties: { name: 'ولاية' }, geometry };
}

function buildCollection(...geometries) {
  const crs = {
    type: 'name',
    properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' },
  };
  return {
    type: 'FeatureCollection',
    crs,
    features: geometries.map(buildFeature),
  };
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
])('imports %s', (_, value) => {
  expect(importValue(value)).toEqual(POLYGON);
});

test('merges features and keeps their holes', () => {
  const hole = buildRing(57, 23, 1);

  const serviceArea = importValue(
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
  ['KML', 'malformed', '<kml></kml>'],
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
    POLYGON_TEXT.padEnd(MAX_SERVICE_AREA_TEXT_LENGTH + 1),
  ],
  [
    'too many points',
    'too-large',
    buildPolygon(
      Array.from({ length: MAX_SERVICE_AREA_POINT_COUNT }, (_, index) => [
        index / 100,
        index % 2,
      ]),
    ),
  ],
])('refuses %s with defect=%s', (_, defect, value) => {
  expect(() => importValue(value)).toThrow(
    expect.objectContaining({
      details: expect.objectContaining({
        reason: 'invalid-service-area',
        defect,
      }),
    }),
  );
});
