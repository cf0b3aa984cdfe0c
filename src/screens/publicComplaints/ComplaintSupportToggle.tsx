import { useContext, type ReactNode } from 'react';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser, useRequireSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createComplaintSupportSource,
  setComplaintSupport,
} from '../../services/publicComplaintService';
import { ComplaintSupportQuotaContext } from './ComplaintSupportQuotaProvider';
import { useIsOwnComplaint } from './useIsOwnComplaint';
import { useSupporterDraft } from './useSupporterDraft';

interface ComplaintSupportToggleProps {
  complaint: PublicComplaint;
}

export default function ComplaintSupportToggle({
  complaint,
}: ComplaintSupportToggleProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const requireSignIn = useRequireSignIn();
  const isOpen = isOpenComplaintStatus(complaint.status);
  const isOwn = useIsOwnComplaint(complaint, user && isOpen ? user.id : null);
  const complaintSupports = useRemoteValue(
    user && isOpen
      ? createComplaintSupportSource(firebase, user.id, complaint.id)
      : null,
  ).value;
  const hasComplaintSupport = complaintSupports?.length === 1;
  const canToggle = isOpen && !isOwn && !user?.suspended;
  const quotaText = useContext(ComplaintSupportQuotaContext);
  // Removing support does not count against the quota.
  const isOverQuota = canToggle && !hasComplaintSupport && quotaText !== null;
  const { restoreDraft } = useSupporterDraft(complaint.id);
  const toggleComplaintSupportAction = useServerAction(async () => {
    await setComplaintSupport(firebase, {
      complaintId: complaint.id,
      hasComplaintSupport: !hasComplaintSupport,
    });
    if (hasComplaintSupport) {
      restoreDraft();
    }
  });

  return (
    <Column gap="xs">
      <Row isJustified isWrapping>
        <Column>
          <AppText variant="label">
            {t('complaints.supporterCount', { count: complaint.supportCount })}
          </AppText>
          {isOwn && (
            <AppText variant="secondary">{t('publicComplaints.yours')}</AppText>
          )}
          {!isOpen && (
            <AppText variant="secondary">
              {t('publicComplaints.notOpen')}
            </AppText>
          )}
          {isOpen && user?.suspended && (
            <AppText variant="secondary">
              {t('moderation.wasSuspended')}
            </AppText>
          )}
        </Column>
        <AppButton
          isCompact
          variant={hasComplaintSupport ? 'primary' : 'secondary'}
          icon={hasComplaintSupport ? 'thumbs-up' : 'thumbs-up-outline'}
          label={t(
            hasComplaintSupport
              ? 'publicComplaints.removeSupport'
              : 'publicComplaints.support',
          )}
          isDisabled={!canToggle || isOverQuota}
          isPending={toggleComplaintSupportAction.isPending}
          onPress={() =>
            requireSignIn(() => toggleComplaintSupportAction.execute())
          }
        />
      </Row>
      {isOverQuota && <AppText variant="secondary">{quotaText}</AppText>}
    </Column>
  );
}
