import type { ReactNode } from 'react';
import { useCatalogueNames } from '../hooks/useGovernorate';
import { useLocale } from '../i18n/useLocale';
import MetadataItem from './MetadataItem';

interface DepartmentMetadataItemProps {
  /** Null means the whole governorate. */
  departmentId: string | null;
}

export default function DepartmentMetadataItem({
  departmentId,
}: DepartmentMetadataItemProps): ReactNode {
  const { t } = useLocale();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <MetadataItem
      icon="business-outline"
      text={
        departmentId
          ? getDepartmentName(departmentId)
          : t('common.wholeGovernorate')
      }
    />
  );
}
