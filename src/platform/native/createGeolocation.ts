import NativeGeolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import type { Geolocation, MeasuredPosition } from '../device';

const PRECISE_TIMEOUT_MS = 6_000;
const APPROXIMATE_TIMEOUT_MS = 4_000;
const MAX_POSITION_AGE_MS = 30_000;

function requestPosition(
  options: GeolocationOptions,
): Promise<MeasuredPosition | null> {
  return new Promise(resolve => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          coordinates: { lat: coords.latitude, lng: coords.longitude },
          accuracyMetres: coords.accuracy,
        }),
      () => resolve(null),
      { maximumAge: MAX_POSITION_AGE_MS, ...options },
    );
  });
}

export function createGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getCurrentPosition(): Promise<MeasuredPosition | null> {
      const precisePosition = await requestPosition({
        enableHighAccuracy: true,
        timeout: PRECISE_TIMEOUT_MS,
      });
      // On Android, high accuracy uses only GPS, which fails indoors and with approximate permission.
      return (
        precisePosition ??
        requestPosition({
          enableHighAccuracy: false,
          timeout: APPROXIMATE_TIMEOUT_MS,
        })
      );
    },
  };
}
