import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';

import type { Category, ListProductsSort, ProductSummary } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/common';
import { invalidateCatalog, type ProductFilters, useProducts } from '@/hooks/catalog/useProducts';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import cartIllustration from '@assets/illustrations/cart.webp';
import searchIllustration from '@assets/illustrations/search.webp';

import { ProductFilterBar } from './ProductFilterBar';
import { ProductGrid } from './ProductGrid';

type Props = {
  category: Category | undefined;
  initialFilters?: ProductFilters;
  /** Shown first, unless a filter is active or the products failed to load. */
  banner?: ReactNode;
  /** Shown above the filter bar. */
  header?: ReactNode;
};

export function FilteredProductGrid({ category, initialFilters = {}, banner, header }: Props) {
  const openTab = useOpenTab();
  const [filters, setFilters] = useState(initialFilters);
  const [sort, setSort] = useState<ListProductsSort>('recommended');
  const query = useProducts({ ...filters, category, sort });
  const hasFilters = Object.values(filters).some(Boolean);
  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  useScrollToTop(listRef);

  return (
    <ProductGrid
      ref={listRef}
      query={query}
      onRefresh={invalidateCatalog}
      header={
        <>
          {!hasFilters && !query.isLoadingError && banner}
          {header}
          <ProductFilterBar filters={filters} sort={sort} onFiltersChange={setFilters} onSortChange={setSort} />
        </>
      }
      empty={
        hasFilters ? (
          <EmptyState
            illustration={searchIllustration}
            title="No products match"
            message="Try another price or season."
            action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
          />
        ) : (
          <EmptyState
            illustration={cartIllustration}
            title="Nothing here yet"
            message="New pieces appear as soon as stores list them."
            action={{ label: 'Browse looks', onPress: () => openTab('Feed') }}
          />
        )
      }
    />
  );
}
