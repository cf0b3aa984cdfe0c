import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { listTransitions } from '../../../domain/complaints/transitions';
import OverflowMenu from '../../components/dialogs/OverflowMenu';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useViewerRole } from '../../hooks/useSession';
import { useShareLink } from '../../hooks/useShareLink';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  changeComplaintStatus,
  makeComplaintPrivate,
} from '../../services/complaintService';

interface OwnerMenuProps {
  complaint: Complaint;
}

export default function OwnerMenu({ complaint }: OwnerMenuProps): ReactNode {
  const { id: complaintId, title, status, isPublic } = complaint;
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const isCitizen = useViewerRole() === 'citizen';
  const identifyRequest = useFormRequestId();
  const shareLink = useShareLink({
    itemType: 'complaints',
    itemId: complaintId,
    title,
  });
  const [dialog, setDialog] = useState<'withdraw' | 'makePrivate' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const canWithdraw =
    isCitizen &&
    listTransitions(status, 'owner').some(({ name }) => name === 'withdraw');

  function withdrawComplaint(): Promise<void> {
    return changeComplaintStatus(firebase, {
      ...identifyRequest({}),
      complaintId,
      fromStatus: 'submitted',
      toStatus: 'withdrawn',
    });
  }

  return (
    <>
      <OverflowMenu
        items={[
          isPubliclyVisible(complaint) && {
            label: t('common.share'),
            icon: 'share-social-outline',
            onPress: shareLink,
          },
          isPublic &&
            status !== 'withdrawn' && {
              label: t('complaints.makePrivate'),
              icon: 'lock-closed-outline',
              onPress: () => setDialog('makePrivate'),
            },
          canWithdraw && {
            label: t('complaints.transition.withdraw'),
            icon: 'arrow-undo-outline',
            isDestructive: true,
            onPress: () => setDialog('withdraw'),
          },
        ]}
      />
      {dialog === 'makePrivate' && (
        <ServerActionDialog
          isAllowedWhenSuspended
          title={t('complaints.makePrivateTitle')}
          subject={title}
          message={t('complaints.makePrivateMessage')}
          confirmLabel={t('common.confirm')}
          onConfirm={() => makeComplaintPrivate(firebase, { complaintId })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'withdraw' && (
        <ServerActionDialog
          isDestructive
          title={t('complaints.withdrawTitle')}
          subject={title}
          message={t('complaints.withdrawMessage')}
          confirmLabel={t('complaints.transition.withdraw')}
          onConfirm={withdrawComplaint}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
