import { View } from 'react-native';

import type { Outfit, Plan } from '@/api/generated/api.schemas';
import { SectionHeader } from '@/components/common';
import { OutfitStrip } from '@/components/outfits/OutfitStrip';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { formatLongDay, groupOutfitsByDate, includesDate, listDates, listOutfitDates } from '@/utils/wardrobe/calendar';

type Props = { plan: Plan; outfits: Outfit[] };

/** A plan's outfits by day. */
export function PlanDays({ plan, outfits }: Props) {
  const navigation = useAppNavigation();
  const outfitsByDate = groupOutfitsByDate(outfits);
  const undatedOutfits = outfits.filter((outfit) => !listOutfitDates(outfit).some((date) => includesDate(plan, date)));
  const addOutfit = (date?: string) => navigation.navigate('OutfitEditor', { date, planId: plan.id });
  return (
    <View>
      {listDates(plan).map((date) => (
        <View key={date}>
          <SectionHeader title={formatLongDay(date)} />
          <OutfitStrip
            outfits={outfitsByDate[date] ?? []}
            addLabel="Add outfit"
            addAccessibilityLabel={`Add outfit for ${formatLongDay(date)}`}
            onAdd={() => addOutfit(date)}
          />
        </View>
      ))}
      {undatedOutfits.length > 0 && (
        <View>
          <SectionHeader title="No day yet" />
          <OutfitStrip outfits={undatedOutfits} addLabel="Add outfit" onAdd={() => addOutfit()} />
        </View>
      )}
    </View>
  );
}
