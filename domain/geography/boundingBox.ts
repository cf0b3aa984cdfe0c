import type { Position } from 'geojson';
import { listPolygons, type ServiceArea } from './serviceArea';

export type BoundingBox = [
  west: number,
  south: number,
  east: number,
  north: number,
];

export function getBoundingBox(rings: Position[][]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of rings) {
    for (const position of ring) {
      box[0] = Math.min(box[0], position[0]);
      box[1] = Math.min(box[1], position[1]);
      box[2] = Math.max(box[2], position[0]);
      box[3] = Math.max(box[3], position[1]);
    }
  }
  return box;
}

export function getGeometryBox(geometry: ServiceArea): BoundingBox {
  return getBoundingBox(listPolygons(geometry).flat());
}

export function getBoxArea([west, south, east, north]: BoundingBox): number {
  return (east - west) * (north - south);
}

export function areBoxesOverlapping(
  first: BoundingBox,
  second: BoundingBox,
): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}
