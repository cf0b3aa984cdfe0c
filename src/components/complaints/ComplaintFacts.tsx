import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { isOverdue } from '../../../domain/complaints/dueDate';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import Column from '../Column';
import MetadataItem from '../MetadataItem';

interface ComplaintFactsProps {
  complaint: Complaint;
}

/** The facts that the owner and staff see, and the public does not. */
export default function ComplaintFacts({
  complaint,
}: ComplaintFactsProps): ReactNode {
  const { t, language } = useLocale();
  const { status, isPublic, supportCount, rating } = complaint;
  const isLate = isOverdue(complaint, useServerTime());
  const date = formatCalendarDate(complaint.dueLocalDate, 'date', language);
  return (
    <Column gap="xs">
      {isOpenComplaintStatus(status) && (
        <MetadataItem
          icon="calendar-outline"
          color={isLate ? 'danger' : undefined}
          text={t(
            isLate ? 'complaints.overdueSince' : 'complaints.expectedBy',
            { date },
          )}
        />
      )}
      <MetadataItem
        icon={isPublic ? 'people-outline' : 'lock-closed-outline'}
        text={t(isPublic ? 'complaints.public' : 'complaints.private')}
      />
      {supportCount > 0 && (
        <MetadataItem
          icon="thumbs-up-outline"
          text={t('complaints.supporterCount', { count: supportCount })}
        />
      )}
      {rating !== null && (
        <MetadataItem
          icon="star"
          color="primaryText"
          text={t('complaints.ratingOf', { rating })}
        />
      )}
    </Column>
  );
}
