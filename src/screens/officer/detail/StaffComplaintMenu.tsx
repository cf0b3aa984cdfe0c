import type { ReactNode } from 'react';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { isRejectable } from '../../../../domain/complaints/transitions';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import { useViewerRole } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import type { StaffActionProps } from './staffAction';

export default function StaffComplaintMenu({
  complaint,
  onSelectAction,
}: StaffActionProps): ReactNode {
  const { t } = useLocale();
  const isOfficer = useViewerRole() === 'officer';
  const isEditable = isOfficer && isOpenComplaintStatus(complaint.status);
  return (
    <OverflowMenu
      items={[
        isEditable && {
          label: t('officer.transfer'),
          icon: 'swap-horizontal',
          onPress: () => onSelectAction('transfer'),
        },
        isOfficer &&
          isRejectable(complaint) && {
            label: t('complaints.transition.reject'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => onSelectAction('reject'),
          },
      ]}
    />
  );
}
