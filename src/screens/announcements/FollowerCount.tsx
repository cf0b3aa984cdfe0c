import type { ReactNode } from 'react';
import { MAX_NOTICE_DISTRICT_COUNT } from '../../../domain/announcements/announcementLimits';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createFollowerCountSource } from '../../services/serviceNoticeService';

interface FollowerCountProps {
  districtIds: string[];
}

/** How many people a notice for `districtIds` notifies. */
export default function FollowerCount({
  districtIds,
}: FollowerCountProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const isWithinLimit = districtIds.length <= MAX_NOTICE_DISTRICT_COUNT;
  const {
    value: count,
    error,
    isRefreshing,
    refresh,
  } = useRemoteValue(
    isWithinLimit ? createFollowerCountSource(firebase, districtIds) : null,
  );
  if (!isWithinLimit) {
    return null;
  }
  if (error !== null && !isRefreshing) {
    return (
      <InlineNotice
        tone="primary"
        icon="people"
        text={t('announcements.followerCountFailed')}
        actions={[{ label: t('common.retry'), onPress: refresh }]}
      />
    );
  }
  return (
    <InlineNotice
      icon="people"
      text={
        count === undefined
          ? t('announcements.countingFollowers')
          : t('announcements.followerCount', { count })
      }
    />
  );
}
