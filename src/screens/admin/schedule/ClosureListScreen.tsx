import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OfficeClosure } from '../../../../domain/appointments/officeClosure';
import Card from '../../../components/Card';
import FloatingAddButton from '../../../components/FloatingAddButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList, {
  type ListItemProps,
} from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import UserText from '../../../components/UserText';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { usePagedList } from '../../../hooks/usePagedList';
import { formatDateRange } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createClosureListSource } from '../../../services/scheduleService';

function ClosureCard({
  item: closure,
}: ListItemProps<OfficeClosure>): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ClosureForm', { closureId: closure.id })
      }
    >
      <UserText variant="title">{closure.reason}</UserText>
      <MetadataItem
        icon="calendar-outline"
        text={formatDateRange(closure.startDate, closure.endDate, language)}
      />
      <MetadataItem
        icon="business-outline"
        text={
          closure.departmentId
            ? getDepartmentName(closure.departmentId)
            : t('common.wholeGovernorate')
        }
      />
    </Card>
  );
}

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
