import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, GarmentTile, QueryView, Row, Skeleton, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { CursorQuery } from '@/hooks/common/useCursorQuery';
import { spacing } from '@/styles/tokens';

const SKELETON_TILE_COUNT = 6;

type Candidate = { id: string; title: string; thumbnailUrl: string | null };

type Props<Item> = {
  query: CursorQuery<Item>;
  empty: ReactNode;
  getCaption: (item: Item) => string;
  onSelect: (item: Item) => void;
};

/** Tiles of products or garments. It is not a list of its own, because its sheet scrolls. */
export function CandidateGrid<Item extends Candidate>({ query, empty, getCaption, onSelect }: Props<Item>) {
  const isLargeText = useIsLargeText();
  const cellStyle = [styles.cell, isLargeText && styles.wideCell];
  const skeleton = (
    <Row wrap style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Column key={index} style={cellStyle}>
          <Skeleton aspectRatio={1} />
        </Column>
      ))}
    </Row>
  );
  return (
    <QueryView query={query} skeleton={skeleton} empty={empty}>
      {(items) => (
        <Column gap="md">
          <Row wrap align="flex-start" style={styles.grid}>
            {items.map((item) => (
              <Touchable key={item.id} accessibilityLabel={item.title} onPress={() => onSelect(item)} style={cellStyle}>
                <GarmentTile imageUrl={item.thumbnailUrl} accessibilityLabel="" style={styles.tile} />
                <Text variant="caption" weight="semibold" numberOfLines={2}>
                  {item.title}
                </Text>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {getCaption(item)}
                </Text>
              </Touchable>
            ))}
          </Row>
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="secondary"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xs, rowGap: spacing.md },
  cell: { width: '33.3%', paddingHorizontal: spacing.xs },
  wideCell: { width: '50%' },
  tile: { marginBottom: spacing.xs },
});
