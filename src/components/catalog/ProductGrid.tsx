import type { ComponentProps } from 'react';

import type { ProductSummary } from '@/api/generated/api.schemas';
import { PaginatedList, SkeletonGrid } from '@/components/common';

import { PRODUCT_TILE_ASPECT_RATIO, ProductCard } from './ProductCard';

type Props = Omit<ComponentProps<typeof PaginatedList<ProductSummary>>, 'renderItem' | 'keyExtractor' | 'skeleton'>;

export function ProductGrid(listProps: Props) {
  return (
    <PaginatedList
      numColumns={2}
      keyExtractor={(product) => product.id}
      renderItem={(product) => <ProductCard product={product} />}
      skeleton={<SkeletonGrid aspectRatio={PRODUCT_TILE_ASPECT_RATIO} hasCaption />}
      {...listProps}
    />
  );
}
