import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Category, Season } from '@/api/generated/api.schemas';
import { Badge, HorizontalScroll, ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useFontScale } from '@/hooks/common/useFontScale';
import { useSeasonalProducts } from '@/hooks/wardrobe/useSeasonalProducts';
import { colors, radii, spacing } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { CATEGORY_PLURAL_LABELS } from '@/utils/labels';

import { CategoryIcon } from './CategoryIcon';
import { ProductTile } from './ProductTile';

/** At the default text size. */
const TILE_WIDTH = 120;

type Props = { category: Category; season: Season; ownedCount: number };

/** A gap in the wardrobe. Products that would fill it appear below it when the shop can be reached. */
export function MissingCategory({ category, season, ownedCount }: Props) {
  const navigation = useAppNavigation();
  const { data: products = [] } = useSeasonalProducts(category, season);
  const tileWidth = TILE_WIDTH * useFontScale();
  return (
    <View>
      <ListRow
        title={CATEGORY_PLURAL_LABELS[category]}
        description={ownedCount > 0 ? `You have ${formatCount(ownedCount)}, none for ${season}` : 'None yet'}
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
            {products.map((product) => (
              <ProductTile
                key={product.id}
                product={product}
                width={tileWidth}
                onPress={() => navigation.navigate('Product', { productId: product.id })}
              />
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
});
