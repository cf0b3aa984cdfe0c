import { useState, type ReactNode } from 'react';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { updateComplaintDetails } from '../../../services/fieldWorkService';
import type { StaffSheetProps } from './staffAction';

export default function UrgencyDialog({
  complaint,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  // Fixed when the dialog opens, so that a retry after a lost response does not undo the change.
  const [isUrgent] = useState(!complaint.isUrgent);
  const action = isUrgent ? 'setUrgent' : 'clearUrgent';
  return (
    <ServerActionDialog
      title={t(`fieldWork.${action}`)}
      subject={complaint.title}
      message={t(`fieldWork.${action}Message`)}
      confirmLabel={t('common.confirm')}
      onConfirm={() =>
        updateComplaintDetails(firebase, {
          complaintId: complaint.id,
          isUrgent,
        })
      }
      onClose={onClose}
    />
  );
}
