import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { Column, EmptyState, QueryView, SkeletonRows } from '@/components/common';
import { useSalePhase } from '@/hooks/catalog/useDropClock';
import { spacing } from '@/styles/tokens';
import type { SizeChoice } from '@/utils/cart';
import { isSoldOut } from '@/utils/products';

import { ItemRow } from './ItemRow';
import { SizeSelector } from './SizeSelector';

type ChoiceProps = { selectedVariantIds: string[]; onSelect: (choice: SizeChoice) => void };

type Props = ChoiceProps & { query: UseQueryResult<Product[]> };

/** Each product with its sizes, for use inside a sheet. */
export function ProductSizes({ query, ...choiceProps }: Props) {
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
      {(products) => products.map((product) => <ProductChoice key={product.id} product={product} {...choiceProps} />)}
    </QueryView>
  );
}

function ProductChoice({ product, selectedVariantIds, onSelect }: ChoiceProps & { product: Product }) {
  const isOnSale = useSalePhase(product) === 'on_sale';
  const onSaleDetail = isSoldOut(product) ? 'Sold out' : product.brand;
  return (
    <Column role="group" aria-label={product.title} gap="sm" style={styles.product}>
      <ItemRow
        imageUrl={product.thumbnailUrl}
        title={product.title}
        detail={isOnSale ? onSaleDetail : 'Not on sale yet'}
        amountMinor={product.priceMinor}
      />
      {isOnSale && (
        <SizeSelector
          isHeadingHidden
          variants={product.variants}
          selectedId={product.variants.find((variant) => selectedVariantIds.includes(variant.id))?.id}
          onSelect={(variant) => onSelect({ product, variant })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  product: { marginBottom: spacing.sm },
});
