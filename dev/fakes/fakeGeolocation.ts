import type { Coordinates } from '../../domain/geography/coordinates';
import type { Geolocation, MeasuredPosition } from '../../src/platform/device';

/** Inside the demo service area, but not at its centre. */
export const DEFAULT_POSITION: Coordinates = { lat: 23.599, lng: 58.431 };
const GPS_ACCURACY_METRES = 10;

export interface FakeGeolocation extends Geolocation {
  setPosition(coordinates: Coordinates | null, accuracyMetres?: number): void;
}

export function createFakeGeolocation(): FakeGeolocation {
  let currentPosition: MeasuredPosition | null = {
    coordinates: DEFAULT_POSITION,
    accuracyMetres: GPS_ACCURACY_METRES,
  };
  return {
    getCurrentPosition: async () => currentPosition,
    setPosition(coordinates, accuracyMetres = GPS_ACCURACY_METRES) {
      currentPosition = coordinates && { coordinates, accuracyMetres };
    },
  };
}
