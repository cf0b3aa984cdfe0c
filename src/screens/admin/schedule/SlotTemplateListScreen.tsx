import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../../domain/language';
import FloatingAddButton from '../../../components/FloatingAddButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import PagedList from '../../../components/list/PagedList';
import SectionHeading from '../../../components/SectionHeading';
import { usePagedList } from '../../../hooks/usePagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createServiceSource,
  createSlotTemplateListSource,
} from '../../../services/scheduleService';
import SlotTemplateCard from './SlotTemplateCard';

export default function SlotTemplateListScreen({
  navigation,
  route,
}: AppScreenProps<'SlotTemplateList'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { serviceId } = route.params;
  const service = useRemoteValue(
    createServiceSource(firebase, serviceId),
  ).value;
  const list = usePagedList(createSlotTemplateListSource(firebase, serviceId));
  const action = {
    label: t('schedule.addHours'),
    onPress: () => navigation.navigate('SlotTemplateForm', { serviceId }),
  };
  return (
    <ScreenLayout title={t('schedule.openingHours')} color="background">
      <PagedList
        list={list}
        ItemComponent={SlotTemplateCard}
        header={
          service && (
            <ListHeader>
              <SectionHeading title={getLocalisedName(service, language)} />
            </ListHeader>
          )
        }
        emptyState={{
          icon: 'time-outline',
          title: t('schedule.noHoursTitle'),
          message: t('schedule.noHoursMessage'),
          action,
        }}
      />
      <FloatingAddButton {...action} />
    </ScreenLayout>
  );
}
