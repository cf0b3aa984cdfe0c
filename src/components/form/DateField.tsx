import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatCalendarDate, getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { getServerTime } from '../../utils/serverClock';
import DatePickerSheet from '../dialogs/DatePickerSheet';
import PickerButton from './PickerButton';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  minimumDate?: Date;
  maximumDate?: Date;
  isOptional?: boolean;
}

/** Edits a `YYYY-MM-DD` value, or null when `isOptional`. */
export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional = false,
  ...dateRange
}: DateFieldProps<Values, Output>): ReactNode {
  const { language } = useLocale();
  const { field, errorText } = useFormField({ control, name }, value =>
    formatCalendarDate(value, 'date', language),
  );
  const [isOpen, setIsOpen] = useState(false);
  const localDate: string | null = field.value || null;
  return (
    <>
      <PickerButton
        icon="calendar-outline"
        label={label}
        hint={hint}
        errorText={errorText}
        valueText={localDate && formatCalendarDate(localDate, 'date', language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          {...dateRange}
          title={label}
          mode="date"
          initialValue={localDate ? parseISO(localDate) : getServerTime()}
          onConfirm={date => field.onChange(getDeviceLocalDate(date))}
          onClear={isOptional ? () => field.onChange(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
