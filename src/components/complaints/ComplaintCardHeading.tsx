import type { ReactNode } from 'react';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import Row from '../Row';
import StatusChip from '../StatusChip';
import UserText from '../UserText';
import ComplaintStatusChip from './ComplaintStatusChip';

interface ComplaintCardHeadingProps {
  /** The name of the department or category. */
  tag: string;
  title: string;
  status: ComplaintStatus;
}

export default function ComplaintCardHeading({
  tag,
  title,
  status,
}: ComplaintCardHeadingProps): ReactNode {
  return (
    <>
      <Row isJustified isWrapping>
        <StatusChip tone="neutral" label={tag} />
        <ComplaintStatusChip status={status} />
      </Row>
      <UserText variant="title" numberOfLines={2}>
        {title}
      </UserText>
    </>
  );
}
