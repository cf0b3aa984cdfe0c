import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { saveDistrictContract } from '../../../../domain/districts/contracts';
import { simplifyDistricts } from '../../../../domain/districts/simplifyDistricts';
import { mergeFeatures } from '../../../../domain/geography/importServiceArea';
import { parseStoredServiceArea } from '../../../../domain/geography/serviceArea';
import { getLocalisedName } from '../../../../domain/language';
import DeleteButton from '../../../components/dialogs/DeleteButton';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import { useCloseForm } from '../../../hooks/useCloseForm';
import {
  useDistrictBoundaries,
  useDistricts,
} from '../../../hooks/useDistricts';
import { useEditForm } from '../../../hooks/useEditForm';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  deleteDistrict,
  saveDistrict,
} from '../../../services/districtService';
import BoundaryFileField from '../boundaries/BoundaryFileField';
import { useBoundaryFile } from '../boundaries/useBoundaryFile';
import BilingualNameFields from '../catalogue/BilingualNameFields';
import DistrictMap from './DistrictMap';
import { useChangedBoundary } from './useChangedBoundary';

const districtFormSchema = saveDistrictContract.inputSchema.pick({
  nameAr: true,
  nameEn: true,
  boundaryGeoJson: true,
});

export default function DistrictFormScreen({
  route,
}: AppScreenProps<'DistrictForm'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const { districtId } = route.params;
  const { districts } = useDistricts();
  const district = districts.find(({ id }) => id === districtId) ?? null;
  const storedBoundaries = useDistrictBoundaries();
  const { form, baseDocument, precondition, conflict } = useEditForm(
    districtFormSchema,
    district,
    document => ({
      nameAr: document?.nameAr ?? '',
      nameEn: document?.nameEn ?? '',
      boundaryGeoJson: null,
    }),
  );
  const file = useBoundaryFile({
    maxPreselectedCount: 1,
    async applyAreas(areas) {
      const simplification = await simplifyDistricts(
        [await mergeFeatures(areas)],
        storedBoundaries
          .filter(boundary => boundary.districtId !== districtId)
          .map(({ geometry }) => geometry),
      );
      form.setValue(
        'boundaryGeoJson',
        JSON.stringify(simplification.geometries[0]),
        {
          shouldDirty: true,
          shouldValidate: true,
        },
      );
      return simplification;
    },
  });
  const { value: boundaryGeoJson, ref: focusRef } = useController({
    control: form.control,
    name: 'boundaryGeoJson',
  }).field;
  const changedGeoJson = useChangedBoundary(districtId);
  const displayedBoundaries = useMemo(
    () =>
      boundaryGeoJson
        ? [{ geometry: parseStoredServiceArea(boundaryGeoJson) }]
        : storedBoundaries.filter(
            boundary => boundary.districtId === districtId,
          ),
    [boundaryGeoJson, storedBoundaries, districtId],
  );

  async function saveValues(
    values: z.output<typeof districtFormSchema>,
  ): Promise<void> {
    await saveDistrict(firebase, { ...values, ...precondition, districtId });
    closeForm(t('common.saved'));
  }

  return (
    <FormScreenLayout
      title={t('districts.edit')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      isSubmitDisabled={file.isPending}
      onSubmit={saveValues}
    >
      <BilingualNameFields control={form.control} />
      <BoundaryFileField
        file={file}
        errorText={form.formState.errors.boundaryGeoJson?.message}
        focusRef={focusRef}
        conflictingGeoJson={
          boundaryGeoJson && !conflict ? changedGeoJson : undefined
        }
      />
      <DistrictMap boundaries={displayedBoundaries} />
      {baseDocument && (
        <DeleteButton
          isClosingScreen
          name={getLocalisedName(baseDocument, language)}
          message={t(
            districts.length > 1
              ? 'districts.deleteMessage'
              : 'districts.deleteLastMessage',
          )}
          onDelete={() => deleteDistrict(firebase, { districtId })}
        />
      )}
    </FormScreenLayout>
  );
}
