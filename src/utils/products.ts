import type { Product, ProductSummary } from '@/api/generated/api.schemas';

import type { TryOnSelectionItem } from './tryOnSlots';

export function toSelectionItem({ id, category, title, thumbnailUrl }: ProductSummary): TryOnSelectionItem {
  return { source: 'product', id, category, title, imageUrl: thumbnailUrl };
}

export function isSoldOut({ variants }: Product) {
  return variants.every((variant) => variant.stock === 0);
}

/** Rounds down, so that a reduction is never overstated. */
export function computeDiscountPercent({ priceMinor, previousPriceMinor }: ProductSummary) {
  return previousPriceMinor ? Math.floor(((previousPriceMinor - priceMinor) * 100) / previousPriceMinor) : 0;
}
