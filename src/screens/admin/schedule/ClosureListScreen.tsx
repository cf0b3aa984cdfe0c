import type { ReactNode } from 'react';
import FloatingAddButton from '../../../components/FloatingAddButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createClosureListSource } from '../../../services/scheduleService';
import ClosureCard from './ClosureCard';

export default function ClosureListScreen({
  navigation,
}: AppScreenProps<'ClosureList'>): ReactNode {
  const { t } = useLocale();
  const list = usePagedList(
    createClosureListSource(useDependencies().firebase),
  );
  const action = {
    label: t('schedule.addClosure'),
    onPress: () => navigation.navigate('ClosureForm', {}),
  };
  return (
    <ScreenLayout title={t('schedule.closures')} color="background">
      <PagedList
        list={list}
        ItemComponent={ClosureCard}
        emptyState={{
          icon: 'calendar-clear-outline',
          title: t('schedule.noClosuresTitle'),
          message: t('schedule.noClosuresMessage'),
          action,
        }}
      />
      <FloatingAddButton {...action} />
    </ScreenLayout>
  );
}
