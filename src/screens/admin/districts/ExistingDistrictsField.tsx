import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { resolveDistrictIds } from '../../../../domain/districts/matchDistricts';
import InlineNotice from '../../../components/feedback/InlineNotice';
import SwitchField from '../../../components/form/SwitchField';
import { useDistricts } from '../../../hooks/useDistricts';
import { useLocale } from '../../../i18n/useLocale';
import type { DistrictImportForm } from './useDistrictImportForm';

interface ExistingDistrictsFieldProps {
  form: DistrictImportForm;
}

/** Shows what an import does to the stored districts. */
export default function ExistingDistrictsField({
  form: { control },
}: ExistingDistrictsFieldProps): ReactNode {
  const { t } = useLocale();
  const { districts, formatDistrictNames } = useDistricts();
  const importedIds = resolveDistrictIds(
    useWatch({ control, name: 'rows' }),
    districts,
  );
  const replacedNames = formatDistrictNames(importedIds);
  const otherNames = formatDistrictNames(
    districts.map(({ id }) => id).filter(id => !importedIds.includes(id)),
  );
  return (
    <>
      {replacedNames !== '' && (
        <InlineNotice
          icon="swap-horizontal"
          text={t('districts.replaced', { names: replacedNames })}
        />
      )}
      {otherNames !== '' && (
        <SwitchField
          control={control}
          name="removesOthers"
          label={t('districts.removeOthers')}
          hint={t('districts.removeOthersHint', { names: otherNames })}
        />
      )}
    </>
  );
}
