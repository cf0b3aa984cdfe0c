import { useState, type ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import ChoiceChip from './ChoiceChip';
import type { ChoiceOption } from './ChoiceChips';
import PickerSheet from './dialogs/PickerSheet';

interface PickerChipProps<Value> {
  title: string;
  options: ChoiceOption<Value>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A filter whose options open in a sheet. */
export default function PickerChip<Value>({
  title,
  options,
  value,
  onChange,
}: PickerChipProps<Value>): ReactNode {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <ChoiceChip
        role="button"
        label={selectedOption?.label ?? title}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet<Value | null>
          title={title}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
