import type { Coordinates } from '../../../domain/geography/coordinates';
import type { MapRegion } from '../../../src/platform/views';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapProjection {
  pixelsPerDegree: number;
  toPoint(coordinates: Coordinates): Point;
  toCoordinates(point: Point): Coordinates;
}

/** An equirectangular projection that fits `region` into a view of the given size. */
export function createMapProjection(
  region: MapRegion,
  { width, height }: Size,
): MapProjection {
  const pixelsPerDegree = Math.min(
    width / region.lngDelta,
    height / region.latDelta,
  );
  return {
    pixelsPerDegree,
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.lng) * pixelsPerDegree,
      y: height / 2 - (lat - region.lat) * pixelsPerDegree,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: region.lat - (y - height / 2) / pixelsPerDegree,
      lng: region.lng + (x - width / 2) / pixelsPerDegree,
    }),
  };
}
