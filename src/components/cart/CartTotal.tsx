import type { CartLine } from '@/api/generated/api.schemas';
import { Column, Text } from '@/components/common';
import { computeTotalMinor } from '@/utils/cart';

import { TotalRow } from './TotalRow';

type Props = { lines: CartLine[] };

export function CartTotal({ lines }: Props) {
  return (
    <Column>
      <TotalRow label="Total" amountMinor={computeTotalMinor(lines)} isProminent />
      <Text variant="caption" color="textSecondary">
        VAT and delivery included
      </Text>
    </Column>
  );
}
