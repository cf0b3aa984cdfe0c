import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import {
  getReopenDeadline,
  isWithinReopenWindow,
  type ComplaintTransition,
} from '../../../domain/complaints/transitions';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import RatingStars from '../../components/complaints/RatingStars';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import Panel from '../../components/Panel';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useRequestIdentity } from '../../hooks/useRequestIdentity';
import { useServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../services/complaintService';

interface OwnerTransitionProps {
  complaint: Complaint;
  transition: ComplaintTransition;
  onReopen(): void;
}

/** The controls of one of the owner's transitions: close, reopen or withdraw. */
export default function OwnerTransition({
  complaint,
  transition: { name, fromStatus, toStatus },
  onReopen,
}: OwnerTransitionProps): ReactNode {
  const { t, language } = useLocale();
  const now = useServerTime();
  const { firebase } = useDependencies();
  const { suspended } = useSignedInUser();
  const [rating, setRating] = useState<number | null>(null);
  const identifyRequest = useRequestIdentity();
  const label = t(`complaints.transition.${name}`);

  function changeStatus(): Promise<void> {
    return changeComplaintStatus(firebase, {
      ...identifyRequest({ rating }),
      complaintId: complaint.id,
      fromStatus,
      toStatus,
      rating,
    });
  }

  const closeComplaintAction = useServerAction(changeStatus);

  if (name === 'close') {
    return (
      <Panel color="surfaceMuted">
        <AppText variant="title" isCentered>
          {t('complaints.ratingPrompt')}
        </AppText>
        <RatingStars value={rating} onChange={setRating} />
        <AppButton
          label={label}
          isDisabled={rating === null || suspended}
          isPending={closeComplaintAction.isPending}
          onPress={closeComplaintAction.execute}
        />
      </Panel>
    );
  }
  if (name === 'reopen') {
    if (!complaint.resolvedAt || !isWithinReopenWindow(complaint, now)) {
      return (
        <AppText variant="secondary" isCentered>
          {t('refusals.reopen-deadline-exceeded')}
        </AppText>
      );
    }
    return (
      <Column gap="xs">
        <AppButton
          isCompact
          variant="secondary"
          label={label}
          onPress={onReopen}
        />
        <AppText variant="secondary" isCentered>
          {t('complaints.reopenUntil', {
            deadline: formatInstant(
              getReopenDeadline(complaint.resolvedAt),
              'dateTime',
              language,
            ),
          })}
        </AppText>
      </Column>
    );
  }
  return (
    <ModalButton label={label}>
      {closeModal => (
        <ServerActionDialog
          isDestructive
          title={t('complaints.withdrawTitle')}
          subject={complaint.title}
          message={t('complaints.withdrawMessage')}
          confirmLabel={label}
          onConfirm={changeStatus}
          onClose={closeModal}
        />
      )}
    </ModalButton>
  );
}
