import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useBottomInset } from '@/hooks/common/useScreenInsets';
import { spacing } from '@/styles/tokens';

import { ListCell, ListKeysProvider } from './ListCell';

// FlashList otherwise keeps the old first row in view and hides rows that a refetch prepends.
const SCROLL_ANCHORING = { disabled: true };

export type ListProps<Item> = Omit<FlashListProps<Item>, 'renderItem' | 'onRefresh' | 'keyExtractor'> & {
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item, index: number) => string;
  /** Distance between cells, in points. */
  gap?: number;
  /** Scrolls with the items and spans the screen's width, without the page margin. */
  header?: ReactElement;
  /** Shown below the header when there are no items, without the page margin. */
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Space below the last row, in points, such as the height of a floating button. */
  bottomPadding?: number;
  ref?: Ref<FlashListRef<Item>>;
};

/** A FlashList with the page margin and even gaps. `numColumns` makes a grid; add `masonry` for uneven heights. */
export function List<Item>({
  renderItem,
  gap = spacing.md,
  header,
  empty,
  onRefresh,
  bottomPadding = spacing.xl,
  ...flashListProps
}: ListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomInset = useBottomInset();
  const hasItems = !!flashListProps.data?.length;
  const cellPadding = gap / 2;
  const listPadding = spacing.page - cellPadding;
  const fullWidth = { marginHorizontal: -listPadding };
  return (
    <ListKeysProvider keys={flashListProps.data?.map(flashListProps.keyExtractor) ?? []}>
      <FlashList
        CellRendererComponent={ListCell}
        renderItem={({ item, index }) => <View style={{ padding: cellPadding }}>{renderItem(item, index)}</View>}
        ListHeaderComponent={header && <View style={fullWidth}>{header}</View>}
        ListEmptyComponent={<View style={[fullWidth, { flexGrow: 1 }]}>{empty}</View>}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: listPadding,
          paddingBottom: bottomInset + (hasItems ? bottomPadding : 0),
        }}
        // Without items there is nothing else to focus, and a keyboard could not scroll the list.
        tabIndex={hasItems ? undefined : 0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...(onRefresh && refreshProps)}
        {...flashListProps}
      />
    </ListKeysProvider>
  );
}
