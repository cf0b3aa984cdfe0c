import type { Position } from 'geojson';

export const METRES_PER_DEGREE = 111_195;

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Uses an equirectangular projection around `position`, which is accurate at the scale of a governorate. */
export function getSegmentDistanceMetres(
  position: Position,
  start: Position,
  end: Position,
): number {
  const longitudeScale = getLongitudeScale(position[1]);
  const startX = (start[0] - position[0]) * longitudeScale;
  const startY = start[1] - position[1];
  const deltaX = (end[0] - start[0]) * longitudeScale;
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection =
    squaredLength === 0
      ? 0
      : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  const x = startX + fraction * deltaX;
  const y = startY + fraction * deltaY;
  return Math.sqrt(x * x + y * y) * METRES_PER_DEGREE;
}

/** Returns the distance to the nearest edge of `rings`. */
export function getRingsDistanceMetres(
  position: Position,
  rings: Position[][],
): number {
  let distanceMetres = Infinity;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      distanceMetres = Math.min(
        distanceMetres,
        getSegmentDistanceMetres(position, ring[index - 1], ring[index]),
      );
    }
  }
  return distanceMetres;
}
