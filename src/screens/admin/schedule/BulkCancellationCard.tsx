import type { ReactNode } from 'react';
import type { BulkCancellation } from '../../../../domain/appointments/bulkCancellation';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import { type ListItemProps } from '../../../components/list/PagedList';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import CancellationCauseSummary from './CancellationCauseSummary';
import FailedSmsStatus from './FailedSmsStatus';

export default function BulkCancellationCard({
  item: { id, cause, expectedCount, cancelledCount, isComplete, createdAt },
}: ListItemProps<BulkCancellation>): ReactNode {
  const { t, language } = useLocale();
  const totalCount = Math.max(expectedCount, cancelledCount);
  const progressText = isComplete
    ? t('schedule.cancelledCount', { count: cancelledCount })
    : t('schedule.cancellationProgress', { cancelledCount, totalCount });
  return (
    <Card>
      <Row isJustified isWrapping>
        {isComplete ? (
          <StatusChip
            tone="success"
            icon="checkmark-circle"
            label={t('schedule.cancellationComplete')}
          />
        ) : (
          <StatusChip
            tone="primary"
            icon="time"
            label={t('schedule.cancellationRunning')}
          />
        )}
        <AppText variant="secondary">
          {formatInstant(createdAt, 'dateTime', language)}
        </AppText>
      </Row>
      <CancellationCauseSummary cause={cause} />
      <Divider />
      <AppText variant="label">{progressText}</AppText>
      {!isComplete && (
        <ProgressBar
          label={progressText}
          fraction={cancelledCount / Math.max(totalCount, 1)}
        />
      )}
      {cancelledCount > 0 && <FailedSmsStatus causeId={id} />}
    </Card>
  );
}
