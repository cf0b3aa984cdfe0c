import type { ReactNode } from 'react';
import type { SupportTicketStatus } from '../../../domain/supportTickets/supportTicket';
import StatusChip from '../../components/StatusChip';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';

const TONE_BY_STATUS: Record<SupportTicketStatus, Tone> = {
  open: 'info',
  answered: 'success',
  closed: 'neutralStrong',
};

interface TicketStatusChipProps {
  status: SupportTicketStatus;
}

export default function TicketStatusChip({
  status,
}: TicketStatusChipProps): ReactNode {
  const { t } = useLocale();
  return (
    <StatusChip
      tone={TONE_BY_STATUS[status]}
      label={t(`supportTickets.status.${status}`)}
    />
  );
}
