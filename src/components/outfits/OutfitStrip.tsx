import { StyleSheet } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import { HorizontalScroll, Icon, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { colors, PORTRAIT_ASPECT_RATIO, radii, sizes, spacing } from '@/styles/tokens';

import { OutfitCard } from './OutfitCard';

const CARD_WIDTH = 104;

type Props = { outfits: Outfit[]; addLabel: string; addAccessibilityLabel?: string; onAdd: () => void };

/** A row of outfits inside the page margin, ending in a control that adds one. */
export function OutfitStrip({ outfits, addLabel, addAccessibilityLabel = addLabel, onAdd }: Props) {
  const navigation = useAppNavigation();
  const addControl = (
    <Touchable
      accessibilityLabel={addAccessibilityLabel}
      onPress={onAdd}
      style={[styles.add, outfits.length > 0 ? styles.addTile : styles.addRow]}
    >
      <Icon name="plus" size={20} color="textSecondary" />
      <Text variant="secondary" weight="medium" color="textSecondary" align="center">
        {addLabel}
      </Text>
    </Touchable>
  );
  if (outfits.length === 0) return addControl;
  return (
    <HorizontalScroll gap="md" isInsidePageMargin>
      {outfits.map((outfit) => (
        <OutfitCard
          key={outfit.id}
          outfit={outfit}
          onPress={() => navigation.push('OutfitEditor', { outfitId: outfit.id })}
          style={styles.card}
        />
      ))}
      {addControl}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
  addTile: { alignSelf: 'flex-start', width: CARD_WIDTH, aspectRatio: PORTRAIT_ASPECT_RATIO },
  addRow: { flexDirection: 'row', minHeight: sizes.control },
});
