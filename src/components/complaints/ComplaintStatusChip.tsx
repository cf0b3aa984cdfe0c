import type { ReactNode } from 'react';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { useLocale } from '../../i18n/useLocale';
import StatusChip, { type ChipAppearance } from '../StatusChip';

export const COMPLAINT_STATUS_APPEARANCE: Record<
  ComplaintStatus,
  ChipAppearance
> = {
  submitted: { tone: 'info', icon: 'paper-plane' },
  received: { tone: 'accent', icon: 'mail-open' },
  in_progress: { tone: 'primary', icon: 'time' },
  resolved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  closed: { tone: 'neutralStrong', icon: 'lock-closed' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

interface ComplaintStatusChipProps {
  status: ComplaintStatus;
}

export default function ComplaintStatusChip({
  status,
}: ComplaintStatusChipProps): ReactNode {
  const { t } = useLocale();
  return (
    <StatusChip
      {...COMPLAINT_STATUS_APPEARANCE[status]}
      label={t(`complaints.status.${status}`)}
    />
  );
}
