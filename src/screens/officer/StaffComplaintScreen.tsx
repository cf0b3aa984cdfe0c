import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { replyTextSchema } from '../../../domain/complaints/contracts';
import ComplaintEvidence from '../../components/complaints/ComplaintEvidence';
import ComplaintFacts from '../../components/complaints/ComplaintFacts';
import ComplaintSummary from '../../components/complaints/ComplaintSummary';
import ComplaintTimeline from '../../components/complaints/ComplaintTimeline';
import ProofOfFix from '../../components/complaints/ProofOfFix';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import MessageComposer from '../../components/form/MessageComposer';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import MetadataItem from '../../components/MetadataItem';
import HiddenNotice from '../../components/moderation/HiddenNotice';
import { useMessageComposer } from '../../hooks/useMessageComposer';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintSource } from '../../services/complaintService';
import { addInternalNote } from '../../services/officerToolService';
import AdminComplaintPanel from '../admin/moderation/AdminComplaintPanel';
import OwnerActions from '../complaints/OwnerActions';
import InternalNotes from './InternalNotes';
import OfficerActionPanel from './OfficerActionPanel';
import StaffActionSheet, { type StaffAction } from './StaffActionSheet';

interface OpenSheet {
  action: StaffAction;
  /** The copy from when the sheet opened, for use once the complaint is unreadable. */
  complaint: Complaint;
}

export default function StaffComplaintScreen({
  route,
}: AppScreenProps<'StaffComplaint'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { id: userId, role } = useSignedInUser();
  const { complaintId } = route.params;
  const remoteComplaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );
  // Both are held here, so that their text survives a closure or a transfer by someone else.
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const noteComposer = useMessageComposer(replyTextSchema, message =>
    addInternalNote(firebase, { ...message, complaintId }),
  );

  const footer = !remoteComplaint.value && noteComposer.hasUnsentText && (
    <MessageComposer
      label={t('officer.addNote')}
      composer={noteComposer}
      closedNotice={
        <InlineNotice tone="neutral" text={t('officer.noteUnavailable')} />
      }
    />
  );
  const isOwnedByOfficer =
    role === 'officer' && remoteComplaint.value?.userId === userId;
  return (
    <ScreenLayout title={t('complaints.detailTitle')} footer={footer}>
      <RemoteContent remoteValue={remoteComplaint}>
        {complaint => (
          <ScrollContent>
            {isOwnedByOfficer && (
              <>
                <InlineNotice text={t('personalItems.ownComplaint')} />
                <OwnerActions complaint={complaint} />
              </>
            )}
            {role === 'officer' && !isOwnedByOfficer && (
              <OfficerActionPanel
                complaint={complaint}
                onSelectAction={action => setOpenSheet({ action, complaint })}
              />
            )}
            <HiddenNotice content={complaint} />
            <ComplaintSummary complaint={complaint}>
              <MetadataItem
                icon="person-outline"
                color="textPrimary"
                text={complaint.displayName ?? t('common.deletedUser')}
              />
              <ComplaintFacts complaint={complaint} />
            </ComplaintSummary>
            {role === 'admin' && (
              <AdminComplaintPanel
                complaint={complaint}
                onTransfer={() =>
                  setOpenSheet({ action: 'transfer', complaint })
                }
              />
            )}
            <ProofOfFix
              resolution={complaint}
              attachments={complaint.attachments}
            />
            <ComplaintEvidence
              location={complaint}
              addressNote={complaint.addressNote}
              attachments={complaint.attachments}
            />
            <ComplaintTimeline complaintId={complaintId} />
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
