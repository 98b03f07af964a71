import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/generated/api.schemas';
import { Badge, GarmentTile, IconCircle, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { spacing } from '@/styles/tokens';
import { getSalePhase } from '@/utils/drops';
import { formatMoney } from '@/utils/format';
import { computeDiscountPercent, toSelectionItem } from '@/utils/products';
import { canTryOn } from '@/utils/tryOnSlots';

import { Price } from './Price';

export const PRODUCT_TILE_ASPECT_RATIO = 6 / 7;
const TRY_ON_ICON_SIZE = 36;

type Props = { product: ProductSummary };

export function ProductCard({ product }: Props) {
  const navigation = useAppNavigation();
  const startTryOn = useStartTryOn();
  const isLargeText = useIsLargeText();
  const { id, title, brand, priceMinor, thumbnailUrl } = product;
  return (
    <View>
      <Touchable
        accessibilityLabel={title}
        accessibilityHint={`${brand}, ${formatMoney(priceMinor)}`}
        onPress={() => navigation.push('Product', { productId: id })}
      >
        <GarmentTile imageUrl={thumbnailUrl} accessibilityLabel="" aspectRatio={PRODUCT_TILE_ASPECT_RATIO}>
          <ProductBadge product={product} />
        </GarmentTile>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.brand}>
          {brand}
        </Text>
        <Text variant="secondary" weight="medium" numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </Text>
        <Price product={product} />
      </Touchable>
      {canTryOn(product.category) && (
        <View style={styles.tileOverlay}>
          <Touchable
            accessibilityLabel={`Try on ${title}`}
            onPress={() => startTryOn([toSelectionItem(product)])}
            style={styles.tryOnButton}
          >
            <IconCircle icon="auto-fix" size={TRY_ON_ICON_SIZE} fill="surfaceTranslucent" />
          </Touchable>
        </View>
      )}
    </View>
  );
}

function ProductBadge({ product }: Props) {
  if (product.isDrop) {
    const label = getSalePhase(product) === 'on_sale' ? 'Limited drop' : 'Upcoming drop';
    return <Badge tone="dark" label={label} style={styles.badge} />;
  }
  const discountPercent = computeDiscountPercent(product);
  return discountPercent > 0 && <Badge tone="overlay" label={`−${discountPercent}%`} style={styles.badge} />;
}

const styles = StyleSheet.create({
  brand: { marginTop: spacing.sm },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  tileOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: PRODUCT_TILE_ASPECT_RATIO,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  tryOnButton: { padding: 6 },
});
