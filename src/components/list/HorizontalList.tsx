import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import DirectionalView from '../DirectionalView';
import LeftToRightView from '../LeftToRightView';

interface HorizontalListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'keyExtractor'
  | 'onContentSizeChange'
  | 'onScroll'
  | 'pagingEnabled'
  | 'contentContainerStyle'
> {
  ref?: Ref<FlatList<Item>>;
  items: Item[];
  itemWidth: number;
  renderItem(item: Item): ReactNode;
}

/**
 * A short list that spans the page's gutters. For Arabic it is an inverted left-to-right
 * list, so that its scroll offset counts from the first item on every platform.
 */
export default function HorizontalList<Item>({
  items,
  itemWidth,
  renderItem,
  ...listProps
}: HorizontalListProps<Item>): ReactNode {
  const { direction } = useLocale();
  return (
    <LeftToRightView style={styles.container}>
      <FlatList
        {...listProps}
        horizontal
        inverted={direction === 'rtl'}
        showsHorizontalScrollIndicator={false}
        data={items}
        removeClippedSubviews={false}
        initialNumToRender={items.length}
        renderItem={({ item }) => (
          <DirectionalView style={{ width: itemWidth }}>
            {renderItem(item)}
          </DirectionalView>
        )}
      />
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.lg },
});
