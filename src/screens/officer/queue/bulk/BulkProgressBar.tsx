import type { ReactNode } from 'react';
import AppText from '../../../../components/AppText';
import Column from '../../../../components/Column';
import ProgressBar from '../../../../components/ProgressBar';
import { useLocale } from '../../../../i18n/useLocale';

interface BulkProgressBarProps {
  processedCount: number;
  totalCount: number;
}

/** Renders nothing before the first response. */
export default function BulkProgressBar({
  processedCount,
  totalCount,
}: BulkProgressBarProps): ReactNode {
  const { t } = useLocale();
  const label = t('queue.progress', { processedCount, totalCount });
  return (
    processedCount > 0 && (
      <Column gap="xs">
        <ProgressBar label={label} fraction={processedCount / totalCount} />
        <AppText variant="secondary" isCentered>
          {label}
        </AppText>
      </Column>
    )
  );
}
