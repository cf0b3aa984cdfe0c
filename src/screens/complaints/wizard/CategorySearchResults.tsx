import { useMemo, type ReactNode } from 'react';
import type { Category } from '../../../../domain/catalogue/catalogue';
import {
  buildCategoryIndex,
  searchCategories,
} from '../../../../domain/catalogue/searchCategories';
import { getLocalisedName } from '../../../../domain/language';
import { useDepartmentAppearance } from '../../../components/departmentAppearance';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ListRow from '../../../components/ListRow';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';

interface CategorySearchResultsProps {
  categories: Category[];
  searchText: string;
  selectedCategoryId: string | null;
  onSelect(category: Category): void;
}

export default function CategorySearchResults({
  categories,
  searchText,
  selectedCategoryId,
  onSelect,
}: CategorySearchResultsProps): ReactNode {
  const { t, language } = useLocale();
  const { getDepartmentName } = useCatalogueNames();
  const getAppearance = useDepartmentAppearance();
  const index = useMemo(() => buildCategoryIndex(categories), [categories]);
  const results = searchCategories(index, searchText);
  if (results.length === 0) {
    return <InlineNotice icon="search" text={t('wizard.noMatches')} />;
  }
  return results.map(category => (
    <ListRow
      key={category.id}
      role="radio"
      {...getAppearance(category.departmentId)}
      title={getLocalisedName(category, language)}
      subtitle={getDepartmentName(category.departmentId)}
      isChecked={category.id === selectedCategoryId}
      onPress={() => onSelect(category)}
    />
  ));
}
