import type { CartLine } from '@/api/generated/api.schemas';
import { Sheet } from '@/components/common';
import { changeCartSize } from '@/hooks/cart/cartActions';
import { useProductsWithStock } from '@/hooks/cart/useProductsWithStock';

import { ProductSizes } from './ProductSizes';

type Props = { isOpen: boolean; onClose: () => void; line: CartLine };

export function ChangeSizeSheet({ line, ...sheetProps }: Props) {
  const products = useProductsWithStock([line.product.id], { enabled: sheetProps.isOpen });
  return (
    <Sheet {...sheetProps} title="Choose your size">
      <ProductSizes
        query={products}
        selectedVariantIds={[line.variantId]}
        onSelect={(choice) => {
          sheetProps.onClose();
          changeCartSize(line, choice);
        }}
      />
    </Sheet>
  );
}
