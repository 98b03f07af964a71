import { FilteredProductGrid } from '@/components/catalog/FilteredProductGrid';
import { CartButton } from '@/components/cart/CartButton';
import { Screen } from '@/components/common';
import type { RootScreenProps } from '@/types/navigation';
import { CATEGORY_PLURAL_LABELS } from '@/utils/labels';

export function ProductListScreen({ route }: RootScreenProps<'ProductList'>) {
  const { category, season } = route.params;
  return (
    <Screen title={category ? CATEGORY_PLURAL_LABELS[category] : 'All products'} actions={<CartButton />}>
      <FilteredProductGrid category={category} initialFilters={{ season }} />
    </Screen>
  );
}
