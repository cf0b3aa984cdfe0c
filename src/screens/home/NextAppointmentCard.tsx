import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../domain/language';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import UserText from '../../components/UserText';
import { useStartBooking } from '../../hooks/useStartBooking';
import { useUpcomingAppointments } from '../../hooks/useUpcomingAppointments';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

export default function NextAppointmentCard(): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const appointments = useUpcomingAppointments().value;
  const appointment = appointments?.[0];
  function openCardTarget(): void {
    if (appointment) {
      navigation.navigate('AppointmentDetail', {
        appointmentId: appointment.id,
      });
    } else if (appointments) {
      startBooking();
    } else {
      // The list has not loaded, so the user may have an appointment.
      navigation.navigate('CitizenTabs', { screen: 'Appointments' });
    }
  }

  return (
    <Card isFlexible onPress={openCardTarget}>
      <AppText variant="caption">{t('home.nextAppointment')}</AppText>
      {appointment ? (
        <>
          <AppText variant="title">{`${formatCalendarDate(appointment.localDate, 'dayAndMonth', language)} · ${appointment.localTime}`}</AppText>
          <Column>
            <AppText variant="secondary">
              {appointment.hijriDate[language]}
            </AppText>
            <UserText variant="secondary" color="textPrimary" numberOfLines={1}>
              {getLocalisedName(appointment.serviceName, language)}
            </UserText>
          </Column>
        </>
      ) : (
        <AppText variant="title">
          {appointments ? t('home.noAppointment') : '–'}
        </AppText>
      )}
    </Card>
  );
}
