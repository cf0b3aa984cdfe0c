import type { ReactNode } from 'react';
import type { Service } from '../../../../domain/appointments/service';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import OfficeButtons from '../OfficeButtons';
import VisitDetailList from '../VisitDetailList';

interface ServiceDetailsProps {
  service: Service;
}

export default function ServiceDetails({
  service: { departmentId, slotMinutes, visitDetails },
}: ServiceDetailsProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Panel color="background">
        <Row gap="lg" isWrapping>
          <DepartmentMetadataItem departmentId={departmentId} />
          <MetadataItem
            icon="time-outline"
            text={t('appointments.minuteCount', { count: slotMinutes })}
          />
        </Row>
        {visitDetails && <VisitDetailList visitDetails={visitDetails} />}
      </Panel>
      {visitDetails && <OfficeButtons visitDetails={visitDetails} />}
    </>
  );
}
