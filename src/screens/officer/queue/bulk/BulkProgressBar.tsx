import type { ReactNode } from 'react';
import AppText from '../../../../components/AppText';
import Column from '../../../../components/Column';
import ProgressBar from '../../../../components/ProgressBar';
import { useLocale } from '../../../../i18n/useLocale';

export interface BulkProgressBarProps {
  isBarVisible: boolean;
  /** Includes the refused complaints. */
  processedCount: number;
  appliedCount: number;
  totalCount: number;
  /** A request got no result, so the server may have changed more than `appliedCount` complaints. */
  hasUnconfirmedBatch: boolean;
}

export default function BulkProgressBar({
  isBarVisible,
  processedCount,
  appliedCount,
  totalCount,
  hasUnconfirmedBatch,
}: BulkProgressBarProps): ReactNode {
  const { t } = useLocale();
  const label = t('queue.progress', { appliedCount, totalCount });
  return (
    <>
      {isBarVisible && (
        <Column gap="xs">
          <ProgressBar label={label} fraction={processedCount / totalCount} />
          <AppText variant="secondary" isCentered>
            {label}
          </AppText>
        </Column>
      )}
      {hasUnconfirmedBatch && (
        <AppText variant="secondary" isCentered>
          {t('queue.unconfirmedBatch')}
        </AppText>
      )}
    </>
  );
}
