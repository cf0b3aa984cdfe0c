import { updateSettingsContract } from '../../domain/settings/contracts';
import { isBelowMinimumVersion } from '../../domain/settings/updatePolicy';

const { inputSchema } = updateSettingsContract;

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.2.3', '1.2.4', true],
  ['1.99.99', '2.0.0', true],
  ['1.2.3', '1.2.3', false],
  ['1.2.3', '1.02.3', false],
  ['1.10.0', '1.9.0', false],
  ['2.0.0', '1.99.99', false],
])('version %s is below the minimum %s: %s', (version, minimum, expected) => {
  expect(isBelowMinimumVersion(version, minimum)).toBe(expected);
});

test.each([
  ['1.2.3', '1.2.3'],
  ['١٫٢٫٣', '1.2.3'],
  ['۱.۲.۳', '1.2.3'],
  ['\u200F V1,2 ', '1.2.0'],
  ['2', '2.0.0'],
  [' ', null],
  [null, null],
])('parses minimumAppVersion %j as %j', (minimumAppVersion, expected) => {
  expect(inputSchema.parse({ minimumAppVersion })).toEqual({
    minimumAppVersion: expected,
  });
});

test.each([
  ' https://store.example/app?id=1\n',
  '\u202AHttps://store.example/app?id=1',
  'store.example/app?id=1',
])('accepts the store link %j', iosStoreUrl => {
  expect(inputSchema.parse({ iosStoreUrl })).toEqual({
    iosStoreUrl: 'https://store.example/app?id=1',
  });
});

test.each([
  [{ minimumAppVersion: 'latest' }, 'invalid-app-version'],
  [{ minimumAppVersion: '1..2' }, 'invalid-app-version'],
  [{ minimumAppVersion: '1.2.3.4' }, 'invalid-app-version'],
  [{ minimumAppVersion: '1.2.3-beta' }, 'invalid-app-version'],
  [{ androidStoreUrl: 'http://store.example/app' }, 'invalid-store-url'],
  [{ androidStoreUrl: 'tel:9999' }, 'invalid-store-url'],
  [{ androidStoreUrl: 'Google Play' }, 'invalid-store-url'],
])('rejects %j with %s', (changes, reason) => {
  expect(inputSchema.safeParse(changes).error.issues[0]).toMatchObject({
    params: { reason },
  });
});
