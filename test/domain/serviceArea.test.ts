import { isInsideServiceArea } from '../../domain/geography/serviceArea';

function buildSquare(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

const serviceArea = {
  type: 'MultiPolygon',
  coordinates: [[buildSquare(0, 10), buildSquare(4, 6)], [buildSquare(20, 22)]],
};

test.each([
  ['the mainland', 2, true],
  ['the boundary', 10, true],
  ['the exclave', 21, true],
  ['the hole', 5, false],
  ['the gap between the polygons', 15, false],
])('a point in %s (%i) has isInside=%s', (_, degrees, expected) => {
  expect(isInsideServiceArea({ lat: degrees, lng: degrees }, serviceArea)).toBe(
    expected,
  );
});
