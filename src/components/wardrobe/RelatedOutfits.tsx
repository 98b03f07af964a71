import { StyleSheet, View } from 'react-native';

import { HorizontalScroll, SectionHeader } from '@/components/common';
import { AddOutfitButton } from '@/components/outfits/AddOutfitButton';
import { OutfitCard } from '@/components/outfits/OutfitCard';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useFontScale } from '@/hooks/common/useFontScale';
import { useOutfits } from '@/hooks/wardrobe/queries';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';
import { containsItem, createGarmentItem } from '@/utils/wardrobe/outfits';

const MAX_LISTED_COUNT = 20;
/** At the default text size. */
const CARD_WIDTH = 104;

type Props = { garmentId: string };

/** A row of the outfits that contain a garment, ending in a control that starts another. */
export function RelatedOutfits({ garmentId }: Props) {
  const navigation = useAppNavigation();
  const outfits = useOutfits().data?.filter((outfit) => containsItem(outfit, garmentId)) ?? [];
  const width = CARD_WIDTH * useFontScale();
  const createOutfit = () => navigation.push('OutfitEditor', { items: [createGarmentItem(garmentId)] });

  if (outfits.length === 0) {
    return (
      <View>
        <SectionHeader title="Outfits" />
        <AddOutfitButton label="New outfit" onPress={createOutfit} />
      </View>
    );
  }
  return (
    <View>
      <SectionHeader title={`In ${formatPlural(outfits.length, 'outfit')}`} />
      <HorizontalScroll gap="md" isInsidePageMargin>
        {outfits.slice(0, MAX_LISTED_COUNT).map((outfit) => (
          <OutfitCard
            key={outfit.id}
            outfit={outfit}
            onPress={() => navigation.push('OutfitEditor', { outfitId: outfit.id })}
            style={{ width }}
          />
        ))}
        <AddOutfitButton label="New outfit" onPress={createOutfit} style={[styles.addTile, { width }]} />
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  addTile: { flexDirection: 'column', alignSelf: 'flex-start', aspectRatio: PORTRAIT_ASPECT_RATIO },
});
