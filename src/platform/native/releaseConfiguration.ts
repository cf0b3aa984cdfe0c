import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import type { NativeConfig } from 'react-native-config';

interface ReleaseConfiguration {
  firebaseOptions: FirebaseOptions;
  sentryDsn: string | undefined;
}

function requireValue(values: NativeConfig, key: string): string {
  const value = values[key]?.trim();
  if (!value) {
    throw new Error(
      `Missing configuration value ${key}. Set it in .env (see .env.example) and rebuild the app.`,
    );
  }
  return value;
}

export function parseReleaseConfiguration(
  values: NativeConfig,
): ReleaseConfiguration {
  const firebaseOptions = {
    apiKey: requireValue(values, 'FIREBASE_API_KEY'),
    appId: requireValue(values, 'FIREBASE_APP_ID'),
    projectId: requireValue(values, 'FIREBASE_PROJECT_ID'),
  };
  // Only native code uses this key, and without it every map is blank with no error.
  requireValue(
    values,
    Platform.OS === 'ios'
      ? 'GOOGLE_MAPS_IOS_API_KEY'
      : 'GOOGLE_MAPS_ANDROID_API_KEY',
  );
  return { firebaseOptions, sentryDsn: values.SENTRY_DSN?.trim() || undefined };
}
