import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import {
  listTransitions,
  type ComplaintTransition,
} from '../../../domain/complaints/transitions';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import ModalButton from '../../components/dialogs/ModalButton';
import MetadataItem from '../../components/MetadataItem';
import Panel from '../../components/Panel';
import { useLocale } from '../../i18n/useLocale';
import ReplySheet from './ReplySheet';
import TransferButton from './TransferButton';
import TransitionSheet from './TransitionSheet';

interface OfficerActionPanelProps {
  complaint: Complaint;
}

export default function OfficerActionPanel({
  complaint,
}: OfficerActionPanelProps): ReactNode {
  const { t } = useLocale();
  // Held here, so that the sheet and its text stay open when a colleague changes the status.
  const [openTransition, setOpenTransition] =
    useState<ComplaintTransition | null>(null);
  if (complaint.status === 'closed') {
    return null;
  }
  return (
    <Panel color="infoSurface">
      {complaint.hasUnansweredReply && (
        <MetadataItem
          icon="chatbubble"
          color="info"
          text={t('officer.unansweredReply')}
        />
      )}
      <ButtonRow>
        {listTransitions(complaint.status, 'officer').map(transition => (
          <AppButton
            key={transition.name}
            isCompact
            variant={transition.name === 'reject' ? 'dangerTint' : 'primary'}
            label={t(`complaints.transition.${transition.name}`)}
            onPress={() => setOpenTransition(transition)}
          />
        ))}
        <ModalButton icon="chatbubble-outline" label={t('officer.reply')}>
          {closeModal => (
            <ReplySheet complaintId={complaint.id} onClose={closeModal} />
          )}
        </ModalButton>
        {isOpenComplaintStatus(complaint.status) && (
          <TransferButton complaint={complaint} />
        )}
      </ButtonRow>
      {openTransition && (
        <TransitionSheet
          complaint={complaint}
          transition={openTransition}
          onClose={() => setOpenTransition(null)}
        />
      )}
    </Panel>
  );
}
