import type { ReactNode } from 'react';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { isRejectable } from '../../../../domain/complaints/transitions';
import { canCallOwner } from '../../../../domain/fieldWork/fieldWorkRules';
import { hasDetachedOwner } from '../../../../domain/telephone/hasDetachedOwner';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import { useViewerRole } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import type { StaffActionProps } from './staffAction';
import { useShareJobSummary } from './useShareJobSummary';

export default function StaffComplaintMenu({
  complaint,
  onSelectAction,
}: StaffActionProps): ReactNode {
  const { t } = useLocale();
  const isOfficer = useViewerRole() === 'officer';
  const isEditable = isOfficer && isOpenComplaintStatus(complaint.status);
  const shareJobSummary = useShareJobSummary(complaint);
  return (
    <OverflowMenu
      items={[
        isOfficer &&
          (isEditable || canCallOwner(complaint)) && {
            label: t('fieldWork.callOwner'),
            icon: 'call-outline',
            disabledReason: canCallOwner(complaint)
              ? undefined
              : t('refusals.call-not-allowed'),
            onPress: () => onSelectAction('callOwner'),
          },
        isOpenComplaintStatus(complaint.status) && {
          label: t('fieldWork.shareSummary'),
          icon: 'share-social-outline',
          onPress: shareJobSummary,
        },
        isEditable && {
          label: t('fieldWork.reviseDueDate'),
          icon: 'calendar-outline',
          onPress: () => onSelectAction('reviseDueDate'),
        },
        isEditable && {
          label: t('fieldWork.correctCategory'),
          icon: 'pricetag-outline',
          onPress: () => onSelectAction('correctCategory'),
        },
        isEditable && {
          label: t('fieldWork.correctPin'),
          icon: 'location-outline',
          onPress: () => onSelectAction('correctPin'),
        },
        isEditable && {
          label: t(
            complaint.isUrgent
              ? 'fieldWork.clearUrgent'
              : 'fieldWork.setUrgent',
          ),
          icon: 'flash-outline',
          onPress: () => onSelectAction('changeUrgency'),
        },
        isEditable &&
          complaint.primaryComplaintId !== null && {
            label: t('duplicates.unlink'),
            icon: 'unlink',
            onPress: () => onSelectAction('unlink'),
          },
        isEditable && {
          label: t('officer.transfer'),
          icon: 'swap-horizontal',
          onPress: () => onSelectAction('transfer'),
        },
        hasDetachedOwner(complaint) && {
          label: t('telephone.attachNumber'),
          icon: 'person-add-outline',
          onPress: () => onSelectAction('attachNumber'),
        },
        complaint.channel === 'staff' &&
          complaint.userId !== null && {
            label: t('telephone.detachNumber'),
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => onSelectAction('detachNumber'),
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
