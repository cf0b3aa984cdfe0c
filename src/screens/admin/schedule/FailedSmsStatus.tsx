import type { ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import MetadataItem from '../../../components/MetadataItem';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createFailedSmsCountSource } from '../../../services/scheduleService';

interface FailedSmsStatusProps {
  causeId: string;
}

export default function FailedSmsStatus({
  causeId,
}: FailedSmsStatusProps): ReactNode {
  const { t } = useLocale();
  const {
    value: failedCount,
    error,
    refresh,
  } = useRemoteValue(
    createFailedSmsCountSource(useDependencies().firebase, causeId),
  );
  if (failedCount) {
    return (
      <MetadataItem
        icon="alert-circle"
        color="danger"
        text={t('schedule.failedSms', { count: failedCount })}
      />
    );
  }
  if (error) {
    return (
      <InlineNotice
        tone="neutral"
        text={t('schedule.smsStatusUnavailable')}
        actions={[{ label: t('common.retry'), onPress: refresh }]}
      />
    );
  }
  return (
    <MetadataItem
      icon="chatbox-outline"
      text={t(
        failedCount === 0
          ? 'schedule.noFailedSms'
          : 'schedule.loadingSmsStatus',
      )}
    />
  );
}
