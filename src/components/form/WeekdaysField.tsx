import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatWeekday } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import ChipGroup from '../ChipGroup';
import ChoiceChip from '../ChoiceChip';
import FieldLayout from './FieldLayout';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Edits an ascending array of weekday indexes, where 0 is Sunday. */
export default function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { language } = useLocale();
  const { field, errorText } = useFormField(
    { control, name },
    (indexes: number[]) =>
      indexes.map(index => formatWeekday(index, language)).join(' · '),
  );
  const selectedIndexes: number[] = field.value;

  function toggleWeekday(toggledIndex: number): void {
    const otherIndexes = selectedIndexes.filter(
      index => index !== toggledIndex,
    );
    field.onChange(
      selectedIndexes.includes(toggledIndex)
        ? otherIndexes
        : [...otherIndexes, toggledIndex].sort(),
    );
  }

  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorText={errorText}
      focusRef={field.ref}
    >
      <ChipGroup>
        {WEEKDAY_INDEXES.map(index => (
          <ChoiceChip
            key={index}
            role="checkbox"
            label={formatWeekday(index, language)}
            isSelected={selectedIndexes.includes(index)}
            onPress={() => toggleWeekday(index)}
          />
        ))}
      </ChipGroup>
    </FieldLayout>
  );
}
