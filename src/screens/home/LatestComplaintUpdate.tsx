import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import UserText from '../../components/UserText';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface LatestComplaintUpdateProps {
  complaint: Complaint;
}

export default function LatestComplaintUpdate({
  complaint: { title, status, updatedAt },
}: LatestComplaintUpdateProps): ReactNode {
  const { t, language } = useLocale();
  // Home stays mounted, so the elapsed time must advance without new data.
  useLiveServerTime();
  // A narrow card wraps before the elapsed time, not inside it.
  const elapsedTime = formatElapsedTime(updatedAt, t).replace(/ /g, '\u00A0');
  return (
    <Column>
      <UserText variant="secondary" color="textPrimary" numberOfLines={1}>
        {title}
      </UserText>
      <AppText variant="secondary">
        {`${COMPLAINT_STATUS_NAMES[language][status]} · ${elapsedTime}`}
      </AppText>
    </Column>
  );
}
