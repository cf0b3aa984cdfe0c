import type { Position } from 'geojson';
import { getLongitudeScale, METRES_PER_DEGREE } from './planarDistance';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Douglas-Peucker recurses once per point and takes quadratic time at worst, so it runs on sections of a ring. */
const MAX_SECTION_LENGTH = 500;
/** A section keeps its endpoints, so no island or hole collapses. */
const MIN_SECTION_COUNT = 3;

/** A position in metres, with its index in the ring. */
export interface ProjectedPoint {
  x: number;
  y: number;
  index: number;
}

export interface Section {
  ring: Position[];
  points: ProjectedPoint[];
}

function getPositionKey(position: Position): string {
  return position.join();
}

function listEvenlySpacedPositions(ring: Position[]): Position[] {
  const edgeCount = ring.length - 1;
  const sectionCount = Math.max(
    MIN_SECTION_COUNT,
    Math.ceil(edgeCount / MAX_SECTION_LENGTH),
  );
  return Array.from(
    { length: sectionCount },
    (_, index) => ring[Math.round((index * edgeCount) / sectionCount)],
  );
}

/** A junction is an end of a shared border: the rings through it have some of their `neighbours` in common, but not all. */
function isJunction(neighbours: string[]): boolean {
  const distinctCount = new Set(neighbours).size;
  return distinctCount > 2 && distinctCount < neighbours.length;
}

async function findJunctionKeys(rings: Position[][]): Promise<string[]> {
  const neighboursByKey = new Map<string, string[]>();
  const sharedNeighboursByKey = new Map<string, string[]>();
  for (const ring of rings) {
    let previousKey = getPositionKey(ring[ring.length - 2]);
    let key = getPositionKey(ring[0]);
    for (let index = 0; index < ring.length - 1; index++) {
      if (index % MAX_SECTION_LENGTH === 0) {
        await yieldToEventLoop();
      }
      const nextKey = getPositionKey(ring[index + 1]);
      const neighbours = neighboursByKey.get(key) ?? [];
      neighbours.push(previousKey, nextKey);
      neighboursByKey.set(key, neighbours);
      if (neighbours.length > 2) {
        sharedNeighboursByKey.set(key, neighbours);
      }
      previousKey = key;
      key = nextKey;
    }
  }
  return [...sharedNeighboursByKey]
    .filter(([, neighbours]) => isJunction(neighbours))
    .map(([key]) => key);
}

/** The order of the points depends on the endpoints and not on the ring's direction, because Douglas-Peucker breaks ties by order. */
function buildSection(ring: Position[], start: number, end: number): Section {
  const longitudeScale = getLongitudeScale((ring[start][1] + ring[end][1]) / 2);
  const points = ring.slice(start, end + 1).map((position, offset) => ({
    x: position[0] * longitudeScale * METRES_PER_DEGREE,
    y: position[1] * METRES_PER_DEGREE,
    index: start + offset,
  }));
  const isReversed = getPositionKey(ring[start]) > getPositionKey(ring[end]);
  return { ring, points: isReversed ? points.reverse() : points };
}

async function splitRing(
  ring: Position[],
  endpointKeys: Set<string>,
): Promise<Section[]> {
  const sections: Section[] = [];
  let start = 0;
  for (let end = 1; end < ring.length; end++) {
    if (endpointKeys.has(getPositionKey(ring[end]))) {
      await yieldToEventLoop();
      sections.push(buildSection(ring, start, end));
      start = end;
    }
  }
  return sections;
}

/** Rings that share a border get identical sections along it, so simplification opens no gap between them. */
export async function splitRings(
  rings: Position[][],
): Promise<Map<Position[], Section[]>> {
  const endpointKeys = new Set([
    ...rings.flatMap(listEvenlySpacedPositions).map(getPositionKey),
    ...(await findJunctionKeys(rings)),
  ]);
  const sectionsByRing = new Map<Position[], Section[]>();
  for (const ring of rings) {
    sectionsByRing.set(ring, await splitRing(ring, endpointKeys));
  }
  return sectionsByRing;
}
