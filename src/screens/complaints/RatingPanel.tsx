import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import {
  getReopenDeadline,
  isWithinReopenWindow,
} from '../../../domain/complaints/transitions';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../services/complaintService';
import RatingStars from './RatingStars';

interface RatingPanelProps {
  complaint: Complaint;
  onReopen(): void;
}

/** Closes a resolved complaint with a rating, or reopens it. */
export default function RatingPanel({
  complaint,
  onReopen,
}: RatingPanelProps): ReactNode {
  const { t, language } = useLocale();
  const now = useServerTime();
  const { firebase } = useDependencies();
  const { suspended } = useSignedInUser();
  const [rating, setRating] = useState<number | null>(null);
  const identifyRequest = useFormRequestId();
  const showMessage = useFlashMessage();
  const closeComplaintAction = useServerAction(async () => {
    await changeComplaintStatus(firebase, {
      ...identifyRequest({ rating }),
      complaintId: complaint.id,
      fromStatus: 'resolved',
      toStatus: 'closed',
      rating,
    });
    showMessage('success', t('complaints.wasRated'));
  });
  const reopenDeadline =
    complaint.resolvedAt && isWithinReopenWindow(complaint, now)
      ? getReopenDeadline(complaint.resolvedAt)
      : null;

  return (
    <Panel color="surfaceMuted">
      <AppText variant="title" isCentered>
        {t('complaints.ratingPrompt')}
      </AppText>
      <RatingStars
        value={rating}
        isDisabled={closeComplaintAction.isPending}
        onChange={setRating}
      />
      <AppButton
        label={t('complaints.transition.close')}
        isDisabled={rating === null || suspended}
        isPending={closeComplaintAction.isPending}
        onPress={closeComplaintAction.execute}
      />
      {reopenDeadline && (
        <AppButton
          isCompact
          variant="secondary"
          label={t('complaints.transition.reopen')}
          onPress={onReopen}
        />
      )}
      <AppText variant="secondary" isCentered>
        {reopenDeadline
          ? t('complaints.reopenUntil', {
              deadline: formatInstant(reopenDeadline, 'dateTime', language),
            })
          : t('refusals.reopen-deadline-exceeded')}
      </AppText>
    </Panel>
  );
}
