import type { ReactNode } from 'react';
import { View } from 'react-native';
import InlineNotice from '../../../components/feedback/InlineNotice';
import MetadataItem from '../../../components/MetadataItem';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';

interface DuplicateSearchStatusProps {
  /** A search that has no result yet. */
  search: RemoteValue<unknown>;
}

/** Distinguishes a pending or failed search from an empty result. Offline, the screen has its banner. */
export default function DuplicateSearchStatus({
  search: { error, isRefreshing, refresh },
}: DuplicateSearchStatusProps): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return null;
  }
  return error === null || isRefreshing ? (
    <View aria-busy>
      <MetadataItem icon="search" text={t('wizard.duplicatesPending')} />
    </View>
  ) : (
    <InlineNotice
      text={t('wizard.duplicatesFailed')}
      actions={[{ label: t('common.retry'), onPress: refresh }]}
    />
  );
}
