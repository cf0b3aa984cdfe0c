import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { credentialStorage } from '../../src/platform/native/credentialStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('stores a value for this device only', async () => {
  await credentialStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('maps the keychain result %j to %s', async (result, expectedValue) => {
  (getGenericPassword as jest.Mock).mockResolvedValue(result);

  await expect(credentialStorage.getItem('session')).resolves.toBe(
    expectedValue,
  );
});

test('removes only the service of the key', async () => {
  await credentialStorage.removeItem('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
