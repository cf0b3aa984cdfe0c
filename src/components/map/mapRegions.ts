import type { Coordinates } from '../../../domain/geography/coordinates';
import type { MapRegion } from '../../platform/views';

/** The visible span in degrees. One degree of latitude is about 111 km. */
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

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
