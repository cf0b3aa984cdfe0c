import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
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
  const { getDepartmentName } = useCatalogueNames();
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
        <MetadataItem
          icon="business-outline"
          text={getDepartmentName(service.departmentId)}
        />
        <MetadataItem
          icon="time-outline"
          text={t('appointments.minuteCount', { count: service.slotMinutes })}
        />
      </Row>
    </Panel>
  );
}
