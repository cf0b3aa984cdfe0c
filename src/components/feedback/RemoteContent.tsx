import type { ReactNode } from 'react';
import { isRefusal } from '../../../domain/refusal';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import EmptyState from './EmptyState';
import InlineNotice from './InlineNotice';
import ListSkeleton from './ListSkeleton';

interface RemoteContentProps<Value> {
  remoteValue: RemoteValue<Value | null>;
  children(value: Value): ReactNode;
}

/** Renders the loading, missing, offline and error states of server data, and `children` once there is a value. */
export default function RemoteContent<Value>({
  remoteValue,
  children: renderValue,
}: RemoteContentProps<Value>): ReactNode {
  const { t } = useLocale();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const { value, error, isRefreshing, refresh } = remoteValue;
  const hasFailed = error !== null && !isRefreshing;
  const retryAction = { label: t('common.retry'), onPress: refresh };

  // The rules deny a read of an absent private document, so the two cases look the same.
  if (value === null || isRefusal(error, 'permission-denied')) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
      />
    );
  }
  if (value !== undefined) {
    return (
      <>
        {hasFailed && (
          <InlineNotice
            tone="primary"
            icon="cloud-offline-outline"
            text={t('common.staleData')}
            actions={[retryAction]}
          />
        )}
        {renderValue(value)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadErrorTitle')}
        message={describeError(error)}
        action={retryAction}
      />
    );
  }
  return <ListSkeleton />;
}
