import type { ComponentType, ReactNode } from 'react';
import AttachNumberSheet from '../../../components/telephone/AttachNumberSheet';
import DetachNumberDialog from '../../../components/telephone/DetachNumberDialog';
import UnlinkDialog from '../duplicates/UnlinkDialog';
import CallOwnerDialog from './CallOwnerDialog';
import CategorySheet from './CategorySheet';
import DueDateSheet from './DueDateSheet';
import PinSheet from './PinSheet';
import RejectSheet from './RejectSheet';
import ReplySheet from './ReplySheet';
import ResolveSheet from './ResolveSheet';
import type { StaffAction, StaffSheetProps } from './staffAction';
import TransferSheet from './TransferSheet';
import UrgencyDialog from './UrgencyDialog';

const SHEETS: Record<StaffAction, ComponentType<StaffSheetProps>> = {
  reply: ReplySheet,
  resolve: ResolveSheet,
  reject: RejectSheet,
  transfer: TransferSheet,
  unlink: UnlinkDialog,
  detachNumber: DetachNumberDialog,
  attachNumber: AttachNumberSheet,
  callOwner: CallOwnerDialog,
  reviseDueDate: DueDateSheet,
  correctCategory: CategorySheet,
  correctPin: PinSheet,
  changeUrgency: UrgencyDialog,
};

interface StaffActionSheetProps extends StaffSheetProps {
  action: StaffAction;
}

export default function StaffActionSheet({
  action,
  ...sheetProps
}: StaffActionSheetProps): ReactNode {
  const Sheet = SHEETS[action];
  return <Sheet {...sheetProps} />;
}
