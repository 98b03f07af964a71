import type { Outfit, Plan } from '@/api/generated/api.schemas';
import { Column, SectionHeader } from '@/components/common';
import { AddOutfitButton } from '@/components/outfits/AddOutfitButton';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { formatLongDay, groupOutfitsByDate, includesDate, listDates, listOutfitDates } from '@/utils/wardrobe/calendar';

import { DayOutfits } from './DayOutfits';

type Props = { plan: Plan; outfits: Outfit[] };

/** A plan's outfits by day. */
export function PlanDays({ plan, outfits }: Props) {
  const navigation = useAppNavigation();
  const outfitsByDate = groupOutfitsByDate(outfits);
  const undatedOutfits = outfits.filter((outfit) => !listOutfitDates(outfit).some((date) => includesDate(plan, date)));
  const openOutfit = (outfit: Outfit) => navigation.push('OutfitEditor', { outfitId: outfit.id });

  function renderDay(date: string) {
    const dayOutfits = outfitsByDate[date];
    const addAction = {
      accessibilityLabel: `Add outfit for ${formatLongDay(date)}`,
      onPress: () => navigation.navigate('OutfitEditor', { date, planId: plan.id }),
    };
    return (
      <Column key={date}>
        <SectionHeader title={formatLongDay(date)} action={dayOutfits && { label: 'Add', ...addAction }} />
        <Column gap="sm">
          {dayOutfits ? (
            <DayOutfits date={date} outfits={dayOutfits} onOpen={openOutfit} />
          ) : (
            <AddOutfitButton label="Add outfit" {...addAction} />
          )}
        </Column>
      </Column>
    );
  }

  return (
    <Column gap="xs">
      {listDates(plan).map(renderDay)}
      {undatedOutfits.length > 0 && (
        <Column>
          <SectionHeader title="No day yet" />
          <Column gap="sm">
            <DayOutfits outfits={undatedOutfits} onOpen={openOutfit} />
          </Column>
        </Column>
      )}
    </Column>
  );
}
