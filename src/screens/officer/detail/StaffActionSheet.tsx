import type { ComponentType, ReactNode } from 'react';
import RejectSheet from './RejectSheet';
import ReplySheet from './ReplySheet';
import ResolveSheet from './ResolveSheet';
import type { StaffAction, StaffSheetProps } from './staffAction';
import TransferSheet from './TransferSheet';

const SHEETS: Record<StaffAction, ComponentType<StaffSheetProps>> = {
  reply: ReplySheet,
  resolve: ResolveSheet,
  reject: RejectSheet,
  transfer: TransferSheet,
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
