import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import { SelectionOutline, Text, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';
import { getOutfitTitle } from '@/utils/wardrobe/outfits';

import { OutfitCollage } from './OutfitCollage';

type Props = {
  outfit: Outfit;
  caption?: string;
  /** Leave undefined outside a selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function OutfitCard({ outfit, caption, isSelected, ...touchableProps }: Props) {
  const title = getOutfitTitle(outfit);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={caption}
      {...touchableProps}
    >
      <View style={styles.tile}>
        <OutfitCollage outfit={outfit} />
        {isSelected && <SelectionOutline />}
      </View>
      <Text variant="secondary" weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      {!!caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { marginBottom: spacing.xs, padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.surface },
});
