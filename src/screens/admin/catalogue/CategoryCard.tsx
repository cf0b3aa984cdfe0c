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
        text={
          category.isUrgent && category.targetHours !== null
            ? t('categoryForm.hourCount', { count: category.targetHours })
            : t('catalogue.workingDayCount', {
                count: category.targetWorkingDays,
              })
        }
      />
      {category.isUrgent && (
        <MetadataItem
          icon="warning-outline"
          color="danger"
          text={t('categoryForm.isUrgent')}
        />
      )}
      {category.isCommon && (
        <MetadataItem icon="grid-outline" text={t('categoryForm.isCommon')} />
      )}
      {category.isFallback && (
        <MetadataItem
          icon="help-circle-outline"
          text={t('categoryForm.isFallback')}
        />
      )}
    </CatalogueCard>
  );
}
