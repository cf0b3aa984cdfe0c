import { geohashForLocation } from 'geofire-common';
import {
  DUPLICATE_RADIUS_METRES,
  listGeohashRanges,
  NEARBY_RADIUS_METRES,
  selectInsideCircle,
} from '../../domain/geography/circle';

const METRES_PER_DEGREE = 111_195;
/** 10 m south-west of a corner where four 3-character geohash cells meet. */
const CENTER = { lat: 23.90616, lng: 57.65615 };

function computeGeohash({ lat, lng }) {
  return geohashForLocation([lat, lng]);
}

function buildPointsAtDistance(distanceMetres) {
  const degrees = distanceMetres / METRES_PER_DEGREE;
  return Array.from({ length: 24 }, (_, index) => {
    const bearing = (index * Math.PI) / 12;
    return {
      lat: CENTER.lat + degrees * Math.cos(bearing),
      lng:
        CENTER.lng +
        (degrees * Math.sin(bearing)) / Math.cos((CENTER.lat * Math.PI) / 180),
    };
  });
}

/** Selects by geohash range and then by distance, as the app's queries do. */
function searchCircle(points, radiusMetres) {
  const circle = { center: CENTER, radiusMetres };
  const candidates = listGeohashRanges(circle).flatMap(([start, end]) =>
    points.filter(
      point => start <= computeGeohash(point) && computeGeohash(point) <= end,
    ),
  );
  return selectInsideCircle(candidates, circle);
}

test('the sample points lie in four geohash cells', () => {
  const cells = buildPointsAtDistance(240).map(point =>
    computeGeohash(point).slice(0, 3),
  );

  expect(new Set(cells).size).toBe(4);
});

test.each([
  [NEARBY_RADIUS_METRES, 24, 4900],
  [NEARBY_RADIUS_METRES, 0, 5100],
  [DUPLICATE_RADIUS_METRES, 24, 240],
  [DUPLICATE_RADIUS_METRES, 0, 260],
])(
  'a radius of %i m finds %i of 24 points at %i m',
  (radiusMetres, expected, distanceMetres) => {
    expect(
      searchCircle(buildPointsAtDistance(distanceMetres), radiusMetres),
    ).toHaveLength(expected);
  },
);

test('the nearest point comes first', () => {
  const [nearPoint] = buildPointsAtDistance(100);
  const [farPoint] = buildPointsAtDistance(200);

  expect(searchCircle([farPoint, nearPoint], NEARBY_RADIUS_METRES)).toEqual([
    nearPoint,
    farPoint,
  ]);
});
