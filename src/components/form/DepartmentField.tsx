import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useCatalogueNames, useGovernorate } from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';
import { getNameOptions } from '../getNameOptions';
import LabelledValue from '../LabelledValue';
import SelectField from './SelectField';
import type { ControlledFieldProps } from './TextField';

interface DepartmentFieldProps<Values extends FieldValues, Output> extends Pick<
  ControlledFieldProps<Values, Output>,
  'control' | 'name'
> {
  isReadOnly?: boolean;
  /** Adds the whole governorate as an option, with the value null. */
  hasGovernorateOption?: boolean;
}

export default function DepartmentField<Values extends FieldValues, Output>({
  control,
  name,
  isReadOnly = false,
  hasGovernorateOption = false,
}: DepartmentFieldProps<Values, Output>): ReactNode {
  const { t, language } = useLocale();
  const { getDepartmentName } = useCatalogueNames();
  const options = getNameOptions(useGovernorate().departments, language);
  const departmentId = useWatch({ control, name });
  if (isReadOnly) {
    return (
      <LabelledValue
        label={t('common.department')}
        value={getDepartmentName(departmentId)}
      />
    );
  }
  return (
    <SelectField
      control={control}
      name={name}
      label={t('common.department')}
      options={
        hasGovernorateOption
          ? [{ value: null, label: t('common.wholeGovernorate') }, ...options]
          : options
      }
    />
  );
}
