import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import ButtonRow from '../../../components/ButtonRow';
import HideOrRestoreButton from '../../../components/moderation/HideOrRestoreButton';
import SuspendAuthorButton from '../../../components/moderation/SuspendAuthorButton';
import Panel from '../../../components/Panel';
import TransferButton from '../../officer/TransferButton';

interface AdminComplaintPanelProps {
  complaint: Complaint;
  onTransfer(): void;
}

export default function AdminComplaintPanel({
  complaint,
  onTransfer,
}: AdminComplaintPanelProps): ReactNode {
  const isOpen = isOpenComplaintStatus(complaint.status);
  if (!isOpen && !complaint.isPublic && complaint.userId === null) {
    return null;
  }
  return (
    <Panel color="infoSurface">
      <ButtonRow>
        {isOpen && <TransferButton onPress={onTransfer} />}
        {complaint.isPublic && (
          <HideOrRestoreButton contentType="complaint" content={complaint} />
        )}
        {complaint.userId !== null && (
          <SuspendAuthorButton
            userId={complaint.userId}
            contentId={complaint.id}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}
