import { StyleSheet } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import { Button, Card, Column, RowChevron, Text, Touchable } from '@/components/common';
import { OutfitCollage } from '@/components/outfits/OutfitCollage';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { saveWear } from '@/hooks/wardrobe/outfitMutations';
import { useToday } from '@/hooks/wardrobe/useToday';
import { spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';
import { getOutfitTitle } from '@/utils/wardrobe/outfits';

type Props = {
  /** Undefined for outfits without a date. */
  date?: string;
  outfits: Outfit[];
  onOpen: (outfit: Outfit) => void;
};

/** One day's outfits. From that day on, each can be marked or unmarked as worn. */
export function DayOutfits({ date, outfits, onOpen }: Props) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const canBeWorn = !!date && date <= today;
  return outfits.map((outfit) => {
    const title = getOutfitTitle(outfit);
    const isWorn = canBeWorn && outfit.wornDates.includes(date);
    return (
      <Card key={outfit.id} style={styles.card}>
        <Touchable accessibilityLabel={title} onPress={() => onOpen(outfit)} style={styles.summary}>
          <OutfitCollage outfit={outfit} style={styles.collage} />
          <Column flex={1}>
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatPlural(outfit.itemRefs.length, 'piece')}
            </Text>
          </Column>
          {!canBeWorn && <RowChevron />}
        </Touchable>
        {canBeWorn && (
          <Button
            label={isWorn ? 'Worn' : 'Mark worn'}
            accessibilityLabel={`Mark ${title} as ${isWorn ? 'not worn' : 'worn'}`}
            icon={isWorn ? 'check' : undefined}
            variant={isWorn ? 'dark' : 'primary'}
            size="small"
            onPress={() => saveWear(outfit.id, date, !isWorn)}
            style={isLargeText && styles.wideButton}
          />
        )}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.md },
  summary: { flex: 1, minWidth: 160, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wideButton: { width: '100%' },
  collage: { width: 60 },
});
