import type { Coordinates } from '../geography/coordinates';
import { getRingsDistanceMetres } from '../geography/planarDistance';
import {
  isInsideServiceArea,
  listPolygons,
  type ServiceArea,
} from '../geography/serviceArea';
import type { StoredBoundaries } from './district';

export interface DistrictBoundary {
  districtId: string;
  geometry: ServiceArea;
  /** A hash of the GeoJSON before simplification, by which a replayed save is recognised. */
  sourceHash?: string;
}

/** The server validated the geometries before storing them. */
export function parseStoredBoundaries(
  stored: StoredBoundaries | null | undefined,
): DistrictBoundary[] {
  return stored
    ? (JSON.parse(stored.boundariesJson) as DistrictBoundary[])
    : [];
}

/** Returns the district that contains `pin`, or the nearest one. Null only without districts. */
export function findDistrictId(
  boundaries: DistrictBoundary[],
  pin: Coordinates,
): string | null {
  const containingBoundary = boundaries.find(({ geometry }) =>
    isInsideServiceArea(pin, geometry),
  );
  if (containingBoundary) {
    return containingBoundary.districtId;
  }
  const distances = boundaries.map(({ geometry }) =>
    getRingsDistanceMetres([pin.lng, pin.lat], listPolygons(geometry).flat()),
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  return boundaries[nearestIndex]?.districtId ?? null;
}
