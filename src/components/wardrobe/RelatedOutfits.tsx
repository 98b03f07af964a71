import { View } from 'react-native';

import { SectionHeader } from '@/components/common';
import { OutfitStrip } from '@/components/outfits/OutfitStrip';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useOutfits } from '@/hooks/wardrobe/queries';
import { formatPlural } from '@/utils/format';
import { containsItem, createGarmentItem } from '@/utils/wardrobe/outfits';

const MAX_LISTED_COUNT = 20;

type Props = { garmentId: string };

export function RelatedOutfits({ garmentId }: Props) {
  const navigation = useAppNavigation();
  const outfits = useOutfits().data?.filter((outfit) => containsItem(outfit, garmentId)) ?? [];
  return (
    <View>
      <SectionHeader title={outfits.length > 0 ? `In ${formatPlural(outfits.length, 'outfit')}` : 'Outfits'} />
      <OutfitStrip
        outfits={outfits.slice(0, MAX_LISTED_COUNT)}
        addLabel="New outfit"
        onAdd={() => navigation.push('OutfitEditor', { items: [createGarmentItem(garmentId)] })}
      />
    </View>
  );
}
