import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { colors, radii, shadows, sizes, spacing } from '@/styles/tokens';
import { formatShortMoney } from '@/utils/format';
import type { TaggedItem } from '@/utils/lookDraft';
import type { LabelSide, PinPlacement } from '@/utils/pinLayout';

const DOT_SIZE = 18;
const MAX_PIN_WIDTH = 220;

export function describeTaggedItem({ product, isSimilar }: TaggedItem) {
  return `${isSimilar ? 'Similar: ' : ''}${product.title}, ${formatShortMoney(product.priceMinor)}`;
}

/** Returns the style of a `TagPin`'s container that centres the dot on `placement` and keeps the label in the frame. */
export function getPinContainerStyle({ x, y, labelSide }: PinPlacement, frameWidth: number): ViewStyle {
  const offset = (labelSide === 'right' ? x : frameWidth - x) - DOT_SIZE / 2;
  return {
    position: 'absolute',
    top: y - sizes.touchTarget / 2,
    maxWidth: Math.min(frameWidth - offset - spacing.sm, MAX_PIN_WIDTH),
    ...(labelSide === 'right' ? { left: offset } : { right: offset }),
  };
}

type Props = { item: TaggedItem; labelSide: LabelSide };

export function TagPin({ item: { product, isSimilar }, labelSide }: Props) {
  // Titles in large text would cover the outfit. The list of tagged items repeats them.
  const isTitleShown = !useIsLargeText() || isSimilar;
  return (
    <View style={[styles.pin, labelSide === 'left' && styles.reversed]}>
      <View style={styles.dot} />
      <View style={styles.label}>
        {isTitleShown && (
          <Text variant="caption" weight="medium" numberOfLines={1}>
            {isSimilar ? 'Similar' : product.title}
          </Text>
        )}
        <Text variant="caption" weight="bold" numberOfLines={1}>
          {formatShortMoney(product.priceMinor)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: sizes.touchTarget },
  reversed: { flexDirection: 'row-reverse' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.circle,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceTranslucent,
    boxShadow: shadows.floating,
  },
});
