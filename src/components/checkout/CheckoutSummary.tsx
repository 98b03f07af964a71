import type { CartLine } from '@/api/generated/api.schemas';
import { CartTotal } from '@/components/cart/CartTotal';
import { ItemRow } from '@/components/cart/ItemRow';
import { Column, Divider, SectionHeader, Text } from '@/components/common';
import { computeTotalMinor, formatSizeAndQty, getStockProblem, groupByStore } from '@/utils/cart';

type Props = { lines: CartLine[]; onEdit: () => void };

export function CheckoutSummary({ lines, onEdit }: Props) {
  const parcels = groupByStore(lines);
  return (
    <Column>
      <SectionHeader title="Order summary" action={{ label: 'Edit cart', onPress: onEdit }} />
      <Column gap="lg">
        {parcels.map((parcel, index) => (
          <Column key={parcel.store.id} gap="sm">
            <Text variant="caption" weight="medium" color="textSecondary">
              {parcels.length > 1 ? `Parcel ${index + 1} from` : 'From'} {parcel.store.name} · {parcel.store.returnDays}
              -day returns
            </Text>
            {parcel.lines.map((line) => (
              <SummaryLine key={line.variantId} line={line} />
            ))}
          </Column>
        ))}
        <Divider />
        <CartTotal lines={lines} />
      </Column>
    </Column>
  );
}

function SummaryLine({ line }: { line: CartLine }) {
  const problem = getStockProblem(line);
  return (
    <ItemRow
      imageUrl={line.product.thumbnailUrl}
      title={line.product.title}
      detail={formatSizeAndQty(line)}
      amountMinor={computeTotalMinor([line])}
    >
      {problem && (
        <Text variant="caption" weight="semibold" color="danger">
          {problem}
        </Text>
      )}
    </ItemRow>
  );
}
