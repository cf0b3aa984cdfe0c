import { listPolygons, type ServiceArea } from '../geography/serviceArea';
import {
  simplifyGeometries,
  type Simplification,
} from '../geography/simplifyGeometries';
import { MAX_DISTRICT_POINT_COUNT } from './district';

/**
 * Returns the `geometries` to send. The figures include the server's further simplification,
 * which fits them into the limit together with the stored districts that remain.
 */
export async function simplifyDistricts(
  geometries: ServiceArea[],
  remainingGeometries: ServiceArea[],
): Promise<Simplification> {
  const sent = await simplifyGeometries(geometries, MAX_DISTRICT_POINT_COUNT);
  const stored = await simplifyGeometries(
    [...sent.geometries, ...remainingGeometries],
    MAX_DISTRICT_POINT_COUNT,
  );
  return {
    ...sent,
    pointCount: stored.geometries
      .slice(0, geometries.length)
      .flatMap(listPolygons)
      .flat(2).length,
    deviationMetres: sent.deviationMetres + stored.deviationMetres,
  };
}
