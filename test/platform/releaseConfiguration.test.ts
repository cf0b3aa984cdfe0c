import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Platform } from 'react-native';
import { parseReleaseConfiguration } from '../../src/platform/native/releaseConfiguration';

const documentedKeys = Object.keys(
  parseEnv(readFileSync('.env.example', 'utf8')),
);
const VALUES = Object.fromEntries(
  documentedKeys.map(key => [key, key.toLowerCase()]),
);

test('reads the keys of .env.example', () => {
  expect(parseReleaseConfiguration(VALUES)).toEqual({
    firebaseOptions: {
      apiKey: 'firebase_api_key',
      appId: 'firebase_app_id',
      projectId: 'firebase_project_id',
    },
    sentryDsn: 'sentry_dsn',
  });
});

test.each([
  ['FIREBASE_API_KEY', 'android'],
  ['FIREBASE_APP_ID', 'android'],
  ['FIREBASE_PROJECT_ID', 'ios'],
  ['GOOGLE_MAPS_ANDROID_API_KEY', 'android'],
  ['GOOGLE_MAPS_IOS_API_KEY', 'ios'],
] as const)('names %s when it is empty on %s', (key, platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(() => parseReleaseConfiguration({ ...VALUES, [key]: '' })).toThrow(
    key,
  );
});

test('accepts an empty SENTRY_DSN', () => {
  expect(
    parseReleaseConfiguration({ ...VALUES, SENTRY_DSN: '' }).sentryDsn,
  ).toBeUndefined();
});
