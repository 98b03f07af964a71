import type { ReactNode } from 'react';

import { Column, GarmentTile, Row, Text } from '@/components/common';
import { formatMoney } from '@/utils/format';

const IMAGE_SIZE = 64;

type Props = {
  imageUrl: string | null;
  title: string;
  detail: string;
  amountMinor?: number;
  /** Shown below the detail. */
  children?: ReactNode;
  trailing?: ReactNode;
};

/** A product's image, title and amount in one row. */
export function ItemRow({ imageUrl, title, detail, amountMinor, children, trailing }: Props) {
  return (
    <Row gap="md">
      <GarmentTile imageUrl={imageUrl} accessibilityLabel="" size={IMAGE_SIZE} />
      <Column flex={1}>
        <Text variant="secondary" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
        {children}
      </Column>
      {amountMinor !== undefined && (
        <Text variant="secondary" weight="semibold">
          {formatMoney(amountMinor)}
        </Text>
      )}
      {trailing}
    </Row>
  );
}
