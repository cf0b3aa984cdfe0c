import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { listTransitions } from '../../../domain/complaints/transitions';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import MetadataItem from '../../components/MetadataItem';
import Panel from '../../components/Panel';
import { useLocale } from '../../i18n/useLocale';
import type { StaffAction } from './StaffActionSheet';
import TransferButton from './TransferButton';

interface OfficerActionPanelProps {
  complaint: Complaint;
  onSelectAction(action: StaffAction): void;
}

export default function OfficerActionPanel({
  complaint,
  onSelectAction,
}: OfficerActionPanelProps): ReactNode {
  const { t } = useLocale();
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
            onPress={() => onSelectAction(transition)}
          />
        ))}
        <AppButton
          isCompact
          variant="secondary"
          icon="chatbubble-outline"
          label={t('officer.reply')}
          onPress={() => onSelectAction('reply')}
        />
        {isOpenComplaintStatus(complaint.status) && (
          <TransferButton onPress={() => onSelectAction('transfer')} />
        )}
      </ButtonRow>
    </Panel>
  );
}
