import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { selectDistricts } from '../../../domain/districts/district';
import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import MultiPickerSheet from '../dialogs/MultiPickerSheet';
import PickerButton from '../form/PickerButton';
import type { ControlledFieldProps } from '../form/TextField';
import { useFormField } from '../form/useFormField';
import { getNameOptions } from '../getNameOptions';

interface DistrictsFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  /** What an empty selection means. Defaults to the whole governorate. */
  emptyText?: string;
}

/** Edits an array of district ids. Renders nothing for a governorate without districts. */
export default function DistrictsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  emptyText,
}: DistrictsFieldProps<Values, Output>): ReactNode {
  const { t, language } = useLocale();
  const { districts, formatDistrictNames } = useDistricts();
  const { field, errorText } = useFormField({ control, name }, formatSelection);
  const [isOpen, setIsOpen] = useState(false);

  function formatSelection(selectedIds: string[]): string {
    return (
      formatDistrictNames(selectedIds) ||
      (emptyText ?? t('common.wholeGovernorate'))
    );
  }

  if (districts.length === 0) {
    return null;
  }
  const districtIds = selectDistricts(districts, field.value ?? []).map(
    ({ id }) => id,
  );
  return (
    <>
      <PickerButton
        icon="chevron-down"
        label={label}
        hint={hint}
        errorText={errorText}
        focusRef={field.ref}
        valueText={formatSelection(districtIds)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiPickerSheet
          title={label}
          options={getNameOptions(districts, language)}
          values={districtIds}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
