import { useState } from 'react';

import { Button, Sheet, Text } from '@/components/common';
import { addCartUnit } from '@/hooks/cart/cartActions';
import { attributeToLook } from '@/hooks/cart/useLookAttribution';
import { useProductsWithStock } from '@/hooks/cart/useProductsWithStock';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { showToast } from '@/stores/toastStore';
import { computeTotalMinor, createCartLine, type SizeChoice } from '@/utils/cart';
import { formatMoney } from '@/utils/format';

import { ProductSizes } from './ProductSizes';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  productIds: string[];
  /** The look that the products came from, whose creator earns the commission. */
  lookId?: string | null;
};

/** Picks a size for any of several products, adds them to the cart and opens it. */
export function ChooseSizesSheet({ productIds, lookId, ...sheetProps }: Props) {
  const navigation = useAppNavigation();
  const products = useProductsWithStock(productIds, { enabled: sheetProps.isOpen });
  const [choices, setChoices] = useState<SizeChoice[]>([]);
  const productCount = products.data?.length ?? 0;
  const lines = choices.map((choice) => createCartLine(choice, 1));
  const selectedVariantIds = lines.map((line) => line.variantId);

  function toggleChoice(choice: SizeChoice) {
    const otherChoices = choices.filter(({ product }) => product.id !== choice.product.id);
    setChoices(selectedVariantIds.includes(choice.variant.id) ? otherChoices : [...otherChoices, choice]);
  }

  function fillCart() {
    for (const choice of choices) {
      const { id, title } = choice.product;
      if (lookId) attributeToLook(id, lookId);
      if (!addCartUnit(choice)) showToast(`You can't add any more of ${title}`, { kind: 'info' });
    }
    setChoices([]);
    sheetProps.onClose();
    navigation.navigate('Cart');
  }

  const footer = (
    <Button
      label={
        lines.length > 0 ? `Add ${lines.length} to cart · ${formatMoney(computeTotalMinor(lines))}` : 'Add to cart'
      }
      disabled={lines.length === 0}
      onPress={fillCart}
    />
  );

  return (
    <Sheet {...sheetProps} title="Choose sizes" footer={productCount > 0 && footer}>
      {productCount > 1 && (
        <Text variant="secondary" color="textSecondary">
          Pick a size for each piece you want.
        </Text>
      )}
      <ProductSizes query={products} selectedVariantIds={selectedVariantIds} onSelect={toggleChoice} />
    </Sheet>
  );
}
