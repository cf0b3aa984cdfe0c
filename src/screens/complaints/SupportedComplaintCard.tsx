import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ComplaintSupport } from '../../../domain/complaints/complaintSupport';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type { ListItemProps } from '../../components/list/PagedList';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPublicComplaintSource } from '../../services/publicComplaintService';
import { iconSizes } from '../../theme/metrics';
import FollowedComplaintCard from './FollowedComplaintCard';
import UnreadMark from './UnreadMark';

export default function SupportedComplaintCard({
  item: { complaintId, refNo, categoryId },
}: ListItemProps<ComplaintSupport>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const { getCategoryName } = useCatalogueNames();
  const complaint = useRemoteValue(
    createPublicComplaintSource(firebase, complaintId),
  ).value;
  const openComplaint = (): void =>
    navigation.navigate('PublicComplaint', { complaintId });

  if (complaint) {
    const { statusHistory, photos } = complaint;
    return (
      <FollowedComplaintCard
        complaint={complaint}
        photo={photos[0]}
        updatedAt={statusHistory[statusHistory.length - 1].changedAt}
        onPress={openComplaint}
      />
    );
  }
  // The complaint is no longer public, or has not loaded.
  return (
    <Card onPress={openComplaint}>
      <Row isJustified isWrapping>
        <AppText variant="title">
          {categoryId
            ? getCategoryName(categoryId)
            : t('complaints.detailTitle')}
        </AppText>
        {complaint === null && (
          <StatusChip
            tone="neutral"
            icon="eye-off"
            label={t('complaints.noLongerPublic')}
          />
        )}
      </Row>
      {complaint === null && (
        <AppText variant="secondary">
          {t('following.supported.unpublishedMessage')}
        </AppText>
      )}
      <Row isJustified isWrapping>
        <Row>
          <UnreadMark complaintId={complaintId} />
        </Row>
        <Row gap="xs">
          <AppText variant="caption">{isolateLeftToRight(refNo ?? '')}</AppText>
          <AppIcon name="chevron-forward" size={iconSizes.metadata} />
        </Row>
      </Row>
    </Card>
  );
}
