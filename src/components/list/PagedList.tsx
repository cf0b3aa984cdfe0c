import { memo, useMemo, type ComponentType, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedListState } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import type { ListItem } from '../../services/sources/listSource';
import { sizes, spacing } from '../../theme/metrics';
import AppButton from '../AppButton';
import EmptyState, { type EmptyStateProps } from '../feedback/EmptyState';
import RemoteContent from '../feedback/RemoteContent';

export interface ListItemProps<Item> {
  item: Item;
}

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  /** A component, not a closure, so that only a changed item renders again. */
  ItemComponent: ComponentType<ListItemProps<Item>>;
  emptyState: EmptyStateProps;
  header?: ReactNode;
}

export default function PagedList<Item extends ListItem>({
  list,
  ItemComponent,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const MemoisedItem = useMemo(() => memo(ItemComponent), [ItemComponent]);
  const items = list.value?.items ?? [];
  const hasMore = isOnline && list.value?.hasMore === true;
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <MemoisedItem item={item} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && (
            <RemoteContent remoteValue={list}>{() => null}</RemoteContent>
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <RemoteContent remoteValue={list}>
            {() => !hasMore && <EmptyState {...emptyState} />}
          </RemoteContent>
        </View>
      }
      ListFooterComponent={
        hasMore ? (
          <AppButton
            variant="link"
            label={t('common.showMore')}
            onPress={list.loadNextPage}
          />
        ) : null
      }
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={0.5}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the last item clear of a floating button.
  content: { flexGrow: 1, paddingBottom: sizes.button + 2 * spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  emptyState: { flexGrow: 1 },
});
