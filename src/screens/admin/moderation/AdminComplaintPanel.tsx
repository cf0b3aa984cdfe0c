import type { ReactNode } from 'react';
import {
  listComplaintPhotos,
  type Complaint,
} from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import ButtonRow from '../../../components/ButtonRow';
import HideOrRestoreButton from '../../../components/moderation/HideOrRestoreButton';
import SuspendAuthorButton from '../../../components/moderation/SuspendAuthorButton';
import Panel from '../../../components/Panel';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import TransferButton from '../../officer/TransferButton';
import ModeratedPhoto from './ModeratedPhoto';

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
  const publicPhotos = complaint.isPublic ? listComplaintPhotos(complaint) : [];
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
      {publicPhotos.length > 0 && (
        <TwoColumnGrid>
          {publicPhotos.map((photo, index) => (
            <ModeratedPhoto
              key={photo.id}
              complaint={complaint}
              photo={photo}
              photoNumber={index + 1}
            />
          ))}
        </TwoColumnGrid>
      )}
    </Panel>
  );
}
