import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import type { Coordinates } from './coordinates';

export type ServiceArea = Polygon | MultiPolygon;

/** Parses `settings.serviceArea`, which the server validated before storing it. */
export function parseStoredServiceArea(geometryJson: string): ServiceArea {
  return JSON.parse(geometryJson) as ServiceArea;
}

/** A point on the boundary is inside; a point in a hole is outside. */
export function isInsideServiceArea(
  { lat, lng }: Coordinates,
  serviceArea: ServiceArea,
): boolean {
  return booleanPointInPolygon([lng, lat], serviceArea);
}

/** Returns each polygon as its outer ring followed by its holes. */
export function listPolygons(serviceArea: ServiceArea): Position[][][] {
  return serviceArea.type === 'Polygon'
    ? [serviceArea.coordinates]
    : serviceArea.coordinates;
}

export function buildGeometry(polygons: Position[][][]): ServiceArea {
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}
