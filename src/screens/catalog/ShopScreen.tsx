import { useState } from 'react';

import type { Category } from '@/api/generated/api.schemas';
import { CartButton } from '@/components/cart/CartButton';
import { DropBanner } from '@/components/catalog/DropBanner';
import { FilteredProductGrid } from '@/components/catalog/FilteredProductGrid';
import { HorizontalScroll, IconButton, Pill, Screen } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { CATEGORY_PLURAL_LABELS, toOptions } from '@/utils/labels';

const CATEGORY_OPTIONS = [{ value: undefined, label: 'All' }, ...toOptions(CATEGORY_PLURAL_LABELS)];

export function ShopScreen() {
  const navigation = useAppNavigation();
  const [category, setCategory] = useState<Category>();
  const openSearch = () => navigation.navigate('Search', { type: 'products' });
  return (
    <Screen
      title="Shop"
      actions={
        <>
          <IconButton icon="magnify" accessibilityLabel="Search" onPress={openSearch} />
          <CartButton />
        </>
      }
    >
      <FilteredProductGrid
        category={category}
        banner={<DropBanner />}
        header={
          <HorizontalScroll>
            {CATEGORY_OPTIONS.map(({ value, label }) => (
              <Pill key={label} label={label} isSelected={value === category} onPress={() => setCategory(value)} />
            ))}
          </HorizontalScroll>
        }
      />
    </Screen>
  );
}
