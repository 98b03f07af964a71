import { useState } from 'react';

import type { Category, ProductSummary } from '@/api/generated/api.schemas';
import { PaginatedList, SkeletonGrid } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useProductSearch } from '@/hooks/wardrobe/useProductSearch';
import { EMPTY_FILTERS } from '@/utils/wardrobe/garments';

import { GarmentFilterBar } from './GarmentFilterBar';
import { NoMatchState } from './NoMatchState';
import { ProductTile } from './ProductTile';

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
  const columnCount = useIsLargeText() ? 2 : 3;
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
        numColumns={columnCount}
        keyExtractor={(product) => product.id}
        renderItem={(product) => (
          <ProductTile
            product={product}
            isSelected={selectedIds.includes(product.id)}
            onPress={() => onPress(product)}
          />
        )}
        skeleton={<SkeletonGrid columnCount={columnCount} rowCount={5} hasCaption />}
        empty={<NoMatchState onClear={() => setFilters(EMPTY_FILTERS)} />}
      />
    </>
  );
}
