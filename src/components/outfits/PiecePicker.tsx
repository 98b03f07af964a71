import { useState } from 'react';

import type { OutfitItem } from '@/api/generated/api.schemas';
import { Button, Column, QueryView, Screen, UnderlineTabs } from '@/components/common';
import { EmptyWardrobe } from '@/components/wardrobe/EmptyWardrobe';
import { GarmentBrowser, GarmentBrowserSkeleton } from '@/components/wardrobe/GarmentBrowser';
import { ProductBrowser } from '@/components/wardrobe/ProductBrowser';
import { useGarments } from '@/hooks/wardrobe/queries';
import { triggerHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import { formatPlural } from '@/utils/format';
import { removeById } from '@/utils/collections';
import { CATEGORIES } from '@/utils/wardrobe/garments';
import { createGarmentItem, createProductItem, MAX_OUTFIT_PIECE_COUNT } from '@/utils/wardrobe/outfits';

const TABS = [
  { value: 'garment', label: 'My wardrobe' },
  { value: 'product', label: 'From the shop' },
] as const;

type Props = { initialItems: OutfitItem[]; onConfirm: (items: OutfitItem[]) => void; onClose: () => void };

export function PiecePicker({ initialItems, onConfirm, onClose }: Props) {
  const garments = useGarments();
  const [tab, setTab] = useState<OutfitItem['type']>('garment');
  const [items, setItems] = useState(initialItems);
  const selectedIds = items.map((item) => item.id);

  function toggleItem(item: OutfitItem) {
    triggerHaptic('selection');
    if (selectedIds.includes(item.id)) setItems(removeById(items, item.id));
    else if (items.length < MAX_OUTFIT_PIECE_COUNT) setItems([...items, item]);
    else showToast(`An outfit can have up to ${MAX_OUTFIT_PIECE_COUNT} pieces.`, { kind: 'error' });
  }

  function confirmSelection() {
    onConfirm(items);
    onClose();
  }

  const confirmLabel = items.length > 0 ? `Use ${formatPlural(items.length, 'piece')}` : 'Choose your pieces';
  return (
    <Screen
      title="Add pieces"
      onBack={onClose}
      footer={<Button label={confirmLabel} disabled={items.length === 0} onPress={confirmSelection} />}
    >
      <Column hasPageMargin>
        <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
      </Column>
      {tab === 'product' ? (
        <ProductBrowser
          categories={CATEGORIES}
          selectedIds={selectedIds}
          onPress={(product) => toggleItem(createProductItem(product))}
        />
      ) : (
        <QueryView
          query={garments}
          skeleton={<GarmentBrowserSkeleton />}
          empty={<EmptyWardrobe onRefresh={garments.refetch} />}
        >
          {(data) => (
            <GarmentBrowser
              garments={data}
              selectedIds={selectedIds}
              onPress={(garment) => toggleItem(createGarmentItem(garment.id))}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
