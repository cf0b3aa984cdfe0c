import type { ReactNativeAsyncStorage } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Stores each key as one keychain service, which no backup transfers to another device. */
export const credentialStorage: ReactNativeAsyncStorage = {
  async getItem(key): Promise<string | null> {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value): Promise<void> {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key): Promise<void> {
    await resetGenericPassword({ service: key });
  },
};
