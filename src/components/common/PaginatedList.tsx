import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { CursorQuery } from '@/hooks/common/useCursorQuery';
import { colors, spacing } from '@/styles/tokens';

import { Button } from './Button';
import { List, type ListProps } from './List';
import { QueryView } from './QueryView';

type Props<Item> = Omit<ListProps<Item>, 'data'> & {
  query: CursorQuery<Item>;
  skeleton: ReactNode;
  empty: ReactNode;
  /** Hides the loaded items for which it returns false. */
  filterItem?: (item: Item, index: number) => boolean;
};

/** A `List` of a cursor query, with every state, pull to refresh and loading of the next page. */
export function PaginatedList<Item>({ query, skeleton, empty, filterItem, ...listProps }: Props<Item>) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <List
      data={(filterItem ? query.data?.filter(filterItem) : query.data) ?? []}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} style={styles.footer} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button
              label="Couldn't load more. Retry"
              icon="refresh"
              variant="secondary"
              size="small"
              onPress={loadNextPage}
              style={styles.footer}
            />
          )}
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', marginVertical: spacing.lg },
});
