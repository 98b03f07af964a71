import { StyleSheet } from 'react-native';

import type { ProductSummary } from '@/api/generated/api.schemas';
import { Row, Text } from '@/components/common';
import { spacing } from '@/styles/tokens';
import { formatMoney } from '@/utils/format';

type Props = { product: ProductSummary; isLarge?: boolean };

export function Price({ product: { priceMinor, previousPriceMinor }, isLarge }: Props) {
  return (
    <Row wrap align="baseline" style={styles.row}>
      <Text variant={isLarge ? 'heading' : 'secondary'} weight="bold" color={previousPriceMinor ? 'danger' : 'text'}>
        {formatMoney(priceMinor)}
      </Text>
      {!!previousPriceMinor && (
        <Text
          accessibilityHint="Previous price"
          variant={isLarge ? 'secondary' : 'caption'}
          color="textMuted"
          style={styles.previousPrice}
        >
          {formatMoney(previousPriceMinor)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  previousPrice: { textDecorationLine: 'line-through' },
});
