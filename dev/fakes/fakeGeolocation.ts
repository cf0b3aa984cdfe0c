import type { Coordinates } from '../../domain/geography/coordinates';
import type { Geolocation } from '../../src/platform/device';

/** Inside the demo service area, but not at its centre. */
export const DEFAULT_POSITION: Coordinates = { lat: 23.599, lng: 58.431 };

export interface FakeGeolocation extends Geolocation {
  setPosition(position: Coordinates | null): void;
}

export function createFakeGeolocation(): FakeGeolocation {
  let currentPosition: Coordinates | null = DEFAULT_POSITION;
  return {
    getCurrentPosition: async () => currentPosition,
    setPosition(position) {
      currentPosition = position;
    },
  };
}
