import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../../../domain/appointments/appointment';
import { isAppointmentActive } from '../../../domain/appointments/appointmentRules';
import { getLocalisedName } from '../../../domain/language';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AdaptiveRow from '../../components/AdaptiveRow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AppointmentActions from './AppointmentActions';
import AppointmentStatusChip from './AppointmentStatusChip';
import BookAgainButton from './BookAgainButton';

export default function AppointmentCard({
  item: appointment,
}: ListItemProps<Appointment>): ReactNode {
  const { language } = useLocale();
  const now = useServerTime();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  const { role } = useSignedInUser();
  const { localDate, serviceId, visitDetails } = appointment;
  const isCancelled = appointment.status === 'cancelled';
  return (
    <Card
      actions={
        isCancelled
          ? role === 'citizen' && (
              <BookAgainButton
                isCompact
                variant="secondary"
                serviceId={serviceId}
              />
            )
          : isAppointmentActive(appointment, now) && (
              <AppointmentActions appointment={appointment} />
            )
      }
      onPress={() =>
        navigation.navigate('AppointmentDetail', {
          appointmentId: appointment.id,
        })
      }
    >
      <AdaptiveRow gap="md">
        <View style={[styles.dateTile, isLargeText && styles.wideDateTile]}>
          <AppText variant="caption" color="primaryText" isCentered>
            {formatCalendarDate(localDate, 'weekday', language)}
          </AppText>
          <AppText variant="headline" isCentered>
            {formatCalendarDate(localDate, 'day', language)}
          </AppText>
          <AppText variant="caption" isCentered>
            {formatCalendarDate(localDate, 'month', language)}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="title">
            {getLocalisedName(appointment.serviceName, language)}
          </AppText>
          <AppText variant="secondary">
            {visitDetails?.officeName[language] ||
              getDepartmentName(appointment.departmentId)}
          </AppText>
          <AppText variant="secondary">
            {appointment.hijriDate[language]}
          </AppText>
        </Column>
      </AdaptiveRow>
      <Row isJustified isWrapping>
        <MetadataItem
          icon="time-outline"
          color="textPrimary"
          text={appointment.localTime}
        />
        {!isCancelled && (
          <MetadataItem
            icon="ticket-outline"
            color="textPrimary"
            text={isolateLeftToRight(appointment.code)}
          />
        )}
        <AppointmentStatusChip status={appointment.status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    minWidth: 80,
    minHeight: 80,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.primarySurface,
  },
  wideDateTile: {
    flex: 1,
    minHeight: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
