import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ComplaintStatusChip from '../../components/complaints/ComplaintStatusChip';
import DepartmentMetadataItem from '../../components/DepartmentMetadataItem';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useCatalogueNames } from '../../hooks/useGovernorate';

interface OwnComplaintHeadingProps {
  complaint: Complaint;
}

export default function OwnComplaintHeading({
  complaint,
}: OwnComplaintHeadingProps): ReactNode {
  const { getCategoryName } = useCatalogueNames();
  return (
    <Column gap="xs">
      <Row isJustified isWrapping>
        <AppText variant="label" color="textSecondary" selectable>
          {isolateLeftToRight(complaint.refNo)}
        </AppText>
        <ComplaintStatusChip status={complaint.status} />
      </Row>
      <UserText role="heading" variant="headline">
        {complaint.title}
      </UserText>
      <Row isWrapping>
        <DepartmentMetadataItem departmentId={complaint.departmentId} />
        <MetadataItem
          icon="pricetag-outline"
          text={getCategoryName(complaint.categoryId)}
        />
      </Row>
    </Column>
  );
}
