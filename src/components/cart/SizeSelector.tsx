import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Variant } from '@/api/generated/api.schemas';
import { Column, Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { formatSize } from '@/utils/cart';

const LOW_STOCK_THRESHOLD = 3;
const COLUMN_COUNT = 5;

type Props = {
  variants: Variant[];
  selectedId: string | undefined;
  onSelect: (variant: Variant) => void;
  /** Without it, sold-out sizes are disabled. */
  onSelectSoldOut?: (variant: Variant) => void;
  isHeadingHidden?: boolean;
};

export function SizeSelector({ variants, selectedId, onSelect, onSelectSoldOut, isHeadingHidden }: Props) {
  const selected = variants.find((variant) => variant.id === selectedId);
  return (
    <Column gap="sm">
      {!isHeadingHidden && <Text variant="subheading">Size</Text>}
      <Row role="radiogroup" aria-label="Size" gap="sm" wrap>
        {variants.map((variant) => (
          <SizeOption
            key={variant.id}
            variant={variant}
            isSelected={variant === selected}
            onSelect={variant.stock === 0 ? onSelectSoldOut : onSelect}
          />
        ))}
      </Row>
      {selected && selected.stock <= LOW_STOCK_THRESHOLD && (
        <Text aria-live="polite" variant="caption" weight="semibold" color="danger">
          {selected.stock === 0 ? `Sold out in ${selected.size}` : `Only ${selected.stock} left in ${selected.size}`}
        </Text>
      )}
    </Column>
  );
}

type OptionProps = { variant: Variant; isSelected: boolean; onSelect?: (variant: Variant) => void };

function SizeOption({ variant, isSelected, onSelect }: OptionProps) {
  const rowWidth = useWindowDimensions().width - 2 * spacing.page;
  const minWidth = Math.floor((rowWidth + spacing.sm) / COLUMN_COUNT) - spacing.sm;
  const isSoldOut = variant.stock === 0;
  const unselectedColor = isSoldOut ? 'textMuted' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${formatSize(variant.size)}${isSoldOut ? ', sold out' : ''}`}
      disabled={!onSelect}
      haptic="selection"
      onPress={() => onSelect?.(variant)}
      style={[styles.option, { minWidth }, isSoldOut && styles.soldOut, isSelected && styles.selected]}
    >
      <Text
        variant="secondary"
        weight="semibold"
        color={isSelected ? 'textInverse' : unselectedColor}
        style={isSoldOut && styles.struck}
      >
        {variant.size}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  soldOut: { borderColor: colors.border, backgroundColor: colors.background },
  selected: { borderColor: colors.surfaceInverse, backgroundColor: colors.surfaceInverse },
  struck: { textDecorationLine: 'line-through' },
});
