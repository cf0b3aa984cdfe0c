import type { CallableInput } from '../../../domain/callableContract';
import type {
  deleteDistrictContract,
  importDistrictsContract,
  saveDistrictContract,
} from '../../../domain/districts/contracts';
import { mergeFeatures } from '../../../domain/geography/importServiceArea';
import { parseGeoJson } from '../../../domain/geography/parseGeoJson';
import { deriveDocumentId } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { changeDistricts, type DistrictSave } from './changeDistricts';

type SaveInput = CallableInput<typeof saveDistrictContract>;

async function parseSave(input: SaveInput): Promise<DistrictSave> {
  const { districtId, boundaryGeoJson = null } = input;
  if (boundaryGeoJson === null) {
    return { input, boundary: null };
  }
  const geometry = await mergeFeatures(parseGeoJson(boundaryGeoJson));
  const sourceHash = deriveDocumentId(boundaryGeoJson);
  return { input, boundary: { districtId, geometry, sourceHash } };
}

export async function saveDistrict(
  context: CallerContext,
  input: SaveInput,
): Promise<void> {
  await changeDistricts(context, {
    saves: [await parseSave(input)],
    removedIds: [],
  });
}

export function deleteDistrict(
  context: CallerContext,
  { districtId }: CallableInput<typeof deleteDistrictContract>,
): Promise<void> {
  return changeDistricts(context, { saves: [], removedIds: [districtId] });
}

export async function importDistricts(
  context: CallerContext,
  {
    districts,
    removedDistrictIds,
  }: CallableInput<typeof importDistrictsContract>,
): Promise<void> {
  const saves: DistrictSave[] = [];
  for (const district of districts) {
    saves.push(await parseSave(district));
  }
  await changeDistricts(context, { saves, removedIds: removedDistrictIds });
}
