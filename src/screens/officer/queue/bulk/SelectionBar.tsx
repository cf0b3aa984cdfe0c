import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppButton from '../../../../components/AppButton';
import AppText from '../../../../components/AppText';
import IconButton from '../../../../components/IconButton';
import { useAndroidBackButton } from '../../../../hooks/useAndroidBackButton';
import { useServerAction } from '../../../../hooks/useAsyncAction';
import { useFlashMessage } from '../../../../hooks/useFlashMessage';
import { useIsMountedRef } from '../../../../hooks/useIsMountedRef';
import { useLocale } from '../../../../i18n/useLocale';
import { useDependencies } from '../../../../platform/DependenciesContext';
import { fetchQueueComplaints } from '../../../../services/complaintQueueService';
import type { QueueQuery } from '../../../../services/queueQuery';
import { useStores } from '../../../../stores/StoresContext';
import { spacing } from '../../../../theme/metrics';
import QueueToolbar from '../QueueToolbar';
import { useSelection } from './selectionStore';

/** Bounds the documents that Select all reads. */
const MAX_SELECTION_COUNT = 500;

interface SelectionBarProps {
  queueQuery: QueueQuery;
}

export default function SelectionBar({
  queueQuery,
}: SelectionBarProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { reportError } = useStores();
  const showMessage = useFlashMessage();
  const selectedCount = useSelection(state => state.complaintsById.size);
  const selectComplaints = useSelection(state => state.selectComplaints);
  const endSelection = useSelection(state => state.endSelection);
  const isMounted = useIsMountedRef();
  useAndroidBackButton(endSelection);

  const selectAllAction = useServerAction(async () => {
    const complaints = await fetchQueueComplaints(
      firebase,
      queueQuery,
      MAX_SELECTION_COUNT + 1,
      reportError,
    );
    // The user can end the selection and open another view before the response.
    if (!isMounted.current) {
      return;
    }
    selectComplaints(complaints.slice(0, MAX_SELECTION_COUNT));
    if (complaints.length > MAX_SELECTION_COUNT) {
      showMessage(
        'info',
        t('queue.selectionLimit', { maxCount: MAX_SELECTION_COUNT }),
      );
    }
  });

  return (
    <QueueToolbar>
      <IconButton
        icon="close"
        label={t('queue.endSelection')}
        onPress={endSelection}
        style={styles.closeButton}
      />
      <AppText variant="title" aria-live="polite" style={styles.count}>
        {t('queue.selectedCount', { selectedCount })}
      </AppText>
      <View style={styles.selectAllButton}>
        <AppButton
          variant="link"
          label={t('queue.selectAll')}
          isPending={selectAllAction.isPending}
          onPress={selectAllAction.execute}
        />
      </View>
    </QueueToolbar>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginStart: spacing.xs },
  count: { flex: 1 },
  selectAllButton: { marginHorizontal: spacing.lg },
});
