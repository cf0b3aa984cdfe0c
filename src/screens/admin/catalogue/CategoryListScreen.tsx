import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Category } from '../../../../domain/catalogue/catalogue';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import {
  useCatalogueNames,
  useRemoteGovernorate,
} from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import CatalogueCard from './CatalogueCard';
import CatalogueListLayout from './CatalogueListLayout';

function CategoryCard({ item: category }: ListItemProps<Category>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <CatalogueCard
      entry={category}
      onPress={() =>
        navigation.navigate('CategoryForm', { categoryId: category.id })
      }
    >
      <MetadataItem
        icon="business-outline"
        text={getDepartmentName(category.departmentId)}
      />
      <MetadataItem
        icon="time-outline"
        text={t('catalogue.workingDayCount', {
          count: category.targetWorkingDays,
        })}
      />
    </CatalogueCard>
  );
}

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
