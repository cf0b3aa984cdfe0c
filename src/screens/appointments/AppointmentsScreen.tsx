import { useState, type ReactNode } from 'react';
import GuestState from '../../components/feedback/GuestState';
import FloatingAddButton from '../../components/FloatingAddButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import TopTabs from '../../components/TopTabs';
import { useOptionalUser } from '../../hooks/useSession';
import { useStartBooking } from '../../hooks/useStartBooking';
import { useLocale } from '../../i18n/useLocale';
import PastAppointmentList from './PastAppointmentList';
import UpcomingAppointmentList from './UpcomingAppointmentList';

const SECTION_NAMES = ['upcoming', 'past'] as const;

export default function AppointmentsScreen(): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  const startBooking = useStartBooking();
  const [section, setSection] =
    useState<(typeof SECTION_NAMES)[number]>('upcoming');
  return (
    <ScreenLayout title={t('appointments.title')} color="background">
      {user ? (
        <>
          <TopTabs
            options={SECTION_NAMES.map(value => ({
              value,
              label: t(`appointments.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
          {section === 'upcoming' ? (
            <UpcomingAppointmentList />
          ) : (
            <PastAppointmentList />
          )}
          <FloatingAddButton
            label={t('appointments.book')}
            onPress={startBooking}
          />
        </>
      ) : (
        <GuestState message={t('appointments.noUpcomingMessage')} />
      )}
    </ScreenLayout>
  );
}
