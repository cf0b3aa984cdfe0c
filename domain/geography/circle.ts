import { distanceBetween, geohashQueryBounds } from 'geofire-common';
import type { Coordinates } from './coordinates';

export const NEARBY_RADIUS_METRES = 5000;
export const DUPLICATE_RADIUS_METRES = 250;

export interface Circle {
  center: Coordinates;
  radiusMetres: number;
}

function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]) * 1000;
}

/** The ranges cover more than the circle, so filter their results by distance. */
export function listGeohashRanges({
  center,
  radiusMetres,
}: Circle): [start: string, end: string][] {
  return geohashQueryBounds([center.lat, center.lng], radiusMetres);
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
