import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import AppText from '../AppText';
import EmptyState from '../feedback/EmptyState';
import ListSkeleton from '../feedback/ListSkeleton';

interface PartialListNoticeProps {
  isEmpty: boolean;
  isLoading: boolean;
}

/** Ends a list of cached documents that is not known to be complete. */
export default function PartialListNotice({
  isEmpty,
  isLoading,
}: PartialListNoticeProps): ReactNode {
  const { t } = useLocale();
  if (isLoading) {
    return <ListSkeleton />;
  }
  return isEmpty ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.noSavedItemsTitle')}
      message={t('common.noSavedItemsMessage')}
    />
  ) : (
    <AppText variant="secondary" isCentered style={styles.text}>
      {t('common.partialList')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.lg },
});
