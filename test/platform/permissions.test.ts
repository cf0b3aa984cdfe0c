import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from '../../src/platform/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function mockStatuses(statuses: Record<string, string>): void {
  (requestMultiple as jest.Mock).mockImplementation(async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, statuses[name] ?? 'denied'])),
  );
}

test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps the status %s to %s', async (status, expectedResult) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockStatuses({ [PERMISSIONS.IOS.CAMERA]: status });

  await expect(permissions.requestPermission('camera')).resolves.toBe(
    expectedResult,
  );
});

test('accepts approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockStatuses({ [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted' });

  await expect(permissions.requestPermission('location')).resolves.toBe(true);
});

test('returns false when notifications are blocked', async () => {
  jest
    .mocked(requestNotifications)
    .mockResolvedValue({ status: 'blocked', settings: {} });

  await expect(permissions.requestPermission('notifications')).resolves.toBe(
    false,
  );
});

test('hasPermission is false for a permission that was never requested', async () => {
  jest
    .mocked(checkMultiple)
    .mockResolvedValue({ [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: 'denied' });

  await expect(permissions.hasPermission('location')).resolves.toBe(false);
});
