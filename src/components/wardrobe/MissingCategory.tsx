import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Category, Season } from '@/api/generated/api.schemas';
import { Badge, GarmentTile, HorizontalScroll, ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSeasonalProducts } from '@/hooks/wardrobe/useSeasonalProducts';
import { colors, radii, spacing } from '@/styles/tokens';
import { formatCount, formatShortMoney } from '@/utils/format';
import { CATEGORY_PLURAL_LABELS } from '@/utils/labels';

import { CategoryIcon } from './CategoryIcon';

type Props = { category: Category; season: Season; ownedCount: number };

/** A gap in the wardrobe. Products that would fill it appear below it when the shop can be reached. */
export function MissingCategory({ category, season, ownedCount }: Props) {
  const navigation = useAppNavigation();
  const { data: products = [] } = useSeasonalProducts(category, season);
  return (
    <View>
      <ListRow
        title={CATEGORY_PLURAL_LABELS[category]}
        description={ownedCount > 0 ? `You have ${formatCount(ownedCount)}, none for ${season}` : 'You have none yet'}
        accessibilityLabel={`Shop ${CATEGORY_PLURAL_LABELS[category].toLowerCase()}`}
        hasDivider={false}
        leading={
          <View style={styles.emptyTile}>
            <CategoryIcon category={category} />
          </View>
        }
        trailing={<Badge label="Shop" icon="shopping-outline" tone="dark" />}
        onPress={() => navigation.navigate('ProductList', { category, season })}
      />
      {products.length > 0 && (
        <Animated.View entering={FadeIn}>
          <HorizontalScroll isInsidePageMargin>
            {products.map(({ id, title, thumbnailUrl, priceMinor }) => (
              <GarmentTile
                key={id}
                imageUrl={thumbnailUrl}
                accessibilityLabel={`${title}, ${formatShortMoney(priceMinor)}`}
                size={124}
                onPress={() => navigation.navigate('Product', { productId: id })}
              >
                <Badge label={formatShortMoney(priceMinor)} tone="overlay" style={styles.price} />
              </GarmentTile>
            ))}
          </HorizontalScroll>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyTile: {
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
  price: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
