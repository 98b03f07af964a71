import { StyleSheet } from 'react-native';

import type { CartLine } from '@/api/generated/api.schemas';
import { Column, GarmentTile, Icon, IconButton, Row, Text, Touchable } from '@/components/common';
import { removeCartLine } from '@/hooks/cart/cartActions';
import { setCartQty } from '@/hooks/cart/useCart';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { computeTotalMinor, countAddableUnits, formatSize, getStockProblem } from '@/utils/cart';
import { formatMoney } from '@/utils/format';

import { ChangeSizeSheet } from './ChangeSizeSheet';
import { QuantityStepper } from './QuantityStepper';

export const CART_IMAGE_WIDTH = 88;
const LARGE_TEXT_IMAGE_WIDTH = 56;
const CART_IMAGE_ASPECT_RATIO = 0.88;

type Props = {
  line: CartLine;
  /** The lines of the same store, because a drop's limit spans its sizes. */
  storeLines: CartLine[];
};

export function CartLineRow({ line, storeLines }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { product } = line;
  const problem = getStockProblem(line);

  return (
    <Row gap="md" align="flex-start">
      <GarmentTile
        imageUrl={product.thumbnailUrl}
        accessibilityLabel={product.title}
        size={isLargeText ? LARGE_TEXT_IMAGE_WIDTH : CART_IMAGE_WIDTH}
        aspectRatio={CART_IMAGE_ASPECT_RATIO}
        onPress={line.isAvailable ? () => navigation.navigate('Product', { productId: product.id }) : undefined}
      />
      <Column flex={1} gap="xs">
        <Text variant="secondary" weight="semibold" numberOfLines={2} style={styles.title}>
          {product.title}
        </Text>
        {line.stock === 0 && (
          <Text variant="secondary" color="textSecondary">
            {formatSize(line.size)}
          </Text>
        )}
        <Row wrap style={styles.priceRow}>
          <Text weight="bold">{formatMoney(computeTotalMinor([line]))}</Text>
          {problem && (
            <Text variant="secondary" weight="semibold" color="danger">
              {problem}
            </Text>
          )}
          {!problem && line.qty > 1 && (
            <Text variant="caption" color="textSecondary">
              {formatMoney(product.priceMinor)} each
            </Text>
          )}
        </Row>
        {line.isAvailable && <LineControls line={line} storeLines={storeLines} />}
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        accessibilityLabel={`Remove ${product.title}`}
        onPress={() => removeCartLine(line)}
        style={styles.removeButton}
      />
    </Row>
  );
}

function LineControls({ line, storeLines }: Props) {
  const sizeSheet = useSheet();
  const isSoldOut = line.stock === 0;
  const sizeLabel = isSoldOut ? 'Choose another size' : formatSize(line.size);

  return (
    <Row gap="sm" wrap style={styles.controls}>
      <Touchable
        accessibilityLabel={`${sizeLabel}, ${line.product.title}`}
        onPress={sizeSheet.open}
        style={styles.sizeButton}
      >
        <Text variant="secondary" weight="semibold" numberOfLines={1}>
          {sizeLabel}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {!isSoldOut && (
        <QuantityStepper
          itemName={line.product.title}
          value={line.qty}
          maximum={line.qty + countAddableUnits(line, storeLines)}
          onChange={(qty) => setCartQty(line, qty)}
        />
      )}
      <ChangeSizeSheet {...sizeSheet.props} line={line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: spacing.xxl },
  priceRow: { columnGap: spacing.sm },
  removeButton: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
  controls: { marginTop: spacing.xs },
  sizeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
});
