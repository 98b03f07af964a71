import type { ReactNode } from 'react';

import { Column, GarmentTile, Row, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const amount = amountMinor !== undefined && (
    <Text variant="secondary" weight="semibold">
      {formatMoney(amountMinor)}
    </Text>
  );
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
        {isLargeText && amount}
        {children}
      </Column>
      {!isLargeText && amount}
      {trailing}
    </Row>
  );
}
