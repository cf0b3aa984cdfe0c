import type { ReactNode } from 'react';
import AppText from '../../../../components/AppText';
import Column from '../../../../components/Column';
import ProgressBar from '../../../../components/ProgressBar';
import { useLocale } from '../../../../i18n/useLocale';

export interface BulkProgressBarProps {
  processedCount: number;
  totalCount: number;
  /** A request got no result, so the server may have changed more than `processedCount` complaints. */
  hasUnconfirmedBatch: boolean;
}

/** Renders nothing before the first request ends. */
export default function BulkProgressBar({
  processedCount,
  totalCount,
  hasUnconfirmedBatch,
}: BulkProgressBarProps): ReactNode {
  const { t } = useLocale();
  const label = t('queue.progress', { processedCount, totalCount });
  return (
    <>
      {processedCount > 0 && (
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
