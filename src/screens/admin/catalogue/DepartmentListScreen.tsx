import type { ReactNode } from 'react';
import { useRemoteGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import CatalogueListLayout from './CatalogueListLayout';
import DepartmentCard from './DepartmentCard';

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
