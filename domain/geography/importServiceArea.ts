import type { Position } from 'geojson';
import * as z from 'zod';
import { RefusalError, type ServiceAreaDefect } from '../refusal';
import { removeInvisibleCharacters } from '../text/normalisation';
import type { Coordinates } from './coordinates';
import { isInsideServiceArea, type ServiceArea } from './serviceArea';

export const MAX_SERVICE_AREA_TEXT_LENGTH = 500_000;
/** Every phone downloads the area, and each submission reads it. */
export const MAX_SERVICE_AREA_POINT_COUNT = 5000;
/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

const polygonSchema = z.array(z.array(z.array(z.number()).min(2)));

/** The members that lead from any GeoJSON object to its geometries. */
const geoJsonObjectSchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  geometry: z.unknown().optional(),
  features: z.array(z.unknown()).default([]),
  geometries: z.array(z.unknown()).default([]),
});

function createDefectError(defect: ServiceAreaDefect): RefusalError {
  return new RefusalError(
    'invalid-service-area',
    `serviceArea has defect=${defect}`,
    { field: 'serviceArea', defect },
  );
}

/** Ignores points and lines, which GIS tools export beside a boundary as labels. */
function collectPolygons(value: unknown): Position[][][] {
  const { type, coordinates, geometry, features, geometries } =
    geoJsonObjectSchema.parse(value);
  switch (type) {
    case 'Polygon':
      return [polygonSchema.parse(coordinates)];
    case 'MultiPolygon':
      return z.array(polygonSchema).parse(coordinates);
    case 'Feature':
      return geometry ? collectPolygons(geometry) : [];
    default:
      return [...features, ...geometries].flatMap(collectPolygons);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Phone keyboards and word processors substitute curly quotes and no-break spaces.
    return JSON.parse(text.replace(/[“”]/g, '"').replace(/\u00A0/g, ' '));
  }
}

function parsePolygons(text: string): Position[][][] {
  try {
    return collectPolygons(parseJson(removeInvisibleCharacters(text)));
  } catch {
    throw createDefectError('malformed');
  }
}

/** Returns a closed ring without altitude values, or null if it has fewer than 3 distinct positions. */
function normaliseRing(ring: Position[]): Position[] | null {
  if (ring.some(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90)) {
    throw createDefectError('projected');
  }
  const positions = ring.map(position =>
    position
      .slice(0, 2)
      .map(degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT))),
  );
  if (new Set(positions.map(String)).size < 3) {
    return null;
  }
  const isClosed =
    String(positions[0]) === String(positions[positions.length - 1]);
  return isClosed ? positions : [...positions, positions[0]];
}

/** Omits empty and collapsed rings, which a dissolve or a simplification leaves in a boundary. */
function normalisePolygons(polygons: Position[][][]): Position[][][] {
  return polygons
    .map(rings => rings.map(normaliseRing))
    .filter(([outerRing]) => outerRing)
    .map(rings => rings.filter(ring => ring !== null));
}

/** Reads a geometry, Feature or FeatureCollection as GIS tools export it. A refusal names the defect. */
export function importServiceArea(text: string): ServiceArea {
  if (text.length > MAX_SERVICE_AREA_TEXT_LENGTH) {
    throw createDefectError('too-large');
  }
  const polygons = normalisePolygons(parsePolygons(text));
  if (polygons.length === 0) {
    throw createDefectError('no-polygon');
  }
  if (polygons.flat(2).length > MAX_SERVICE_AREA_POINT_COUNT) {
    throw createDefectError('too-large');
  }
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

export function requireCenterInside(
  center: Coordinates,
  serviceArea: ServiceArea,
): void {
  if (!isInsideServiceArea(center, serviceArea)) {
    throw createDefectError('center-outside');
  }
}
