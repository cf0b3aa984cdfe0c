import { useState, type ReactNode } from 'react';
import ChoiceChip from '../../components/ChoiceChip';
import PickerSheet from '../../components/dialogs/PickerSheet';
import { formatMonth } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface MonthChipProps {
  /** Each is `YYYY-MM`. */
  months: string[];
  monthIndex: number;
  onChange(monthIndex: number): void;
}

export default function MonthChip({
  months,
  monthIndex,
  onChange,
}: MonthChipProps): ReactNode {
  const { t, language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const options = months.map((month, value) => ({
    value,
    label: formatMonth(month, language),
  }));
  return (
    <>
      <ChoiceChip
        role="button"
        label={options[monthIndex].label}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('statistics.trend')}
          options={options}
          value={monthIndex}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
