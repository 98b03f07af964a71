import { Column, GarmentTile, Row, Text } from '@/components/common';
import { formatMoney } from '@/utils/format';
import type { TaggedItem } from '@/utils/lookDraft';

const TILE_SIZES = { small: 68, large: 116 };

type Props = { item: TaggedItem; size?: keyof typeof TILE_SIZES };

export function TaggedItemSummary({ item: { product, isSimilar }, size = 'small' }: Props) {
  const isLarge = size === 'large';
  return (
    <Row gap={isLarge ? 'lg' : 'md'}>
      <GarmentTile imageUrl={product.thumbnailUrl} accessibilityLabel="" size={TILE_SIZES[size]} />
      <Column flex={1} gap={isLarge ? 'xs' : undefined}>
        <Text variant={isLarge ? 'secondary' : 'caption'} color="textSecondary" numberOfLines={1}>
          {isSimilar ? `Similar · ${product.brand}` : product.brand}
        </Text>
        <Text variant={isLarge ? 'subheading' : 'secondary'} numberOfLines={isLarge ? 3 : 1}>
          {product.title}
        </Text>
        <Text variant={isLarge ? 'heading' : 'secondary'} weight="bold">
          {formatMoney(product.priceMinor)}
        </Text>
      </Column>
    </Row>
  );
}
