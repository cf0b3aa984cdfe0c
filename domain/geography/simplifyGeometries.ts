import type { Position } from 'geojson';
import simplify from 'simplify-js';
import { createDefectError } from './boundaryDefect';
import { getSegmentDistanceMetres } from './planarDistance';
import { splitRings, type ProjectedPoint, type Section } from './ringSections';
import { buildGeometry, listPolygons, type ServiceArea } from './serviceArea';
import { yieldToEventLoop } from './yieldToEventLoop';

const INITIAL_TOLERANCE_METRES = 0.25;
const MIN_TOLERANCE_GROWTH = 1.05;

export interface Simplification {
  /** In the order of the input. */
  geometries: ServiceArea[];
  originalPointCount: number;
  pointCount: number;
  /** No original point is further than this from the simplified outline. */
  deviationMetres: number;
}

function countPoints(rings: Position[][]): number {
  return rings.reduce((count, ring) => count + ring.length, 0);
}

function countEdges(sections: Section[]): number {
  return sections.reduce((count, { points }) => count + points.length - 1, 0);
}

/** A larger tolerance keeps a subset of a smaller one's points, so each pass starts from the previous result. */
async function reduceSections(
  sections: Section[],
  maxEdgeCount: number,
): Promise<void> {
  let toleranceMetres = INITIAL_TOLERANCE_METRES;
  while (countEdges(sections) > maxEdgeCount) {
    toleranceMetres *= Math.max(
      MIN_TOLERANCE_GROWTH,
      Math.sqrt(countEdges(sections) / maxEdgeCount),
    );
    for (const section of sections.filter(({ points }) => points.length > 2)) {
      await yieldToEventLoop();
      // The library returns a subset of the objects that it receives.
      section.points = simplify(
        section.points,
        toleranceMetres,
        true,
      ) as ProjectedPoint[];
    }
  }
}

function restoreRingOrder({ points }: Section): void {
  points.sort((first, second) => first.index - second.index);
}

async function measureDeviationMetres(sections: Section[]): Promise<number> {
  let deviationMetres = 0;
  for (const { ring, points } of sections) {
    await yieldToEventLoop();
    for (let edgeIndex = 1; edgeIndex < points.length; edgeIndex++) {
      const start = points[edgeIndex - 1].index;
      const end = points[edgeIndex].index;
      for (let index = start + 1; index < end; index++) {
        deviationMetres = Math.max(
          deviationMetres,
          getSegmentDistanceMetres(ring[index], ring[start], ring[end]),
        );
      }
    }
  }
  return Math.ceil(deviationMetres);
}

function joinSections(ring: Position[], sections: Section[] = []): Position[] {
  const edgeEnds = sections.flatMap(({ points }) => points.slice(1));
  return [ring[0], ...edgeEnds.map(({ index }) => ring[index])];
}

/** Simplifies `geometries` with one tolerance, to `maxPointCount` points in all. */
export async function simplifyGeometries(
  geometries: ServiceArea[],
  maxPointCount: number,
): Promise<Simplification> {
  const rings = geometries.flatMap(listPolygons).flat();
  const originalPointCount = countPoints(rings);
  if (originalPointCount <= maxPointCount) {
    return {
      geometries,
      originalPointCount,
      pointCount: originalPointCount,
      deviationMetres: 0,
    };
  }

  const sectionsByRing = await splitRings(rings);
  const sections = [...sectionsByRing.values()].flat();
  // A closed ring has one more point than edges.
  const maxEdgeCount = maxPointCount - rings.length;
  if (sections.length > maxEdgeCount) {
    throw createDefectError('too-many-parts');
  }
  await reduceSections(sections, maxEdgeCount);
  sections.forEach(restoreRingOrder);
  return {
    geometries: geometries.map(geometry =>
      buildGeometry(
        listPolygons(geometry).map(polygon =>
          polygon.map(ring => joinSections(ring, sectionsByRing.get(ring))),
        ),
      ),
    ),
    originalPointCount,
    pointCount: countEdges(sections) + rings.length,
    deviationMetres: await measureDeviationMetres(sections),
  };
}
