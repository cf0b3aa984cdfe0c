import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useLocale } from '../../i18n/useLocale';
import EmptyState from './EmptyState';

export default function CrashRecovery({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      action={{ label: t('common.crashAction'), onPress: resetErrorBoundary }}
    />
  );
}
