import type { Outfit } from '@/api/generated/api.schemas';
import { List, type ListProps } from '@/components/common';
import { useToday } from '@/hooks/wardrobe/useToday';
import { formatShortDate } from '@/utils/dates';
import { formatPlural } from '@/utils/format';

import { OutfitCard } from './OutfitCard';

type Props = Pick<ListProps<Outfit>, 'header' | 'empty' | 'onRefresh' | 'bottomPadding'> & {
  outfits: Outfit[];
  onPress: (outfit: Outfit) => void;
  onLongPress?: (outfit: Outfit) => void;
  /** Leave undefined outside a selection mode. */
  selectedIds?: string[];
};

function describeOutfit({ dates, wornDates, itemRefs }: Outfit, today: string) {
  const nextDate = dates.find((date) => date >= today && !wornDates.includes(date));
  if (nextDate) return `Planned for ${nextDate === today ? 'today' : formatShortDate(nextDate)}`;
  if (wornDates.length > 0) return `Worn ${wornDates.length === 1 ? 'once' : formatPlural(wornDates.length, 'time')}`;
  return formatPlural(itemRefs.length, 'piece');
}

export function OutfitGrid({ outfits, onPress, onLongPress, selectedIds, ...listProps }: Props) {
  const today = useToday();
  return (
    <List
      data={outfits}
      numColumns={2}
      keyExtractor={(outfit) => outfit.id}
      renderItem={(outfit) => (
        <OutfitCard
          outfit={outfit}
          caption={describeOutfit(outfit, today)}
          isSelected={selectedIds?.includes(outfit.id)}
          onPress={() => onPress(outfit)}
          onLongPress={onLongPress && (() => onLongPress(outfit))}
        />
      )}
      {...listProps}
    />
  );
}
