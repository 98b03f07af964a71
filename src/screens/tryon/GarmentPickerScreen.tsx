import { useEffect, useState } from 'react';

import type { ProductSummary } from '@/api/generated/api.schemas';
import { Column, Screen, UnderlineTabs } from '@/components/common';
import { PhotoSource } from '@/components/tryon/PhotoSource';
import { SelectionBar } from '@/components/tryon/SelectionBar';
import { GarmentSource, OutfitSource } from '@/components/tryon/WardrobeSources';
import { ProductBrowser } from '@/components/wardrobe/ProductBrowser';
import { setSwappedItem, toggleItem, useTryOnStore } from '@/stores/tryOnStore';
import type { RootScreenProps } from '@/types/navigation';
import { toOptions } from '@/utils/labels';
import { toSelectionItem } from '@/utils/products';
import { TRY_ON_CATEGORIES } from '@/utils/tryOnSlots';

const SOURCE_LABELS = { shop: 'Shop', wardrobe: 'Wardrobe', outfits: 'Outfits', photo: 'Photo' };

function toggleProduct(product: ProductSummary) {
  toggleItem(toSelectionItem(product));
}

export function GarmentPickerScreen({ navigation, route }: RootScreenProps<'GarmentPicker'>) {
  const category = route.params?.category;
  // The initial category comes first, so that its pill is in view.
  const categories = [...new Set([category ?? 'top', ...TRY_ON_CATEGORIES])];
  const [source, setSource] = useState<keyof typeof SOURCE_LABELS>('shop');
  const selectedIds = useTryOnStore((state) => state.items).map((item) => item.id);
  const closePicker = () => navigation.goBack();
  useEffect(() => () => setSwappedItem(null), []);
  return (
    <Screen title="Choose garments" footer={<SelectionBar onDone={closePicker} />}>
      <Column hasPageMargin>
        <UnderlineTabs options={toOptions(SOURCE_LABELS)} value={source} onChange={setSource} />
      </Column>
      {source === 'shop' && (
        <ProductBrowser
          categories={categories}
          initialCategory={category}
          selectedIds={selectedIds}
          onPress={toggleProduct}
        />
      )}
      {source === 'wardrobe' && <GarmentSource selectedIds={selectedIds} />}
      {source === 'outfits' && <OutfitSource />}
      {source === 'photo' && <PhotoSource categories={categories} initialCategory={category} onAdded={closePicker} />}
    </Screen>
  );
}
