import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Department } from '../../../../domain/catalogue/catalogue';
import type { ListItemProps } from '../../../components/list/PagedList';
import CatalogueCard from './CatalogueCard';

export default function DepartmentCard({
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
