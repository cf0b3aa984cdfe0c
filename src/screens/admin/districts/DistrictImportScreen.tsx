import type { ReactNode } from 'react';
import { resolveDistrictIds } from '../../../../domain/districts/matchDistricts';
import AppText from '../../../components/AppText';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import SectionHeading from '../../../components/SectionHeading';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { importDistricts } from '../../../services/districtService';
import BoundaryFileField from '../boundaries/BoundaryFileField';
import DistrictMap from './DistrictMap';
import ExistingDistrictsField from './ExistingDistrictsField';
import ImportedNameFields from './ImportedNameFields';
import OutsideAreasNotice from './OutsideAreasNotice';
import {
  useDistrictImportForm,
  type DistrictImportValues,
} from './useDistrictImportForm';

export default function DistrictImportScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const closeForm = useCloseForm();
  const { settings, districts } = useGovernorate();
  const { form, file, boundaries } = useDistrictImportForm();

  async function importValues({
    rows,
    removesOthers,
  }: DistrictImportValues): Promise<void> {
    const districtIds = resolveDistrictIds(rows, districts);
    await importDistricts(firebase, {
      districts: rows.map(({ nameAr, nameEn }, index) => ({
        districtId: districtIds[index],
        nameAr,
        nameEn,
        boundaryGeoJson: JSON.stringify(boundaries[index].geometry),
      })),
      removedDistrictIds: removesOthers
        ? districts.map(({ id }) => id).filter(id => !districtIds.includes(id))
        : [],
    });
    closeForm(t('districts.imported'));
  }

  return (
    <FormScreenLayout
      title={t('districts.importFile')}
      submitLabel={t('districts.import')}
      form={form}
      isSubmitDisabled={file.isPending || boundaries.length === 0}
      onSubmit={importValues}
    >
      {boundaries.length === 0 && (
        <AppText>{t('districts.importIntroduction')}</AppText>
      )}
      <BoundaryFileField file={file} />
      {boundaries.length > 0 && (
        <>
          <DistrictMap boundaries={boundaries} />
          {settings && (
            <OutsideAreasNotice
              file={file}
              boundaries={boundaries}
              serviceAreaJson={settings.serviceArea}
            />
          )}
          {districts.length > 0 && <ExistingDistrictsField form={form} />}
          <SectionHeading title={t('districts.names')} />
          <ImportedNameFields form={form} boundaries={boundaries} />
        </>
      )}
    </FormScreenLayout>
  );
}
