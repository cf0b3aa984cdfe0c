import type { ReactNode } from 'react';
import { useGovernorate } from '../hooks/useGovernorate';
import { useLocale } from '../i18n/useLocale';
import { getNameOptions } from './getNameOptions';
import PickerChip from './PickerChip';

interface DepartmentFilterChipProps {
  value: string | null;
  onChange(departmentId: string | null): void;
}

export default function DepartmentFilterChip(
  filterProps: DepartmentFilterChipProps,
): ReactNode {
  const { t, language } = useLocale();
  const { departments } = useGovernorate();
  return (
    <PickerChip
      title={t('common.department')}
      options={getNameOptions(departments, language)}
      {...filterProps}
    />
  );
}
