import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { Column, EmptyState, QueryView, SkeletonRows } from '@/components/common';
import { spacing } from '@/styles/tokens';
import type { SizeChoice } from '@/utils/cart';

import { ItemRow } from './ItemRow';
import { SizeSelector } from './SizeSelector';

type Props = {
  query: UseQueryResult<Product[]>;
  selectedVariantIds: string[];
  onSelect: (choice: SizeChoice) => void;
};

/** Each product with its sizes, for use inside a sheet. */
export function ProductSizes({ query, selectedVariantIds, onSelect }: Props) {
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonRows hasPageMargin={false} rowCount={2} imageSize={64} />}
      empty={
        <EmptyState
          icon="tag-off-outline"
          title="No longer for sale"
          message="Look for something similar in the shop."
        />
      }
    >
      {(products) =>
        products.map((product) => (
          <Column key={product.id} role="group" aria-label={product.title} gap="sm" style={styles.product}>
            <ItemRow
              imageUrl={product.thumbnailUrl}
              title={product.title}
              detail={product.variants.some((variant) => variant.stock > 0) ? product.brand : 'Sold out'}
              amountMinor={product.priceMinor}
            />
            <SizeSelector
              isHeadingHidden
              variants={product.variants}
              selectedId={product.variants.find((variant) => selectedVariantIds.includes(variant.id))?.id}
              onSelect={(variant) => onSelect({ product, variant })}
            />
          </Column>
        ))
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  product: { marginBottom: spacing.sm },
});
