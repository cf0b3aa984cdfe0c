import fc from 'fast-check';
import { getRingsDistanceMetres } from '../../domain/geography/planarDistance';
import { isInsideServiceArea } from '../../domain/geography/serviceArea';
import { simplifyGeometries } from '../../domain/geography/simplifyGeometries';
import { buildCoastRing, buildPolygon, countPoints } from '../fixtures/geoJson';

const SEED = 20270108;

test('leaves geometries within the limit unchanged', async () => {
  const geometries = [buildPolygon(buildCoastRing(100))];

  expect(await simplifyGeometries(geometries, 100)).toMatchObject({
    geometries,
    deviationMetres: 0,
  });
});

test('uses most of the limit', async () => {
  const { geometries } = await simplifyGeometries(
    [buildPolygon(buildCoastRing(100_000))],
    5000,
  );

  expect(countPoints(geometries[0])).toBeLessThanOrEqual(5000);
  expect(countPoints(geometries[0])).toBeGreaterThan(4000);
});

test('no original point is further from the result than the stated deviation', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 300, max: 2000 }),
      fc.integer({ min: 10, max: 200 }),
      fc.integer({ min: -60, max: 60 }),
      async (pointCount, maxPointCount, lat) => {
        const ring = buildCoastRing(pointCount, { lat });

        const { geometries, deviationMetres } = await simplifyGeometries(
          [buildPolygon(ring)],
          maxPointCount,
        );

        const actualMetres = Math.max(
          ...ring.map(position =>
            getRingsDistanceMetres(position, geometries[0].coordinates),
          ),
        );
        expect(actualMetres).toBeLessThanOrEqual(deviationMetres);
        expect(actualMetres).toBeGreaterThan(deviationMetres / 2);
      },
    ),
    { seed: SEED, numRuns: 10 },
  ));

test('keeps an island that is smaller than the tolerance', async () => {
  const island = buildCoastRing(50, { lng: 59, radius: 0.0005 });
  const coordinates = [[buildCoastRing(5000)], [island]];

  const { geometries } = await simplifyGeometries(
    [{ type: 'MultiPolygon', coordinates }],
    50,
  );

  expect(geometries[0].coordinates[1][0]).toHaveLength(4);
});

describe('adjoining polygons', () => {
  const ENCLAVE = buildCoastRing(2000);
  const BORDER = ENCLAVE.slice(200, 800);

  function closeRing(positions) {
    return [...positions, positions[0]];
  }

  test.each([
    [
      'two neighbours',
      [
        [closeRing([[58.4, 23.4], ...BORDER])],
        [closeRing([[59.5, 24.5], [57.3, 24.5], ...BORDER.toReversed()])],
      ],
    ],
    [
      'an enclave and its hole',
      [
        [ENCLAVE],
        [
          buildCoastRing(100, { radius: 1 }),
          closeRing([
            ...ENCLAVE.slice(77, -1),
            ...ENCLAVE.slice(0, 77),
          ]).reverse(),
        ],
      ],
    ],
  ])('leaves no gap between %s', async (_, coordinates) => {
    const { geometries } = await simplifyGeometries(
      [{ type: 'MultiPolygon', coordinates }],
      100,
    );

    const outsidePositions = BORDER.slice(20, -20).filter(
      ([lng, lat]) => !isInsideServiceArea({ lng, lat }, geometries[0]),
    );
    expect(outsidePositions).toEqual([]);
  });
});

test('a zigzag of 100,000 points does not overflow the stack', async () => {
  // Each step of Douglas-Peucker removes only one point from this shape.
  const zigzag = Array.from({ length: 100_000 }, (_, index) => [
    58 + index / 1e5,
    23 + (index % 2 ? index : -index) / 1e6,
  ]);

  const { pointCount } = await simplifyGeometries(
    [buildPolygon([...zigzag, zigzag[0]])],
    5000,
  );

  expect(pointCount).toBeLessThanOrEqual(5000);
});

test('timers run during a long simplification', async () => {
  const polygon = buildPolygon(buildCoastRing(400_000));
  const handleTimer = jest.fn();
  setTimeout(handleTimer, 0);

  await simplifyGeometries([polygon], 5000);

  expect(handleTimer).toHaveBeenCalled();
});
