import { distanceBetween, geohashQueryBounds } from 'geofire-common';
import type { Coordinates } from './coordinates';

export const NEARBY_RADIUS_METRES = 5000;
export const DUPLICATE_RADIUS_METRES = 250;
/** The shortest degree of latitude, so that bounds never cut a circle. */
const METRES_PER_DEGREE = 110_574;

export interface Circle {
  center: Coordinates;
  radiusMetres: number;
}

export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]) * 1000;
}

/** The ranges cover more than the circle, so filter their results by distance. */
export function listGeohashRanges({
  center,
  radiusMetres,
}: Circle): [start: string, end: string][] {
  return geohashQueryBounds([center.lat, center.lng], radiusMetres);
}

export function getCircleBounds({
  center: { lat, lng },
  radiusMetres,
}: Circle): Record<'southWest' | 'northEast', Coordinates> {
  const latDelta = radiusMetres / METRES_PER_DEGREE;
  const lngDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return {
    southWest: { lat: lat - latDelta, lng: lng - lngDelta },
    northEast: { lat: lat + latDelta, lng: lng + lngDelta },
  };
}

/** Returns the points inside `circle`, nearest first. */
export function selectInsideCircle<Point extends Coordinates>(
  points: Point[],
  { center, radiusMetres }: Circle,
): Point[] {
  return points
    .filter(point => getDistanceMetres(center, point) <= radiusMetres)
    .sort(
      (first, second) =>
        getDistanceMetres(center, first) - getDistanceMetres(center, second),
    );
}
