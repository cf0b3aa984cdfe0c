import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOverdue } from '../../../domain/complaints/dueDate';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useServerTime } from '../../hooks/useServerTime';
import { useViewerRole } from '../../hooks/useSession';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import EscalationSheet from './EscalationSheet';

interface EscalationProps {
  complaint: Complaint;
}

/** Offers the owner of an overdue complaint their one escalation, and afterwards gives its date. */
export default function Escalation({ complaint }: EscalationProps): ReactNode {
  const { t, language } = useLocale();
  const isCitizen = useViewerRole() === 'citizen';
  const isComplaintOverdue = isOverdue(complaint, useServerTime());
  // Held here, so that the typed message survives a resolution or a revised date.
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { ownerEscalatedAt } = complaint;
  return (
    <>
      {isComplaintOverdue && ownerEscalatedAt && (
        <InlineNotice
          icon="flag-outline"
          text={t('following.escalation.escalatedOn', {
            date: formatInstant(ownerEscalatedAt, 'date', language),
          })}
        />
      )}
      {isComplaintOverdue && !ownerEscalatedAt && isCitizen && (
        <InlineNotice
          icon="flag-outline"
          text={t('following.escalation.offer')}
          actions={[
            {
              label: t('following.escalation.action'),
              onPress: () => setIsSheetOpen(true),
            },
          ]}
        />
      )}
      {isSheetOpen && (
        <EscalationSheet
          complaintId={complaint.id}
          isOverdue={isComplaintOverdue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
