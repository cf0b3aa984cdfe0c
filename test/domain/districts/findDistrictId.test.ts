import { findDistrictId } from '../../../domain/districts/districtBoundary';
import { buildPolygon, buildRing } from '../../fixtures/geoJson';

const ENCLAVE = buildRing(56.4, 23.4, 0.2);
const BOUNDARIES = [
  {
    districtId: 'large',
    geometry: buildPolygon(buildRing(56, 23, 1), ENCLAVE),
  },
  { districtId: 'enclave', geometry: buildPolygon(ENCLAVE) },
  { districtId: 'small', geometry: buildPolygon(buildRing(57.1, 23.5, 0.01)) },
];

test.each([
  ['inside a district', 56.1, 'large'],
  ["in another district's hole", 56.5, 'enclave'],
  ['in a gap, nearest to an edge whose vertices are far away', 57.04, 'large'],
  ['in a gap, nearest to a small district', 57.06, 'small'],
])('a pin %s', (_, lng, expectedId) => {
  expect(findDistrictId(BOUNDARIES, { lat: 23.5, lng })).toBe(expectedId);
});

test('returns null without districts', () => {
  expect(findDistrictId([], { lat: 23.5, lng: 56 })).toBeNull();
});
