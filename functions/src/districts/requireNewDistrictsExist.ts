import { RefusalError } from '../../../domain/refusal';
import type { ServerContext } from '../runtime/context';
import { loadDistricts } from './districtDocuments';

/** Skips `storedDistrictIds`, so that a district's deletion blocks no later edit. */
export async function requireNewDistrictsExist(
  context: Pick<ServerContext, 'firestore'>,
  districtIds: string[],
  storedDistrictIds: string[],
): Promise<void> {
  const newIds = districtIds.filter(id => !storedDistrictIds.includes(id));
  if (newIds.length === 0) {
    return;
  }
  const existingIds = (await loadDistricts(context)).map(({ id }) => id);
  const absentId = newIds.find(id => !existingIds.includes(id));
  if (absentId) {
    throw new RefusalError(
      'district-deleted',
      `districtId=${absentId} does not exist`,
      { field: 'districtIds' },
    );
  }
}
