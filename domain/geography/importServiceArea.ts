import { RefusalError } from '../refusal';
import type { Coordinates } from './coordinates';
import { normalisePolygons } from './normalisePolygons';
import { parseGeoJson } from './parseGeoJson';
import { isInsideServiceArea, type ServiceArea } from './serviceArea';
import { simplifyGeometries } from './simplifyGeometries';

/** Every phone downloads the area, and each submission reads it. */
export const MAX_SERVICE_AREA_POINT_COUNT = 5000;

export function mergeFeatures(
  features: { polygons: unknown[] }[],
): Promise<ServiceArea> {
  return normalisePolygons(features.flatMap(({ polygons }) => polygons));
}

/** Merges the areas of GeoJSON `text`, and simplifies them to the stored limit. */
export async function importServiceArea(text: string): Promise<ServiceArea> {
  const { geometries } = await simplifyGeometries(
    [await mergeFeatures(parseGeoJson(text))],
    MAX_SERVICE_AREA_POINT_COUNT,
  );
  return geometries[0];
}

export function requireCenterInside(
  center: Coordinates,
  serviceArea: ServiceArea,
): void {
  if (!isInsideServiceArea(center, serviceArea)) {
    // Either value can be the wrong one. Without a `field`, the form shows this beside its Save button.
    throw new RefusalError(
      'invalid-service-area',
      'center is not in serviceArea: defect=center-outside',
      { defect: 'center-outside' },
    );
  }
}
