import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Garment } from '@/api/generated/api.schemas';
import { Column, GarmentTile, List, Row, Skeleton, SkeletonGrid, Text } from '@/components/common';
import { colors, spacing } from '@/styles/tokens';
import { CATEGORY_PLURAL_LABELS } from '@/utils/labels';
import {
  type CategoryGroup,
  EMPTY_FILTERS,
  filterGarments,
  groupByCategory,
  listTags,
} from '@/utils/wardrobe/garments';

import { GarmentFilterBar } from './GarmentFilterBar';
import { NoMatchState } from './NoMatchState';

const COLUMN_COUNT = 3;

type GridRow = { key: string } & ({ type: 'heading'; title: string } | { type: 'tiles'; garments: Garment[] });

type TileProps = {
  onPress: (garment: Garment) => void;
  onLongPress?: (garment: Garment) => void;
  /** Leave undefined outside a selection mode. */
  selectedIds?: string[];
};

type Props = TileProps & { garments: Garment[]; onRefresh?: () => Promise<unknown>; bottomPadding?: number };

function buildRows({ category, garments }: CategoryGroup): GridRow[] {
  if (garments.length === 0) return [];
  const tileRows = Array.from({ length: Math.ceil(garments.length / COLUMN_COUNT) }, (_, index) => {
    const rowGarments = garments.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT);
    return { type: 'tiles' as const, key: rowGarments.map(({ id }) => id).join(), garments: rowGarments };
  });
  return [{ type: 'heading', key: category, title: CATEGORY_PLURAL_LABELS[category] }, ...tileRows];
}

/** The filters and the grid of garments by category. */
export function GarmentBrowser({ garments, onRefresh, bottomPadding, ...tileProps }: Props) {
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const tags = useMemo(() => listTags(garments), [garments]);
  const { categories, rows } = useMemo(() => {
    const matches = filterGarments(garments, filters);
    const groups = groupByCategory(matches).filter(
      (group) => group.garments.length > 0 || group.category === filters.category,
    );
    return {
      categories: [
        { category: null, count: matches.length },
        ...groups.map((group) => ({ category: group.category, count: group.garments.length })),
      ],
      rows: groups.filter((group) => !filters.category || group.category === filters.category).flatMap(buildRows),
    };
  }, [garments, filters]);

  return (
    <>
      <GarmentFilterBar filters={filters} onChange={setFilters} categories={categories} tags={tags} />
      <List
        // A new filter starts at the top of the list.
        key={JSON.stringify(filters)}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={(row) =>
          row.type === 'heading' ? (
            <Text role="heading" variant="subheading" style={styles.heading}>
              {row.title}
            </Text>
          ) : (
            <TileRow garments={row.garments} {...tileProps} />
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

function TileRow({ garments, onPress, onLongPress, selectedIds }: TileProps & { garments: Garment[] }) {
  const cells = Array.from({ length: COLUMN_COUNT }, (_, index) => garments[index]);
  return (
    <Row testID="garment-row" gap="md">
      {cells.map((garment, index) => (
        // The index as key lets FlashList recycle the row's views.
        <View key={index} style={styles.cell}>
          {garment && (
            <GarmentTile
              imageUrl={garment.thumbnailUrl}
              accessibilityLabel={garment.title}
              isSelected={selectedIds?.includes(garment.id)}
              onPress={() => onPress(garment)}
              onLongPress={onLongPress && (() => onLongPress(garment))}
            >
              {garment.isDetecting && (
                <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
              )}
            </GarmentTile>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  skeletonFilters: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  cell: { flex: 1 },
  spinner: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
