import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions } from '../device';

const ANDROID_PERMISSIONS = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  // Android 12 requires both in one request, and the user can grant only the coarse one.
  location: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
};

const IOS_PERMISSIONS = {
  camera: [PERMISSIONS.IOS.CAMERA],
  microphone: [PERMISSIONS.IOS.MICROPHONE],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

function listNativePermissions(
  name: keyof typeof IOS_PERMISSIONS,
): Permission[] {
  return (Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS)[name];
}

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const permissions: Permissions = {
  async requestPermission(name): Promise<boolean> {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return isGranted(status);
    }
    const statuses = await requestMultiple(listNativePermissions(name));
    return Object.values(statuses).some(isGranted);
  },

  async hasPermission(name): Promise<boolean> {
    const statuses = await checkMultiple(listNativePermissions(name));
    return Object.values(statuses).some(isGranted);
  },

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  },
};
