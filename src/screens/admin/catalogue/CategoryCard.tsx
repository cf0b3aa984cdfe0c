import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Category } from '../../../../domain/catalogue/catalogue';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import { useLocale } from '../../../i18n/useLocale';
import CatalogueCard from './CatalogueCard';

export default function CategoryCard({
  item: category,
}: ListItemProps<Category>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <CatalogueCard
      entry={category}
      onPress={() =>
        navigation.navigate('CategoryForm', { categoryId: category.id })
      }
    >
      <DepartmentMetadataItem departmentId={category.departmentId} />
      <MetadataItem
        icon="time-outline"
        text={t('catalogue.workingDayCount', {
          count: category.targetWorkingDays,
        })}
      />
    </CatalogueCard>
  );
}
