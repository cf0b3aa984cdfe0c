import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { canLinkComplaint } from '../../../../domain/duplicates/groups';
import {
  DUPLICATE_RADIUS_METRES,
  selectInsideCircle,
} from '../../../../domain/geography/circle';
import AppText from '../../../components/AppText';
import InlineNotice from '../../../components/feedback/InlineNotice';
import SectionCard from '../../../components/SectionCard';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createSimilarComplaintsSource,
  MAX_SIMILAR_READ_COUNT,
} from '../../../services/duplicateService';
import SimilarComplaintSelector from './SimilarComplaintSelector';

interface SimilarComplaintsCardProps {
  complaint: Complaint;
}

/** Renders nothing unless the viewer can link `complaint` to something. */
export default function SimilarComplaintsCard({
  complaint,
}: SimilarComplaintsCardProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { describeError } = useErrorText();
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const circle = { center: complaint, radiusMetres: DUPLICATE_RADIUS_METRES };
  const {
    value: nearbyComplaints = [],
    error,
    refresh,
  } = useRemoteValue(
    canLinkComplaint(complaint, user)
      ? createSimilarComplaintsSource(firebase, complaint, circle)
      : null,
  );
  const candidates = selectInsideCircle(nearbyComplaints, circle).filter(
    candidate =>
      candidate.id !== complaint.id && canLinkComplaint(candidate, user),
  );
  const hasFailed = isOnline && error !== null;

  if (candidates.length === 0 && !hasFailed) {
    return null;
  }
  return (
    <SectionCard icon="copy-outline" title={t('duplicates.similarTitle')}>
      {hasFailed ? (
        <InlineNotice
          tone="neutral"
          text={describeError(error)}
          actions={[{ label: t('common.retry'), onPress: refresh }]}
        />
      ) : (
        <>
          <AppText variant="secondary">
            {t('duplicates.similarHint', { radius: DUPLICATE_RADIUS_METRES })}
          </AppText>
          <SimilarComplaintSelector
            complaint={complaint}
            candidates={candidates}
          />
          {nearbyComplaints.length === MAX_SIMILAR_READ_COUNT && (
            <InlineNotice text={t('duplicates.moreNearby')} />
          )}
        </>
      )}
    </SectionCard>
  );
}
