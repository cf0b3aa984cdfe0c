import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Version 0.1.0 wrote no marker, so its stored profile also proves ownership. */
const PROFILE_STORAGE_KEY = 'jiwar/v1/session';

function getMarkerKey(key: string): string {
  return `jiwar/v1/keychain/${key}`;
}

/** Deleting an iOS app removes its AsyncStorage, but not its keychain items. */
async function isOwnedByInstallation(key: string): Promise<boolean> {
  const ownershipMarker =
    (await AsyncStorage.getItem(getMarkerKey(key))) ??
    (await AsyncStorage.getItem(PROFILE_STORAGE_KEY));
  return ownershipMarker !== null;
}

/** Stores each key as one keychain service, which no backup transfers to another device. */
export const credentialStorage: ReactNativeAsyncStorage = {
  async getItem(key): Promise<string | null> {
    if (!(await isOwnedByInstallation(key))) {
      await resetGenericPassword({ service: key });
      return null;
    }
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value): Promise<void> {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  async removeItem(key): Promise<void> {
    await AsyncStorage.removeItem(getMarkerKey(key));
    await resetGenericPassword({ service: key });
  },
};
