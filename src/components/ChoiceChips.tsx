import type { ReactNode } from 'react';
import ChoiceChip from './ChoiceChip';
import type { ChipAppearance } from './StatusChip';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Only a picker shows this and the next. */
  description?: string;
  appearance?: ChipAppearance;
}

export interface SingleChoiceProps<Value> {
  options: ChoiceOption<Value>[];
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
}

/** The chips of a single choice. The parent, a `FilterBar` or a `ChipGroup`, lays them out. */
export default function ChoiceChips<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return options.map(option => (
    <ChoiceChip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}
