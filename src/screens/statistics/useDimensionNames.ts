import type { Dimension } from '../../../domain/statistics/statisticsReport';
import { useDistricts } from '../../hooks/useDistricts';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';

interface DimensionNames {
  title: string;
  /** Returns an empty string for null and for a deleted entry. */
  getName(id: string | null): string;
}

export function useDimensionNames(): Record<Dimension, DimensionNames> {
  const { t } = useLocale();
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  const { districtTerm, getDistrictName } = useDistricts();
  return {
    departmentId: { title: t('common.department'), getName: getDepartmentName },
    districtId: { title: districtTerm, getName: getDistrictName },
    categoryId: { title: t('common.category'), getName: getCategoryName },
  };
}
