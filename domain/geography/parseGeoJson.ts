import * as z from 'zod';
import { removeInvisibleCharacters } from '../text/normalisation';
import { createDefectError } from './boundaryDefect';
import {
  identifyFormatDefect,
  MAX_BOUNDARY_FILE_BYTES,
} from './boundaryFormat';

/** A feature with an area. `normalisePolygons` validates its coordinates, so unselected features cost nothing. */
export interface AreaFeature {
  properties: Record<string, unknown>;
  polygons: unknown[];
}

const MAX_NESTING_DEPTH = 8;
/** The features are listed and searched without yielding to the event loop. */
const MAX_FEATURE_COUNT = 5000;

/** WGS 84, and the datums that are within about 2 m of it: ETRS89, NAD83, ONGD14 and ONGD17. */
const WGS84_NAME_PATTERN =
  /CRS:?84|WGS.?84$|\b(4326|4979|4258|4269|7373|9294)$/i;

/** The members that lead from any GeoJSON object to its geometries. */
const geoJsonObjectSchema = z.object({
  type: z.enum([
    'FeatureCollection',
    'Feature',
    'GeometryCollection',
    'Polygon',
    'MultiPolygon',
    'Point',
    'MultiPoint',
    'LineString',
    'MultiLineString',
    'Topology',
  ]),
  coordinates: z.unknown().optional(),
  geometry: z.unknown().optional(),
  properties: z.unknown().optional(),
  features: z.array(z.unknown()).default([]),
  geometries: z.array(z.unknown()).default([]),
});

const namedCrsSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }),
});

export function requireArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw createDefectError('malformed');
  }
  return value;
}

/** Returns longitude and latitude, without an altitude. */
export function requirePosition(value: unknown): [lng: number, lat: number] {
  const position = requireArray(value);
  const lng = position[0];
  const lat = position[1];
  if (typeof lng !== 'number' || typeof lat !== 'number') {
    throw createDefectError('malformed');
  }
  if (Math.abs(lng) > 180 || Math.abs(lat) > 90) {
    throw createDefectError('projected');
  }
  return [lng, lat];
}

function getFirstPosition(polygon: unknown): unknown {
  return requireArray(polygon)
    .map(requireArray)
    .find(ring => ring.length > 0)?.[0];
}

function buildFeatures(
  properties: unknown,
  allPolygons: unknown[],
): AreaFeature[] {
  const polygons = allPolygons.filter(
    polygon => getFirstPosition(polygon) !== undefined,
  );
  return polygons.length > 0
    ? [{ properties: Object(properties), polygons }]
    : [];
}

/** Ignores points and lines, which GIS tools export beside a boundary as labels. */
function collectFeatures(value: unknown, depth: number): AreaFeature[] {
  const object = geoJsonObjectSchema.safeParse(value).data;
  if (!object || depth > MAX_NESTING_DEPTH) {
    throw createDefectError('malformed');
  }
  const { coordinates, geometry, properties, features, geometries } = object;
  switch (object.type) {
    case 'Topology':
      throw createDefectError('topojson');
    case 'Polygon':
      return buildFeatures(properties, [coordinates]);
    case 'MultiPolygon':
      return buildFeatures(properties, requireArray(coordinates));
    case 'Feature': {
      const parts = geometry ? collectFeatures(geometry, depth + 1) : [];
      return buildFeatures(
        properties,
        parts.flatMap(part => part.polygons),
      );
    }
    default:
      if (features.length + geometries.length > MAX_FEATURE_COUNT) {
        throw createDefectError('too-many-features');
      }
      return features
        .concat(geometries)
        .flatMap(member => collectFeatures(member, depth + 1));
  }
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    // Phone keyboards and word processors substitute curly quotes and no-break spaces.
    return JSON.parse(
      removeInvisibleCharacters(text)
        .replace(/[“”]/g, '"')
        .replace(/\u00A0/g, ' '),
    );
  }
}

function parseRootObject(text: string, fileName: string): unknown {
  try {
    return parseJson(text);
  } catch {
    throw createDefectError(identifyFormatDefect(text, fileName));
  }
}

/** Reads a geometry, Feature or FeatureCollection as GIS tools export it. A refusal names the defect. */
export function parseGeoJson(text: string, fileName = ''): AreaFeature[] {
  if (text.length > MAX_BOUNDARY_FILE_BYTES) {
    throw createDefectError('too-large');
  }
  const root = parseRootObject(text, fileName);
  if ('spatialReference' in Object(root)) {
    throw createDefectError('esri-json');
  }
  const features = collectFeatures(root, 0);
  if (features.length === 0) {
    throw createDefectError('no-polygon');
  }
  // Refuses projected coordinates before the admin chooses among the features.
  requirePosition(getFirstPosition(features[0].polygons[0]));
  const crsName = namedCrsSchema.safeParse(root).data?.crs.properties.name;
  if (crsName && !WGS84_NAME_PATTERN.test(crsName)) {
    throw createDefectError('other-crs');
  }
  return features;
}
