import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import AttachNumberSheet from '../../../components/telephone/AttachNumberSheet';
import DetachNumberDialog from '../../../components/telephone/DetachNumberDialog';
import { useReplaceScreen } from '../../../hooks/useReplaceScreen';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import type { ComplaintDraft } from '../../../stores/drafts/complaintDraft';
import type { DraftSubmission } from '../../../stores/drafts/draftStore';
import ComplaintReceipt from './ComplaintReceipt';
import ReceiptDetails from './ReceiptDetails';

interface StaffReceiptProps {
  submission: DraftSubmission;
  draft: ComplaintDraft;
}

export default function StaffReceipt({
  submission: { complaintId, refNo },
  draft,
}: StaffReceiptProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const replaceScreen = useReplaceScreen();
  const user = useSignedInUser();
  const [caller, setCaller] = useState(draft.caller);
  const [isDetaching, setIsDetaching] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);
  const isReadable =
    user.role === 'admin' || user.departmentId === draft.departmentId;
  const footer = (
    <ButtonRow>
      {isReadable && (
        <AppButton
          variant="secondary"
          label={t('wizard.viewComplaint')}
          onPress={() => replaceScreen('StaffComplaint', { complaintId })}
        />
      )}
      <AppButton
        label={t('telephone.fileAnother')}
        onPress={() => navigation.dispatch(StackActions.popTo('StaffFiling'))}
      />
    </ButtonRow>
  );
  return (
    <ComplaintReceipt
      refNo={refNo}
      message={
        caller
          ? t('telephone.receiptMessage', {
              phone: formatPhoneNumber(caller.phone),
            })
          : t('telephone.noOwnerNotice')
      }
      footer={footer}
    >
      {isReadable && <ReceiptDetails complaintId={complaintId} />}
      {caller && (
        <AppButton
          variant="link"
          label={t('telephone.detachNumber')}
          onPress={() => setIsDetaching(true)}
        />
      )}
      {draft.caller && !caller && (
        <AppButton
          variant="link"
          label={t('telephone.attachNumber')}
          onPress={() => setIsAttaching(true)}
        />
      )}
      {draft.caller && isAttaching && (
        <AttachNumberSheet
          complaint={{ id: complaintId, displayName: draft.caller.displayName }}
          onAttach={setCaller}
          onClose={() => setIsAttaching(false)}
        />
      )}
      {isDetaching && (
        <DetachNumberDialog
          complaint={{ id: complaintId, refNo }}
          onDetach={() => setCaller(null)}
          onClose={() => setIsDetaching(false)}
        />
      )}
    </ComplaintReceipt>
  );
}
