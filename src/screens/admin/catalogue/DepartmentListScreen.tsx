import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Department } from '../../../../domain/catalogue/catalogue';
import type { ListItemProps } from '../../../components/list/PagedList';
import { useRemoteGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import CatalogueCard from './CatalogueCard';
import CatalogueListLayout from './CatalogueListLayout';

function DepartmentCard({
  item: department,
}: ListItemProps<Department>): ReactNode {
  const navigation = useNavigation();
  return (
    <CatalogueCard
      entry={department}
      onPress={() =>
        navigation.navigate('DepartmentForm', { departmentId: department.id })
      }
    />
  );
}

export default function DepartmentListScreen({
  navigation,
}: AppScreenProps<'DepartmentList'>): ReactNode {
  const { t } = useLocale();
  const governorate = useRemoteGovernorate();
  return (
    <CatalogueListLayout
      title={t('catalogue.departments')}
      entries={{ ...governorate, value: governorate.value?.departments }}
      ItemComponent={DepartmentCard}
      addAction={{
        label: t('catalogue.addDepartment'),
        onPress: () => navigation.navigate('DepartmentForm', {}),
      }}
    />
  );
}
