import type { ProductSummary } from '@/api/generated/api.schemas';
import { Column, GarmentTile, Text } from '@/components/common';
import { formatShortMoney } from '@/utils/format';

type Props = {
  product: ProductSummary;
  onPress: () => void;
  /** Leave undefined outside a selection mode. */
  isSelected?: boolean;
  /** In points. Defaults to the parent's width. */
  width?: number;
};

/** A product's cut-out above its title and price. */
export function ProductTile({ product: { title, thumbnailUrl, priceMinor }, width, ...tileProps }: Props) {
  return (
    <Column gap="xs" style={{ width }}>
      <GarmentTile imageUrl={thumbnailUrl} accessibilityLabel={title} {...tileProps} />
      <Column>
        <Text aria-hidden variant="caption" color="textSecondary" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" weight="semibold">
          {formatShortMoney(priceMinor)}
        </Text>
      </Column>
    </Column>
  );
}
