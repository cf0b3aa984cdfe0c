import { memo, useMemo, type ComponentType, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedListState } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import type { ListItem } from '../../services/sources/listSource';
import { sizes, spacing } from '../../theme/metrics';
import AppButton from '../AppButton';
import AppText from '../AppText';
import EmptyState, { type EmptyStateProps } from '../feedback/EmptyState';
import RemoteContent from '../feedback/RemoteContent';
import PartialListNotice from './PartialListNotice';

export interface ListItemProps<Item> {
  item: Item;
}

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  /** A component, not a closure, so that only a changed item renders again. */
  ItemComponent: ComponentType<ListItemProps<Item>>;
  /** Gives the first item a more prominent layout. */
  FirstItemComponent?: ComponentType<ListItemProps<Item>>;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  /** For `CompactRow` items, which have no gutter or gap. */
  isCompact?: boolean;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?(item: Item): string;
}

export default function PagedList<Item extends ListItem>({
  list,
  ItemComponent,
  FirstItemComponent,
  emptyState,
  header,
  isCompact = false,
  getSectionTitle,
}: PagedListProps<Item>): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const MemoisedItem = useMemo(() => memo(ItemComponent), [ItemComponent]);
  const items = list.value?.items ?? [];
  const hasMore = isOnline && list.value?.hasMore === true;
  const isPartial = list.value?.coverage === 'partial';
  const partialListNotice = (
    <PartialListNotice
      isEmpty={items.length === 0}
      isLoading={isOnline && list.error === null}
    />
  );

  function renderSectionTitle(index: number): ReactNode {
    const title = getSectionTitle?.(items[index]);
    const isSectionStart =
      title !== undefined &&
      (index === 0 || title !== getSectionTitle?.(items[index - 1]));
    return (
      isSectionStart && (
        <AppText
          role="heading"
          variant="caption"
          style={isCompact && styles.compactSectionTitle}
        >
          {title}
        </AppText>
      )
    );
  }

  return (
    <FlatList
      data={items}
      removeClippedSubviews={false}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={!isCompact && styles.item}>
          {renderSectionTitle(index)}
          {index === 0 && FirstItemComponent ? (
            <FirstItemComponent item={item} />
          ) : (
            <MemoisedItem item={item} />
          )}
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
            {() =>
              isPartial
                ? partialListNotice
                : !hasMore && <EmptyState {...emptyState} />
            }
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
        ) : isPartial && items.length > 0 ? (
          partialListNotice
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
  item: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  compactSectionTitle: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  emptyState: { flexGrow: 1 },
});
