import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { applyQueueDueDate } from '../../../../domain/complaints/dueDate';
import {
  isolateLeftToRight,
  isolateUserText,
} from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ComplaintMetadata from '../../../components/complaints/ComplaintMetadata';
import ComplaintStatusChip from '../../../components/complaints/ComplaintStatusChip';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import UserText from '../../../components/UserText';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { formatDueDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import AssigneeRow from '../assignment/AssigneeRow';

interface StaffComplaintHeadingProps {
  complaint: Complaint;
}

function describeOwner(
  { channel, userId, displayName }: Complaint,
  t: TFunction,
): string {
  if (channel === 'open311') {
    return t('apiKeys.filedBySystem');
  }
  if (channel !== 'staff') {
    return displayName ?? t('common.deletedUser');
  }
  if (userId === null && displayName === null) {
    return t('telephone.noOwner');
  }
  return t(userId ? 'telephone.filedFor' : 'telephone.filedWithoutNumber', {
    name: isolateUserText(displayName ?? t('telephone.caller')),
  });
}

export default function StaffComplaintHeading({
  complaint,
}: StaffComplaintHeadingProps): ReactNode {
  const { t, language } = useLocale();
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  const queuedComplaint = applyQueueDueDate(complaint);
  const hasEarlierDuplicate =
    isOpenComplaintStatus(complaint.status) &&
    queuedComplaint.dueAt < complaint.dueAt;
  return (
    <Column gap="sm">
      <Row isJustified isWrapping>
        <Row isWrapping>
          <ComplaintStatusChip status={complaint.status} />
          {complaint.isUrgent && (
            <StatusChip
              tone="danger"
              icon="flash"
              label={t('assignment.urgent')}
            />
          )}
        </Row>
        <AppText variant="label" color="textSecondary" selectable>
          {isolateLeftToRight(complaint.refNo)}
        </AppText>
      </Row>
      <UserText role="heading" variant="headline">
        {complaint.title}
      </UserText>
      <Column gap="xs">
        <ComplaintMetadata complaint={queuedComplaint} />
        {hasEarlierDuplicate && (
          <MetadataItem
            icon="copy-outline"
            text={t('duplicates.ownDueDate', {
              date: formatDueDate(complaint, 'date', language),
            })}
          />
        )}
        <MetadataItem
          icon="pricetag-outline"
          text={`${getDepartmentName(complaint.departmentId)} · ${getCategoryName(complaint.categoryId)}`}
        />
        <MetadataItem
          icon="person-outline"
          text={describeOwner(complaint, t)}
        />
      </Column>
      <AssigneeRow complaint={complaint} />
    </Column>
  );
}
