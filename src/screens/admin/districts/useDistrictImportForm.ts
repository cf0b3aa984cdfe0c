import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { bilingualNameShape } from '../../../../domain/catalogue/contracts';
import {
  MAX_DISTRICT_COUNT,
  requireDistrictCount,
} from '../../../../domain/districts/district';
import { resolveDistrictIds } from '../../../../domain/districts/matchDistricts';
import { simplifyDistricts } from '../../../../domain/districts/simplifyDistricts';
import type { NamedArea } from '../../../../domain/geography/namedAreas';
import { normalisePolygons } from '../../../../domain/geography/normalisePolygons';
import type { ServiceArea } from '../../../../domain/geography/serviceArea';
import type { Simplification } from '../../../../domain/geography/simplifyGeometries';
import {
  useDistrictBoundaries,
  useDistricts,
} from '../../../hooks/useDistricts';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { createUniqueId } from '../../../utils/createUniqueId';
import {
  useBoundaryFile,
  type BoundaryFile,
} from '../boundaries/useBoundaryFile';

const importFormSchema = z.object({
  rows: z
    .array(z.object({ newDistrictId: z.string(), ...bilingualNameShape }))
    .superRefine((rows, context) => {
      for (const field of ['nameAr', 'nameEn'] as const) {
        const names = rows.map(row => row[field]);
        names.forEach((name, index) => {
          if (name !== '' && names.indexOf(name) < index) {
            context.addIssue({
              code: 'custom',
              path: [index, field],
              params: { reason: 'duplicate-district-name' },
            });
          }
        });
      }
    }),
  removesOthers: z.boolean(),
});

export type DistrictImportValues = z.output<typeof importFormSchema>;
export type DistrictImportForm = UseFormReturn<
  z.input<typeof importFormSchema>,
  unknown,
  DistrictImportValues
>;

export interface ImportedBoundary {
  area: NamedArea;
  geometry: ServiceArea;
}

interface DistrictImport {
  form: DistrictImportForm;
  file: BoundaryFile;
  /** One for each of the form's rows. */
  boundaries: ImportedBoundary[];
}

function hasBothNames({ nameAr, nameEn }: NamedArea): boolean {
  return nameAr !== '' && nameEn !== '';
}

export function useDistrictImportForm(): DistrictImport {
  const { districts } = useDistricts();
  const storedBoundaries = useDistrictBoundaries();
  const form = useValidatedForm(importFormSchema, {
    rows: [],
    removesOthers: false,
  });
  const [boundaries, setBoundaries] = useState<ImportedBoundary[]>([]);

  /** An area that stays selected keeps its typed names. */
  function getRow(area: NamedArea): DistrictImportValues['rows'][number] {
    const { nameAr, nameEn } = area;
    const rowIndex = boundaries.findIndex(boundary => boundary.area === area);
    return rowIndex === -1
      ? { newDistrictId: createUniqueId(), nameAr, nameEn }
      : form.getValues(`rows.${rowIndex}`);
  }

  async function applyAreas(
    selectedAreas: NamedArea[],
  ): Promise<Simplification> {
    requireDistrictCount(selectedAreas.length);
    const areas = [
      ...selectedAreas.filter(area => !hasBothNames(area)),
      ...selectedAreas.filter(hasBothNames),
    ];
    const geometries: ServiceArea[] = [];
    for (const { polygons } of areas) {
      geometries.push(await normalisePolygons(polygons));
    }
    const replacedIds = resolveDistrictIds(areas.map(getRow), districts);
    const simplification = await simplifyDistricts(
      geometries,
      storedBoundaries
        .filter(({ districtId }) => !replacedIds.includes(districtId))
        .map(({ geometry }) => geometry),
    );
    form.setValue('rows', areas.map(getRow), { shouldDirty: true });
    form.clearErrors();
    setBoundaries(
      areas.map((area, index) => ({
        area,
        geometry: simplification.geometries[index],
      })),
    );
    return simplification;
  }

  const file = useBoundaryFile({
    maxPreselectedCount: MAX_DISTRICT_COUNT,
    applyAreas,
  });
  return { form, file, boundaries };
}
