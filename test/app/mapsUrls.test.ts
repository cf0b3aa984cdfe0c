import { buildMapsAppUrl } from '../../src/components/map/mapsUrls';

const PIN = { lat: 23.58413, lng: 58.40778 };

test.each([
  [
    'android',
    'geo:23.584130,58.407780?q=23.584130,58.407780(Hall%20%28A%26B%29)',
  ],
  [
    'ios',
    'https://maps.apple.com/?ll=23.584130,58.407780&q=Hall%20%28A%26B%29',
  ],
])('builds the %s URL with an escaped label', (platform, expectedUrl) => {
  expect(buildMapsAppUrl(platform, PIN, 'Hall (A&B)')).toBe(expectedUrl);
});

test('a coordinate near zero has no exponent', () => {
  expect(buildMapsAppUrl('android', { lat: 1e-7, lng: -3 }, 'A')).toMatch(
    /^geo:0\.000000,-3\.000000\?/,
  );
});
