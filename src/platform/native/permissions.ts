import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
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

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const permissions: Permissions = {
  async requestPermission(name): Promise<boolean> {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return isGranted(status);
    }
    const permissionsByName =
      Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
    const statuses = await requestMultiple(permissionsByName[name]);
    return Object.values(statuses).some(isGranted);
  },

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  },
};
