import type { ReactNode } from 'react';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPastAppointmentListSource } from '../../services/appointmentService';
import AppointmentCard from './AppointmentCard';

export default function PastAppointmentList(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const list = usePagedList(
    createPastAppointmentListSource(firebase, useSignedInUser().id),
  );
  return (
    <PagedList
      list={list}
      ItemComponent={AppointmentCard}
      emptyState={{
        icon: 'calendar-outline',
        title: t('appointments.noPast'),
        message: t('appointments.noPastMessage'),
      }}
    />
  );
}
