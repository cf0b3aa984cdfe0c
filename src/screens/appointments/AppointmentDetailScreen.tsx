import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isAppointmentActive } from '../../../domain/appointments/appointmentRules';
import { getLocalisedName } from '../../../domain/language';
import { isolateLeftToRight, isolateUserText } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import LabelledValue from '../../components/LabelledValue';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import Panel from '../../components/Panel';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createAppointmentSource } from '../../services/appointmentService';
import AppointmentActions from './AppointmentActions';
import AppointmentStatusChip from './AppointmentStatusChip';

export default function AppointmentDetailScreen({
  route,
}: AppScreenProps<'AppointmentDetail'>): ReactNode {
  const { t, language } = useLocale();
  const now = useServerTime();
  const { firebase } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const userId = useSignedInUser().id;
  const { appointmentId } = route.params;
  const remoteAppointment = useRemoteValue(
    createAppointmentSource(firebase, appointmentId),
  );
  const { value } = remoteAppointment;
  const isActive = value && isAppointmentActive(value, now);

  return (
    <ScreenLayout
      title={t('appointments.detailTitle')}
      footer={
        isActive &&
        value.userId === userId && <AppointmentActions appointment={value} />
      }
    >
      <RemoteContent remoteValue={remoteAppointment}>
        {appointment => (
          <ScrollContent>
            <Column gap="xs" style={styles.heading}>
              <AppointmentStatusChip status={appointment.status} />
              <AppText role="heading" variant="headline" isCentered>
                {getLocalisedName(appointment.serviceName, language)}
              </AppText>
              <AppText isCentered>
                {getDepartmentName(appointment.departmentId)}
              </AppText>
            </Column>
            {appointment.cancellationReason !== null && (
              <InlineNotice
                tone="primary"
                text={t('appointments.cancelledByOffice', {
                  reason: isolateUserText(appointment.cancellationReason),
                })}
              />
            )}
            {appointment.status !== 'cancelled' && (
              <Panel color="surfaceInverse">
                <Column>
                  <AppText
                    variant="label"
                    color="textInverseSecondary"
                    isCentered
                  >
                    {t('appointments.code')}
                  </AppText>
                  <AppText
                    variant="display"
                    color="primary"
                    isCentered
                    selectable
                  >
                    {isolateLeftToRight(appointment.code)}
                  </AppText>
                </Column>
              </Panel>
            )}
            <Panel color="background">
              <LabelledValue
                label={t('appointments.date')}
                value={formatCalendarDate(
                  appointment.localDate,
                  'fullDate',
                  language,
                )}
              />
              <LabelledValue
                label={t('appointments.hijriDate')}
                value={appointment.hijriDate[language]}
              />
              <LabelledValue
                label={t('appointments.officeTime')}
                value={appointment.localTime}
              />
            </Panel>
            {isActive && <InlineNotice text={t('appointments.changePolicy')} />}
          </ScrollContent>
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
