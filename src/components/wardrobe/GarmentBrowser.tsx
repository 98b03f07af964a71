import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Garment } from '@/api/generated/api.schemas';
import { Column, GarmentTile, List, Skeleton, SkeletonGrid, Text } from '@/components/common';
import { colors, spacing } from '@/styles/tokens';
import { CATEGORY_PLURAL_LABELS } from '@/utils/labels';
import {
  type CategoryGroup,
  EMPTY_FILTERS,
  filterGarments,
  type GarmentFilters,
  groupByCategory,
  listTags,
} from '@/utils/wardrobe/garments';

import { GarmentFilterBar } from './GarmentFilterBar';
import { NoMatchState } from './NoMatchState';

const COLUMN_COUNT = 3;

type GridCell = { key: string } & ({ type: 'heading'; title: string } | { type: 'tile'; garment: Garment });

type TileProps = {
  onPress: (garment: Garment) => void;
  onLongPress?: (garment: Garment) => void;
  /** Leave undefined outside a selection mode. */
  selectedIds?: string[];
};

type Props = TileProps & { garments: Garment[]; onRefresh?: () => Promise<unknown>; bottomPadding?: number };

function buildCells({ category, garments }: CategoryGroup): GridCell[] {
  if (garments.length === 0) return [];
  const tiles = garments.map((garment) => ({ type: 'tile' as const, key: garment.id, garment }));
  return [{ type: 'heading', key: category, title: CATEGORY_PLURAL_LABELS[category] }, ...tiles];
}

function setColumnSpan(layout: { span?: number }, cell: GridCell) {
  layout.span = cell.type === 'heading' ? COLUMN_COUNT : 1;
}

/** The filters and the grid of garments by category. */
export function GarmentBrowser({ garments, onRefresh, bottomPadding, ...tileProps }: Props) {
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const listRef = useRef<FlashListRef<GridCell>>(null);
  const tags = useMemo(() => listTags(garments), [garments]);
  const { categories, cells } = useMemo(() => {
    const matches = filterGarments(garments, filters);
    const groups = groupByCategory(matches).filter(
      (group) => group.garments.length > 0 || group.category === filters.category,
    );
    return {
      categories: [
        { category: null, count: matches.length },
        ...groups.map((group) => ({ category: group.category, count: group.garments.length })),
      ],
      cells: groups.filter((group) => !filters.category || group.category === filters.category).flatMap(buildCells),
    };
  }, [garments, filters]);

  function changeFilters(newFilters: GarmentFilters) {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilters(newFilters);
  }

  return (
    <>
      <GarmentFilterBar filters={filters} onChange={changeFilters} categories={categories} tags={tags} />
      <List
        ref={listRef}
        data={cells}
        numColumns={COLUMN_COUNT}
        overrideItemLayout={setColumnSpan}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={(cell) =>
          cell.type === 'heading' ? (
            <Text role="heading" variant="subheading" style={styles.heading}>
              {cell.title}
            </Text>
          ) : (
            <BrowserTile garment={cell.garment} {...tileProps} />
          )
        }
        empty={<NoMatchState onClear={() => setFilters(EMPTY_FILTERS)} />}
        onRefresh={onRefresh}
        bottomPadding={bottomPadding}
      />
    </>
  );
}

export function GarmentBrowserSkeleton() {
  return (
    <>
      <Column gap="sm" hasPageMargin style={styles.skeletonFilters}>
        <Skeleton height={36} />
        <Skeleton width="80%" height={36} />
        <Skeleton width="20%" height={20} style={styles.heading} />
      </Column>
      <SkeletonGrid columnCount={COLUMN_COUNT} rowCount={5} />
    </>
  );
}

function BrowserTile({ garment, onPress, onLongPress, selectedIds }: TileProps & { garment: Garment }) {
  return (
    <View testID="garment-tile">
      <GarmentTile
        imageUrl={garment.thumbnailUrl}
        accessibilityLabel={garment.title}
        isSelected={selectedIds?.includes(garment.id)}
        onPress={() => onPress(garment)}
        onLongPress={onLongPress && (() => onLongPress(garment))}
      >
        {garment.isDetecting && <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />}
      </GarmentTile>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  skeletonFilters: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  spinner: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
