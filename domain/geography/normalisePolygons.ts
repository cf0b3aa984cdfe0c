import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';
import { createDefectError } from './boundaryDefect';
import { getBoundingBox, getBoxArea, type BoundingBox } from './boundingBox';
import { requireArray, requirePosition } from './parseGeoJson';
import { buildGeometry, type ServiceArea } from './serviceArea';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Six decimals, about 10 cm. */
const COORDINATE_SCALE = 1e6;
const POSITIONS_PER_STEP = 5000;
/** More rings fit no stored limit, and grouping them takes quadratic time. */
const MAX_RING_COUNT = 5000;

interface BoundedRing {
  positions: Position[];
  bbox: BoundingBox;
}

function isSamePosition(
  first: Position,
  second: Position | undefined,
): boolean {
  return first[0] === second?.[0] && first[1] === second[1];
}

/** Resolves to a closed ring, or to null if it has fewer than 3 distinct positions. */
async function normaliseRing(values: unknown[]): Promise<Position[] | null> {
  const ring: Position[] = [];
  for (let index = 0; index < values.length; index++) {
    if (index % POSITIONS_PER_STEP === 0) {
      await yieldToEventLoop();
    }
    const position = requirePosition(values[index]).map(roundDegrees);
    if (!isSamePosition(position, ring[ring.length - 1])) {
      ring.push(position);
    }
  }
  const hasThirdPosition = ring.some(
    position =>
      !isSamePosition(position, ring[0]) && !isSamePosition(position, ring[1]),
  );
  if (!hasThirdPosition) {
    return null;
  }
  if (!isSamePosition(ring[0], ring[ring.length - 1])) {
    ring.push(ring[0]);
  }
  return ring;
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** The majority of three vertices decides, because a hole can touch its outer ring. */
function containsRing(
  { positions, bbox }: BoundedRing,
  ring: Position[],
): boolean {
  const insideSamples = [0, 1, 2].filter(third =>
    booleanPointInPolygon(
      ring[Math.floor((third * (ring.length - 1)) / 3)],
      { type: 'Polygon', coordinates: [positions], bbox },
      { ignoreBoundary: true },
    ),
  );
  return insideSamples.length >= 2;
}

/**
 * Some converters write islands and the mainland as the rings of one Polygon, in any order.
 * So a ring is a hole only if the smallest ring around it is an outer ring.
 */
async function groupRings(rings: Position[][]): Promise<Position[][][]> {
  if (rings.length === 1) {
    return [rings];
  }
  const largestFirst = rings
    .map(positions => ({ positions, bbox: getBoundingBox([positions]) }))
    .sort((first, second) => getBoxArea(second.bbox) - getBoxArea(first.bbox));
  const polygonByOuterRing = new Map<BoundedRing, Position[][]>();
  const smallestFirst: BoundedRing[] = [];
  for (const ring of largestFirst) {
    await yieldToEventLoop();
    const parent = smallestFirst.find(other =>
      containsRing(other, ring.positions),
    );
    const parentPolygon = parent && polygonByOuterRing.get(parent);
    if (parentPolygon) {
      parentPolygon.push(ring.positions);
    } else {
      polygonByOuterRing.set(ring, [ring.positions]);
    }
    smallestFirst.unshift(ring);
  }
  return [...polygonByOuterRing.values()];
}

/** Omits empty and collapsed rings, which a dissolve or a simplification leaves in a boundary. */
export async function normalisePolygons(
  values: unknown[],
): Promise<ServiceArea> {
  if (values.flat().length > MAX_RING_COUNT) {
    throw createDefectError('too-many-parts');
  }
  const polygons: Position[][][] = [];
  for (const value of values) {
    const rings: (Position[] | null)[] = [];
    for (const ring of requireArray(value)) {
      rings.push(await normaliseRing(requireArray(ring)));
    }
    polygons.push(...(await groupRings(rings.filter(ring => ring !== null))));
  }
  if (polygons.length === 0) {
    throw createDefectError('no-polygon');
  }
  return buildGeometry(polygons);
}
