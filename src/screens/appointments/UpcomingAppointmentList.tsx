import type { ReactNode } from 'react';
import PagedList from '../../components/list/PagedList';
import { getSinglePageList } from '../../hooks/usePagedList';
import { useStartBooking } from '../../hooks/useStartBooking';
import { useUpcomingAppointments } from '../../hooks/useUpcomingAppointments';
import { useLocale } from '../../i18n/useLocale';
import AppointmentCard from './AppointmentCard';

export default function UpcomingAppointmentList(): ReactNode {
  const { t } = useLocale();
  const list = getSinglePageList(useUpcomingAppointments(), items => items);
  const action = { label: t('appointments.book'), onPress: useStartBooking() };
  return (
    <PagedList
      list={list}
      ItemComponent={AppointmentCard}
      emptyState={{
        icon: 'calendar-outline',
        title: t('appointments.noUpcoming'),
        message: t('appointments.noUpcomingMessage'),
        action,
      }}
    />
  );
}
