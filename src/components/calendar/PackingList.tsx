import { StyleSheet, View } from 'react-native';
import outfitsIllustration from '@assets/illustrations/outfits.webp';

import type { Outfit, Plan } from '@/api/generated/api.schemas';
import { Column, EmptyState, GarmentTile, Icon, ListRow, ProgressBar, Text, Touchable } from '@/components/common';
import { enqueuePackingChange } from '@/hooks/wardrobe/planMutations';
import { useOutfitPieces } from '@/hooks/wardrobe/queries';
import { spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';
import { buildPackingList } from '@/utils/wardrobe/plans';

type Props = { plan: Plan; outfits: Outfit[]; onShowDays: () => void };

export function PackingList({ plan, outfits, onShowDays }: Props) {
  const items = buildPackingList(useOutfitPieces(outfits.flatMap((outfit) => outfit.itemRefs)));
  const packedCount = items.filter((item) => plan.packedItemIds.includes(item.id)).length;
  if (items.length === 0) {
    return (
      <EmptyState
        illustration={outfitsIllustration}
        title="Nothing to pack yet"
        message="Add outfits to this plan and we'll list every piece once."
        action={{ label: 'Add outfits', onPress: onShowDays }}
      />
    );
  }
  return (
    <View>
      <Column gap="sm" style={styles.progress}>
        <Text aria-live="polite" variant="subheading">
          {packedCount === items.length ? 'All packed' : `${packedCount} of ${items.length} packed`}
        </Text>
        <ProgressBar progress={packedCount / items.length} accessibilityLabel="Packed" />
      </Column>
      {items.map(({ id, title, thumbnailUrl, outfitCount, product }) => {
        const isPacked = plan.packedItemIds.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isPacked}
            accessibilityLabel={title}
            haptic="selection"
            onPress={() => enqueuePackingChange({ planId: plan.id, itemId: id, itemTitle: title, isPacked: !isPacked })}
          >
            <ListRow
              title={title}
              description={`In ${formatPlural(outfitCount, 'outfit')}${product ? ' · From the shop' : ''}`}
              leading={<GarmentTile imageUrl={thumbnailUrl} accessibilityLabel="" size={56} />}
              trailing={
                isPacked ? (
                  <Icon name="check-circle" size={28} color="success" />
                ) : (
                  <Icon name="circle-outline" size={28} color="textMuted" />
                )
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
});
