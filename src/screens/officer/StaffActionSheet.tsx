import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintTransition } from '../../../domain/complaints/transitions';
import ReplySheet from './ReplySheet';
import TransferSheet from './TransferSheet';
import TransitionSheet from './TransitionSheet';

export type StaffAction = 'reply' | 'transfer' | ComplaintTransition;

interface StaffActionSheetProps {
  action: StaffAction;
  complaint: Complaint;
  onClose(): void;
}

export default function StaffActionSheet({
  action,
  complaint,
  onClose,
}: StaffActionSheetProps): ReactNode {
  switch (action) {
    case 'reply':
      return <ReplySheet complaintId={complaint.id} onClose={onClose} />;
    case 'transfer':
      return <TransferSheet complaint={complaint} onClose={onClose} />;
    default:
      return (
        <TransitionSheet
          complaint={complaint}
          transition={action}
          onClose={onClose}
        />
      );
  }
}
