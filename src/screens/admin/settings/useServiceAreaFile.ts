import {
  MAX_SERVICE_AREA_POINT_COUNT,
  mergeFeatures,
} from '../../../../domain/geography/importServiceArea';
import { simplifyGeometries } from '../../../../domain/geography/simplifyGeometries';
import {
  useBoundaryFile,
  type BoundaryFile,
} from '../boundaries/useBoundaryFile';
import type { SettingsFormState } from './settingsFormSchema';

export function useServiceAreaFile(form: SettingsFormState): BoundaryFile {
  return useBoundaryFile({
    maxPreselectedCount: 1,
    async applyAreas(areas) {
      const simplification = await simplifyGeometries(
        [await mergeFeatures(areas)],
        MAX_SERVICE_AREA_POINT_COUNT,
      );
      form.setValue(
        'serviceArea',
        JSON.stringify(simplification.geometries[0]),
        { shouldDirty: true, shouldValidate: true },
      );
      return simplification;
    },
  });
}
