import type { ReactNode } from 'react';
import { useRemoteGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import CatalogueListLayout from './CatalogueListLayout';
import CategoryCard from './CategoryCard';

export default function CategoryListScreen({
  navigation,
}: AppScreenProps<'CategoryList'>): ReactNode {
  const { t } = useLocale();
  const governorate = useRemoteGovernorate();
  return (
    <CatalogueListLayout
      title={t('catalogue.categories')}
      entries={{ ...governorate, value: governorate.value?.categories }}
      ItemComponent={CategoryCard}
      addAction={{
        label: t('catalogue.addCategory'),
        onPress: () => navigation.navigate('CategoryForm', {}),
      }}
    />
  );
}
