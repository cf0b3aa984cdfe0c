import type { ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import MetadataItem from '../../../components/MetadataItem';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createFailedSmsSource } from '../../../services/scheduleService';

interface FailedSmsStatusProps {
  causeId: string;
}

export default function FailedSmsStatus({
  causeId,
}: FailedSmsStatusProps): ReactNode {
  const { t } = useLocale();
  const {
    value: failedMessages,
    error,
    refresh,
  } = useRemoteValue(
    createFailedSmsSource(useDependencies().firebase, causeId),
  );
  if (failedMessages?.length) {
    return (
      <MetadataItem
        icon="alert-circle"
        color="danger"
        text={t('schedule.failedSms', { count: failedMessages.length })}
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
        failedMessages ? 'schedule.noFailedSms' : 'schedule.loadingSmsStatus',
      )}
    />
  );
}
