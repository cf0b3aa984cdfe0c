import type { ReactNode } from 'react';
import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import { getNameOptions } from '../getNameOptions';
import PickerChip from '../PickerChip';

interface DistrictFilterChipProps {
  value: string | null;
  onChange(districtId: string | null): void;
}

/** Renders nothing for a governorate without districts, unless a filter is still set. */
export default function DistrictFilterChip({
  value,
  onChange,
}: DistrictFilterChipProps): ReactNode {
  const { language } = useLocale();
  const { districts, districtTerm } = useDistricts();
  if (districts.length === 0 && value === null) {
    return null;
  }
  return (
    <PickerChip
      title={districtTerm}
      options={getNameOptions(districts, language)}
      value={value}
      onChange={onChange}
    />
  );
}
