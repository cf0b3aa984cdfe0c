import type { ReactNode } from 'react';
import type { AbuseReport } from '../../../../domain/moderation/abuseReport';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import SuspendAuthorButton from '../../../components/moderation/SuspendAuthorButton';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import UserText from '../../../components/UserText';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import { formatElapsedTime } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { dismissAbuseReports } from '../../../services/moderationService';

export default function AbuseReportCard({
  item: report,
}: ListItemProps<AbuseReport>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const openTarget = useOpenTarget();
  const { targetType, targetId, authorId } = report;
  const dismissReportsAction = useServerAction(() =>
    dismissAbuseReports(firebase, { targetId }),
  );
  // Account deletion removes a user's posts and keeps their complaints.
  const isPostDeleted = targetType === 'lostFoundPost' && authorId === null;

  const actions = (
    <ButtonRow>
      {targetType !== 'message' && !isPostDeleted && (
        <AppButton
          isCompact
          label={t('moderation.review')}
          onPress={() => openTarget({ targetType, targetId })}
        />
      )}
      {targetType === 'message' && authorId !== null && (
        <SuspendAuthorButton userId={authorId} />
      )}
      <AppButton
        isCompact
        variant="secondary"
        label={t('moderation.dismiss')}
        isPending={dismissReportsAction.isPending}
        onPress={dismissReportsAction.execute}
      />
    </ButtonRow>
  );
  return (
    <Card actions={actions}>
      <Row isJustified isWrapping>
        <StatusChip
          tone="neutral"
          label={t(`audit.targetType.${targetType}`)}
        />
        <StatusChip
          tone="danger"
          icon="flag"
          label={t(`moderation.category.${report.category}`)}
        />
      </Row>
      <UserText variant="title">
        {report.excerpt ?? t('common.missingTitle')}
      </UserText>
      {authorId === null && (
        <MetadataItem icon="person-outline" text={t('common.deletedUser')} />
      )}
      <MetadataItem
        icon="time-outline"
        text={formatElapsedTime(report.createdAt, t)}
      />
    </Card>
  );
}
