import { getBoundingBox } from '../../../domain/geography/boundingBox';
import type { Circle } from '../../../domain/geography/circle';
import type { Coordinates } from '../../../domain/geography/coordinates';
import {
  listPolygons,
  type ServiceArea,
} from '../../../domain/geography/serviceArea';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import type { MapRegion } from '../../platform/views';

const METRES_PER_LATITUDE_DEGREE = 111_320;
const MARGIN_FACTOR = 1.2;

/** The visible span in degrees. */
const SPAN_BY_ZOOM = { street: 0.008, district: 0.1 };

export function getRegionAround(
  { lat, lng }: Coordinates,
  zoom: keyof typeof SPAN_BY_ZOOM,
): MapRegion {
  return {
    lat,
    lng,
    latDelta: SPAN_BY_ZOOM[zoom],
    lngDelta: SPAN_BY_ZOOM[zoom],
  };
}

/** Returns the bounding box of GeoJSON `positions` with a margin. */
function getBoundingRegion(positions: number[][]): MapRegion {
  const [west, south, east, north] = getBoundingBox([positions]);
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: (north - south) * MARGIN_FACTOR,
    lngDelta: (east - west) * MARGIN_FACTOR,
  };
}

export function getRegionContaining(serviceArea: ServiceArea): MapRegion {
  return getBoundingRegion(listPolygons(serviceArea).flat(2));
}

/** Returns a region that shows every pin with a margin for its marker, and spans at least a street. */
export function getRegionAroundAll(pins: Coordinates[]): MapRegion {
  const region = getBoundingRegion(pins.map(({ lng, lat }) => [lng, lat]));
  return {
    ...region,
    latDelta: Math.max(region.latDelta * MARGIN_FACTOR, SPAN_BY_ZOOM.street),
    lngDelta: Math.max(region.lngDelta * MARGIN_FACTOR, SPAN_BY_ZOOM.street),
  };
}

export function getEnclosingCircle({
  lat,
  lng,
  latDelta,
  lngDelta,
}: MapRegion): Circle {
  const diagonalDegrees = Math.hypot(
    latDelta,
    lngDelta * Math.cos((lat * Math.PI) / 180),
  );
  return {
    center: { lat, lng },
    radiusMetres: Math.ceil((diagonalDegrees * METRES_PER_LATITUDE_DEGREE) / 2),
  };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return isolateLeftToRight(`${lat.toFixed(5)}, ${lng.toFixed(5)}`);
}
