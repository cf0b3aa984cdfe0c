import AsyncStorage from '@react-native-async-storage/async-storage';
import { setGenericPassword } from 'react-native-keychain';
import { credentialStorage } from '../../src/platform/native/credentialStorage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: async ({ service }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockKeychain.set(service, password),
  ),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test('stores a value for this device only', async () => {
  await credentialStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('returns a value that this installation stored', async () => {
  await credentialStorage.setItem('session', 'token');

  expect(await credentialStorage.getItem('session')).toBe('token');
});

test('returns null when the keychain has lost the value', async () => {
  await credentialStorage.setItem('session', 'token');
  mockKeychain.clear();

  expect(await credentialStorage.getItem('session')).toBeNull();
});

test('removes only the service of the key', async () => {
  await credentialStorage.setItem('session', 'token');
  await credentialStorage.setItem('other', 'value');

  await credentialStorage.removeItem('session');

  expect([...mockKeychain.keys()]).toEqual(['other']);
});

describe('after a reinstallation', () => {
  beforeEach(async () => {
    await credentialStorage.setItem('session', 'token');
    await AsyncStorage.clear();
  });

  test("deletes the previous installation's value", async () => {
    expect(await credentialStorage.getItem('session')).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  test("ignores the value after Firebase Auth's availability check writes another key", async () => {
    await credentialStorage.setItem('__sak', '1');

    expect(await credentialStorage.getItem('session')).toBeNull();
  });
});

test('keeps the session of a user who upgrades from version 0.1.0', async () => {
  mockKeychain.set('session', 'token');
  await AsyncStorage.setItem('jiwar/v1/session', '{"id":"citizen-a"}');

  expect(await credentialStorage.getItem('session')).toBe('token');
});
