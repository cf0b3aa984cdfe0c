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
  unavailableText: string | null;
  onClose(): void;
}

export default function StaffActionSheet({
  action,
  complaint,
  unavailableText,
  onClose,
}: StaffActionSheetProps): ReactNode {
  switch (action) {
    case 'reply':
      return (
        <ReplySheet
          complaintId={complaint.id}
          unavailableText={unavailableText}
          onClose={onClose}
        />
      );
    case 'transfer':
      return (
        <TransferSheet
          complaint={complaint}
          unavailableText={unavailableText}
          onClose={onClose}
        />
      );
    default:
      return (
        <TransitionSheet
          complaint={complaint}
          transition={action}
          unavailableText={unavailableText}
          onClose={onClose}
        />
      );
  }
}
