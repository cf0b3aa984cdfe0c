import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import ChoiceChip from '../../../components/ChoiceChip';
import DatePickerSheet from '../../../components/dialogs/DatePickerSheet';
import {
  formatCalendarDate,
  getDeviceLocalDate,
} from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { getServerTime } from '../../../utils/serverClock';

interface DateFilterChipProps {
  title: string;
  /** `YYYY-MM-DD`. Null means that the filter is off. */
  localDate: string | null;
  onChange(localDate: string | null): void;
}

export default function DateFilterChip({
  title,
  localDate,
  onChange,
}: DateFilterChipProps): ReactNode {
  const { language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChoiceChip
        role="button"
        label={
          localDate
            ? `${title} ${formatCalendarDate(localDate, 'date', language)}`
            : title
        }
        isSelected={localDate !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={title}
          mode="date"
          initialValue={localDate ? parseISO(localDate) : getServerTime()}
          onConfirm={date => onChange(getDeviceLocalDate(date))}
          onClear={() => onChange(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
