import type { Position } from 'geojson';
import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../../../domain/geography/coordinates';
import type { MapRegion } from '../../views';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({
  latitude,
  longitude,
}: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  return {
    ...convertFromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

export function convertRing(ring: Position[]): LatLng[] {
  return ring.map(([longitude, latitude]) => ({ latitude, longitude }));
}
