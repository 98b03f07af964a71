import { useState } from 'react';

import type { Category, ProductSummary } from '@/api/generated/api.schemas';
import { Column, GarmentTile, PaginatedList, SkeletonGrid, Text } from '@/components/common';
import { useProductSearch } from '@/hooks/wardrobe/useProductSearch';
import { formatShortMoney } from '@/utils/format';
import { EMPTY_FILTERS } from '@/utils/wardrobe/garments';

import { GarmentFilterBar } from './GarmentFilterBar';
import { NoMatchState } from './NoMatchState';

type Props = {
  /** Products of other categories are left out. */
  categories: readonly Category[];
  initialCategory?: Category;
  selectedIds: string[];
  onPress: (product: ProductSummary) => void;
};

/** The filters and a grid of selectable products. */
export function ProductBrowser({ categories, initialCategory, selectedIds, onPress }: Props) {
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, category: initialCategory ?? null });
  const products = useProductSearch(filters.searchText, filters.category);
  return (
    <>
      <GarmentFilterBar
        filters={filters}
        onChange={setFilters}
        categories={[null, ...categories].map((category) => ({ category }))}
      />
      <PaginatedList
        key={filters.category}
        query={products}
        filterItem={(product) => categories.includes(product.category)}
        numColumns={3}
        keyExtractor={(product) => product.id}
        renderItem={(product) => (
          <Column gap="xs">
            <GarmentTile
              imageUrl={product.thumbnailUrl}
              accessibilityLabel={product.title}
              isSelected={selectedIds.includes(product.id)}
              onPress={() => onPress(product)}
            />
            <Column>
              <Text aria-hidden variant="caption" color="textSecondary" numberOfLines={1}>
                {product.title}
              </Text>
              <Text variant="caption" weight="semibold">
                {formatShortMoney(product.priceMinor)}
              </Text>
            </Column>
          </Column>
        )}
        skeleton={<SkeletonGrid columnCount={3} hasCaption />}
        empty={<NoMatchState onClear={() => setFilters(EMPTY_FILTERS)} />}
      />
    </>
  );
}
