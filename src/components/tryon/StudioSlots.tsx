import { StyleSheet } from 'react-native';

import { Icon, OptionSheet, RemoteImage, Row, type SheetOption, Text, Touchable } from '@/components/common';
import { CategoryIcon } from '@/components/wardrobe/CategoryIcon';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useSheet } from '@/hooks/common/useSheet';
import { deselectItem, setSwappedItem, useTryOnStore } from '@/stores/tryOnStore';
import { colors, radii, spacing } from '@/styles/tokens';
import { findItemInSlot, TRY_ON_SLOTS, type TryOnSelectionItem, type TryOnSlot } from '@/utils/tryOnSlots';

const SLOT_LABELS: Record<TryOnSlot, string> = { top: 'Top', bottom: 'Bottom', outerwear: 'Layer', shoes: 'Shoes' };

/** The four slots. A dress is one tile that spans top and bottom. */
export function StudioSlots() {
  const items = useTryOnStore((state) => state.items);
  return TRY_ON_SLOTS.map((slot) => {
    const item = findItemInSlot(items, slot);
    if (!item) return <EmptySlot key={slot} slot={slot} />;
    return item.category === 'dress' && slot === 'bottom' ? null : <FilledSlot key={slot} item={item} />;
  });
}

function EmptySlot({ slot }: { slot: TryOnSlot }) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={`Add ${SLOT_LABELS[slot].toLowerCase()}`}
      onPress={() => navigation.navigate('GarmentPicker', { category: slot })}
      style={[styles.slot, styles.empty]}
    >
      {!isLargeText && <CategoryIcon category={slot} />}
      <Row>
        <Icon name="plus" size={14} color="textSecondary" />
        <Text variant="caption" weight="medium" color="textSecondary" numberOfLines={1}>
          {SLOT_LABELS[slot]}
        </Text>
      </Row>
    </Touchable>
  );
}

function FilledSlot({ item }: { item: TryOnSelectionItem }) {
  const navigation = useAppNavigation();
  const sheet = useSheet();

  function swapItem() {
    setSwappedItem(item.id);
    navigation.navigate('GarmentPicker', { category: item.category });
  }

  const productOption: SheetOption = {
    icon: 'shopping-outline',
    title: 'View in shop',
    description: 'Price, sizes and details',
    onPress: () =>
      navigation.navigate('Product', { productId: item.id, lookId: useTryOnStore.getState().lookId ?? undefined }),
  };

  return (
    <>
      <Touchable
        accessibilityLabel={item.title}
        onPress={sheet.open}
        style={[styles.slot, styles.filled, item.category === 'dress' && styles.doubleSlot]}
      >
        <RemoteImage url={item.imageUrl} isTransparent contentFit="contain" style={styles.image} />
      </Touchable>
      <OptionSheet
        {...sheet.props}
        title={item.title}
        options={[
          { icon: 'swap-horizontal', title: 'Swap', description: 'Pick something else instead', onPress: swapItem },
          ...(item.source === 'product' ? [productOption] : []),
          {
            icon: 'close',
            title: 'Remove',
            description: 'Leave it out of this try-on',
            onPress: () => deselectItem(item.id),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  doubleSlot: { flex: 2 },
  empty: { gap: 2, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  filled: { backgroundColor: colors.surface },
  image: { position: 'absolute', inset: spacing.sm },
});
