import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createServiceSource } from '../../../services/scheduleService';

interface ServiceSummaryProps {
  serviceId: string;
}

export default function ServiceSummary({
  serviceId,
}: ServiceSummaryProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const service = useRemoteValue(
    createServiceSource(firebase, serviceId),
  ).value;
  if (!service) {
    return null;
  }
  return (
    <Panel color="background">
      <AppText variant="screenTitle">
        {getLocalisedName(service, language)}
      </AppText>
      <Row gap="lg" isWrapping>
        <DepartmentMetadataItem departmentId={service.departmentId} />
        <MetadataItem
          icon="time-outline"
          text={t('appointments.minuteCount', { count: service.slotMinutes })}
        />
      </Row>
    </Panel>
  );
}
