import type { Complaint } from '../../../../domain/complaints/complaint';

/** Each opens the sheet that `StaffActionSheet` lists for it. */
export type StaffAction =
  | 'reply'
  | 'resolve'
  | 'reject'
  | 'transfer'
  | 'unlink'
  | 'detachNumber'
  | 'attachNumber'
  | 'callOwner'
  | 'reviseDueDate'
  | 'correctCategory'
  | 'correctPin'
  | 'changeUrgency';

export interface StaffActionProps {
  complaint: Complaint;
  onSelectAction(action: StaffAction): void;
}

export interface StaffSheetProps {
  complaint: Complaint;
  /** Not null once the complaint has become unreadable. */
  unavailableText: string | null;
  onClose(): void;
}
