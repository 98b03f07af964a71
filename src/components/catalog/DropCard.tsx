import { StyleSheet, View } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { DropReminderButton } from '@/components/alerts/AlertButtons';
import { Badge, Button, Column, GarmentTile, Row, Text, Touchable } from '@/components/common';
import { useSalePhase } from '@/hooks/catalog/useDropClock';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { colors, radii, spacing } from '@/styles/tokens';
import { type Drop, formatDropStart } from '@/utils/drops';
import { formatMoney, formatPlural } from '@/utils/format';

import { Countdown } from './Countdown';
import { Price } from './Price';

const IMAGE_SIZE = 136;
const LARGE_TEXT_IMAGE_SIZE = 96;

type Props = { drop: Drop<Product> };

export function DropCard({ drop }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isLive = useSalePhase(drop) === 'on_sale';
  const unitCount = drop.variants.reduce((total, variant) => total + variant.stock, 0);
  const openProduct = () => navigation.push('Product', { productId: drop.id });
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel={drop.title}
        accessibilityHint={`${drop.brand}, ${formatMoney(drop.priceMinor)}`}
        onPress={openProduct}
        style={styles.summary}
      >
        <Column flex={1} gap="md" align="flex-start" style={styles.details}>
          {isLive ? (
            <Badge tone="accent" icon="lightning-bolt" label="Live now" />
          ) : (
            <Badge tone="overlay" icon="calendar-blank-outline" label={formatDropStart(drop)} />
          )}
          <Column gap="xs" style={styles.titles}>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {drop.brand}
            </Text>
            <Text variant="heading" numberOfLines={3}>
              {drop.title}
            </Text>
            <Price product={drop} />
          </Column>
        </Column>
        <GarmentTile
          imageUrl={drop.thumbnailUrl}
          accessibilityLabel=""
          size={isLargeText ? LARGE_TEXT_IMAGE_SIZE : IMAGE_SIZE}
          aspectRatio={0.85}
        />
      </Touchable>
      <Row justify="space-between" gap="sm" wrap style={styles.footer}>
        {isLive ? (
          <>
            <Text variant="subheading" color="textInverse">
              {unitCount > 0 ? `${formatPlural(unitCount, 'piece')} left` : 'Sold out'}
            </Text>
            <Button label={unitCount > 0 ? 'Shop now' : 'View'} size="small" onPress={openProduct} />
          </>
        ) : (
          <>
            <Countdown drop={drop} />
            <DropReminderButton product={drop} size="small" />
          </>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingVertical: spacing.xs },
  details: { paddingVertical: spacing.sm },
  titles: { alignSelf: 'stretch' },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.surfaceInverse },
});
