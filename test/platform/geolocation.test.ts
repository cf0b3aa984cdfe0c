import NativeGeolocation from '@react-native-community/geolocation';
import { createGeolocation } from '../../src/platform/native/createGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const POSITION = { coords: { latitude: 23.58, longitude: 58.4, accuracy: 35 } };
const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const getPositionMock = NativeGeolocation.getCurrentPosition as jest.Mock;

test.each([true, false])(
  'returns a position available only with enableHighAccuracy=%s',
  async enableHighAccuracy => {
    getPositionMock.mockImplementation((onSuccess, onError, options) =>
      options.enableHighAccuracy === enableHighAccuracy
        ? onSuccess(POSITION)
        : onError({ code: ERROR_CODES.TIMEOUT }),
    );

    await expect(createGeolocation().getCurrentPosition()).resolves.toEqual({
      coordinates: { lat: 23.58, lng: 58.4 },
      accuracyMetres: 35,
    });
  },
);

test.each(Object.entries(ERROR_CODES))(
  'returns null after %s',
  async (_errorName, code) => {
    getPositionMock.mockImplementation((_onSuccess, onError) =>
      onError({ code }),
    );

    await expect(createGeolocation().getCurrentPosition()).resolves.toBeNull();
  },
);
