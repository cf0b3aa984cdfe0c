import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { replyTextSchema } from '../../../../domain/complaints/contracts';
import { getComplaintActor } from '../../../../domain/complaints/transitions';
import type { Attachment } from '../../../../domain/media/attachment';
import ComplaintResolution from '../../../components/complaints/ComplaintResolution';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteContent from '../../../components/feedback/RemoteContent';
import MessageComposer from '../../../components/form/MessageComposer';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import HiddenNotice from '../../../components/moderation/HiddenNotice';
import { useMessageComposer } from '../../../hooks/useMessageComposer';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintSource } from '../../../services/complaintService';
import { addInternalNote } from '../../../services/officerToolService';
import EscalationNotice from '../../admin/EscalationNotice';
import AdminComplaintPanel from '../../admin/moderation/AdminComplaintPanel';
import HidePhotoButton from '../../admin/moderation/HidePhotoButton';
import OwnerMenu from '../../complaints/OwnerMenu';
import GroupNotice from '../duplicates/GroupNotice';
import UnsentResolutionNotice from '../resolution/UnsentResolutionNotice';
import { useUnsentResolutions } from '../resolution/useUnsentResolutions';
import InternalNotes from './InternalNotes';
import OfficerActionBar from './OfficerActionBar';
import type { StaffAction, StaffActionProps } from './staffAction';
import StaffActionSheet from './StaffActionSheet';
import StaffComplaintCards from './StaffComplaintCards';
import StaffComplaintHeading from './StaffComplaintHeading';
import StaffComplaintMenu from './StaffComplaintMenu';
import UnansweredReply from './UnansweredReply';

interface OpenSheet {
  action: StaffAction;
  /** The copy from when the sheet opened, for use once the complaint is unreadable. */
  complaint: Complaint;
}

function hasUnansweredEscalation({
  status,
  escalatedAt,
  hasUnansweredReply,
}: Complaint): boolean {
  return (
    isOpenComplaintStatus(status) && escalatedAt !== null && hasUnansweredReply
  );
}

export default function StaffComplaintScreen({
  route,
}: AppScreenProps<'StaffComplaint'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const { complaintId } = route.params;
  const remoteComplaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );
  // Both are held here, so that their text survives a closure or a transfer by someone else.
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const noteComposer = useMessageComposer(replyTextSchema, message =>
    addInternalNote(firebase, { ...message, complaintId }),
  );

  const hasUnsentResolution = useUnsentResolutions().some(
    draft => draft.complaintId === complaintId,
  );
  const isOwnedByOfficer =
    user.role === 'officer' && remoteComplaint.value?.userId === user.id;
  const isResolving = openSheet?.action === 'resolve';

  function getActionProps(complaint: Complaint): StaffActionProps {
    return {
      complaint,
      onSelectAction: action => setOpenSheet({ action, complaint }),
    };
  }

  function renderPhotoAction(photo: Attachment): ReactNode {
    const complaint = remoteComplaint.value;
    return (
      user.role === 'admin' &&
      complaint?.isPublic && (
        <HidePhotoButton complaint={complaint} photo={photo} />
      )
    );
  }

  function renderFooter(): ReactNode {
    const complaint = remoteComplaint.value;
    if (complaint) {
      return (
        getComplaintActor(complaint, user) === 'officer' &&
        complaint.status !== 'closed' && (
          <OfficerActionBar {...getActionProps(complaint)} />
        )
      );
    }
    return (
      (hasUnsentResolution || noteComposer.hasUnsentText) && (
        <>
          {!isResolving && (
            <UnsentResolutionNotice
              complaintId={complaintId}
              complaint={null}
            />
          )}
          {noteComposer.hasUnsentText && (
            <MessageComposer
              label={t('officer.addNote')}
              composer={noteComposer}
              closedNotice={
                <InlineNotice
                  tone="neutral"
                  text={t('officer.noteUnavailable')}
                />
              }
            />
          )}
        </>
      )
    );
  }

  return (
    <ScreenLayout
      title={t('complaints.detailTitle')}
      color="background"
      action={
        remoteComplaint.value &&
        (isOwnedByOfficer ? (
          <OwnerMenu complaint={remoteComplaint.value} />
        ) : (
          <StaffComplaintMenu {...getActionProps(remoteComplaint.value)} />
        ))
      }
      footer={renderFooter()}
      footerColor="infoSurface"
    >
      <RemoteContent remoteValue={remoteComplaint}>
        {complaint => (
          <ScrollContent>
            {!isResolving && (
              <UnsentResolutionNotice
                complaintId={complaintId}
                complaint={complaint}
                onReview={() => setOpenSheet({ action: 'resolve', complaint })}
              />
            )}
            <StaffComplaintHeading complaint={complaint} />
            {isOwnedByOfficer && (
              <InlineNotice
                text={t(
                  complaint.channel === 'staff'
                    ? 'personalItems.ownNumber'
                    : 'personalItems.ownComplaint',
                )}
              />
            )}
            <HiddenNotice content={complaint} />
            {complaint.hasUnansweredReply && (
              <UnansweredReply complaintId={complaintId} />
            )}
            {user.role === 'admin' && hasUnansweredEscalation(complaint) && (
              <EscalationNotice departmentId={complaint.departmentId} />
            )}
            {!isOwnedByOfficer && <GroupNotice complaint={complaint} />}
            {user.role === 'admin' && (
              <AdminComplaintPanel
                complaint={complaint}
                onTransfer={() =>
                  setOpenSheet({ action: 'transfer', complaint })
                }
              />
            )}
            <ComplaintResolution
              resolution={complaint}
              attachments={complaint.attachments}
              renderPhotoAction={renderPhotoAction}
            />
            <StaffComplaintCards
              complaint={complaint}
              renderPhotoAction={renderPhotoAction}
            />
            {!isOwnedByOfficer && (
              <InternalNotes
                complaintId={complaintId}
                composer={noteComposer}
              />
            )}
          </ScrollContent>
        )}
      </RemoteContent>
      {openSheet && (
        <StaffActionSheet
          action={openSheet.action}
          complaint={remoteComplaint.value ?? openSheet.complaint}
          unavailableText={
            remoteComplaint.value ? null : t('officer.complaintUnavailable')
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenLayout>
  );
}
