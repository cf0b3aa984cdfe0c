import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isAppointmentActive } from '../../../domain/appointments/appointmentRules';
import { selectNewerVisitDetails } from '../../../domain/appointments/visitDetails';
import { getLocalisedName } from '../../../domain/language';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import Panel from '../../components/Panel';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createAppointmentSource } from '../../services/appointmentService';
import { createServiceSource } from '../../services/scheduleService';
import AddToCalendarButton from './AddToCalendarButton';
import AppointmentActions from './AppointmentActions';
import AppointmentStatusChip from './AppointmentStatusChip';
import AppointmentTimePanel from './AppointmentTimePanel';
import BookAgainButton from './BookAgainButton';
import CancellationPanel from './CancellationPanel';
import OfficeButtons from './OfficeButtons';
import VisitDetailList from './VisitDetailList';

export default function AppointmentDetailScreen({
  route,
}: AppScreenProps<'AppointmentDetail'>): ReactNode {
  const { t, language } = useLocale();
  const now = useServerTime();
  const { firebase } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const user = useSignedInUser();
  const { appointmentId } = route.params;
  const remoteAppointment = useRemoteValue(
    createAppointmentSource(firebase, appointmentId),
  );
  const { value } = remoteAppointment;
  const isActive = value && isAppointmentActive(value, now);
  const service = useRemoteValue(
    isActive ? createServiceSource(firebase, value.serviceId) : null,
  ).value;
  // The appointment's copy follows a change of the service with a delay.
  const visitDetails = selectNewerVisitDetails(
    value?.visitDetails,
    service?.visitDetails,
  );

  function renderFooter(): ReactNode {
    if (value?.userId !== user.id) {
      return null;
    }
    if (value.status === 'cancelled' && user.role === 'citizen') {
      return <BookAgainButton serviceId={value.serviceId} />;
    }
    return isActive && <AppointmentActions appointment={value} />;
  }

  return (
    <ScreenLayout title={t('appointments.detailTitle')} footer={renderFooter()}>
      <RemoteContent remoteValue={remoteAppointment}>
        {appointment => (
          <ScrollContent>
            {appointment.status === 'cancelled' && (
              <CancellationPanel appointment={appointment} />
            )}
            <Column gap="xs" style={styles.heading}>
              {appointment.status !== 'cancelled' && (
                <AppointmentStatusChip status={appointment.status} />
              )}
              <AppText role="heading" variant="headline" isCentered>
                {getLocalisedName(appointment.serviceName, language)}
              </AppText>
              <AppText isCentered>
                {getDepartmentName(appointment.departmentId)}
              </AppText>
            </Column>
            <AppointmentTimePanel appointment={appointment} />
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
            {visitDetails && (
              <>
                <VisitDetailList visitDetails={visitDetails} />
                <OfficeButtons visitDetails={visitDetails} />
              </>
            )}
            {isActive && (
              <AddToCalendarButton
                appointment={{ ...appointment, visitDetails }}
              />
            )}
            {isActive && <InlineNotice text={t('appointments.changePolicy')} />}
          </ScrollContent>
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
