import type { ReactNode } from 'react';
import {
  getLocalisedCancellationReason,
  type Appointment,
} from '../../../domain/appointments/appointment';
import { isolateUserText } from '../../../domain/text/bidi';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/useLocale';
import { iconSizes } from '../../theme/metrics';

interface CancellationPanelProps {
  appointment: Appointment;
}

export default function CancellationPanel({
  appointment,
}: CancellationPanelProps): ReactNode {
  const { t, language } = useLocale();
  const reason = getLocalisedCancellationReason(appointment, language);
  return (
    <Panel color="dangerSurface">
      <Row>
        <AppIcon name="close-circle" size={iconSizes.header} color="danger" />
        <Column isFlexible>
          <AppText role="heading" variant="screenTitle" color="danger">
            {t('visit.cancelledTitle')}
          </AppText>
        </Column>
      </Row>
      {reason !== null && (
        <AppText>
          {t('appointments.cancelledByOffice', {
            reason: isolateUserText(reason),
          })}
        </AppText>
      )}
      <AppText variant="secondary">{t('visit.removeFromCalendar')}</AppText>
    </Panel>
  );
}
