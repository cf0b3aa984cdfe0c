import type { ReactNode } from 'react';
import type { Service } from '../../../../domain/appointments/service';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import VisitDetailList from '../VisitDetailList';

interface ServiceSummaryProps {
  service: Service;
}

export default function ServiceSummary({
  service,
}: ServiceSummaryProps): ReactNode {
  const { t, language } = useLocale();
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
      {service.visitDetails && (
        <VisitDetailList visitDetails={service.visitDetails} />
      )}
    </Panel>
  );
}
