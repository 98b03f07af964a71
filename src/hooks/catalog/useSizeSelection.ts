import { useState } from 'react';

import type { Product, Variant } from '@/api/generated/api.schemas';
import type { AlertTarget } from '@/hooks/alerts/useAlerts';
import { useAddToCart } from '@/hooks/cart/useAddToCart';
import { useSheet } from '@/hooks/common/useSheet';
import { isSoldOut } from '@/utils/products';

export type SizeSelection = ReturnType<typeof useSizeSelection>;

/** The selected size of a product, and the sheet that asks for one when Add to cart is pressed first. */
export function useSizeSelection(product: Product) {
  const addChoice = useAddToCart();
  const sheet = useSheet();
  const [selectedId, setSelectedId] = useState<string>();
  const { variants } = product;
  const variant = variants.length === 1 ? variants[0] : variants.find(({ id }) => id === selectedId);
  const isUnavailable = variant ? variant.stock === 0 : isSoldOut(product);
  const stockAlert: AlertTarget = { kind: 'back_in_stock', productId: product.id, variantId: variant?.id };

  function selectVariant({ id }: Variant) {
    setSelectedId(id);
  }

  function confirmVariant(chosenVariant: Variant) {
    sheet.close();
    selectVariant(chosenVariant);
    if (chosenVariant.stock > 0) addChoice({ product, variant: chosenVariant });
  }

  return {
    variant,
    stockAlert: isUnavailable ? stockAlert : undefined,
    sheetProps: sheet.props,
    selectVariant,
    confirmVariant,
    addToCart: () => (variant ? confirmVariant(variant) : sheet.open()),
  };
}
