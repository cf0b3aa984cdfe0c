import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { STAFF_COMPLAINT_QUOTA } from '../../../domain/quotas';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import { useContentRequestId } from '../../hooks/useContentRequestId';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useRestrictionText } from '../../hooks/useRestrictionText';
import { useSubmission } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { attachComplaintOwner } from '../../services/telephoneService';
import InlineNotice from '../feedback/InlineNotice';
import CallerSheet from './CallerSheet';
import NumberConfirmationDialog from './NumberConfirmationDialog';

interface AttachNumberSheetProps {
  complaint: Pick<Complaint, 'id' | 'displayName'>;
  onAttach?(caller: CallerDetails): void;
  onClose(): void;
}

export default function AttachNumberSheet({
  complaint,
  onAttach,
  onClose,
}: AttachNumberSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { getRequestId } = useContentRequestId();
  const restrictionText = useRestrictionText(STAFF_COMPLAINT_QUOTA);
  const [typedCaller, setTypedCaller] = useState<CallerDetails | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const submission = useSubmission(async (caller: CallerDetails) => {
    setErrorText(null);
    await attachComplaintOwner(firebase, {
      ...caller,
      requestId: getRequestId(JSON.stringify(caller)),
      complaintId: complaint.id,
    });
    onAttach?.(caller);
    showMessage('success', t('telephone.attached'));
    onClose();
  }, setErrorText);

  function closeConfirmation(): void {
    setTypedCaller(null);
    setErrorText(null);
  }

  return (
    <CallerSheet
      title={t('telephone.attachNumber')}
      initialCaller={{ phone: '', displayName: complaint.displayName ?? '' }}
      deliveryState={submission.deliveryState}
      onSubmit={setTypedCaller}
      onClose={onClose}
    >
      {restrictionText !== null && (
        <InlineNotice tone="danger" text={restrictionText} />
      )}
      {typedCaller && (
        <NumberConfirmationDialog
          phone={typedCaller.phone}
          isPending={submission.isPending}
          errorText={errorText}
          onConfirm={() => submission.execute(typedCaller)}
          onClose={closeConfirmation}
        />
      )}
    </CallerSheet>
  );
}
