import { StyleSheet } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { Price } from '@/components/catalog/Price';
import { Badge, Column, Icon, Row, Text } from '@/components/common';
import { formatMoney } from '@/utils/format';
import { CATEGORY_LABELS, GENDER_LABELS, SEASON_LABELS } from '@/utils/labels';
import { computeDiscountPercent, isSoldOut } from '@/utils/products';

type Props = { product: Product };

export function ProductHeading({ product }: Props) {
  const { store, title, category, gender, season, previousPriceMinor } = product;
  const discountPercent = computeDiscountPercent(product);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.storeName}>
          {store.name}
        </Text>
        {store.verified && (
          <>
            <Icon name="check-decagram" size={16} color="success" />
            <Text variant="caption" weight="medium" color="success" numberOfLines={1}>
              Verified store
            </Text>
          </>
        )}
      </Row>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {[CATEGORY_LABELS[category], GENDER_LABELS[gender], SEASON_LABELS[season]].join(' · ')}
      </Text>
      <Row gap="sm" wrap>
        <Price product={product} isLarge />
        {discountPercent > 0 && <Badge tone="danger" label={`−${discountPercent}%`} />}
        {isSoldOut(product) && <Badge label="Sold out" />}
      </Row>
      {!!previousPriceMinor && (
        <Text variant="caption" color="textMuted">
          Lowest price in the previous 30 days: {formatMoney(previousPriceMinor)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  storeName: { flexShrink: 1 },
});
