import type { Order, OrderLine } from '@/api/generated/api.schemas';
import { ItemRow } from '@/components/cart/ItemRow';
import { StoreName } from '@/components/cart/StoreName';
import { TotalRow } from '@/components/cart/TotalRow';
import { Column, Divider, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { countUnits, formatSizeAndQty } from '@/utils/cart';
import { toOptions } from '@/utils/labels';

const RETURN_LABELS = toOptions({ confirmed: 'Sent back', requested: 'Being returned' });

type Props = { order: Order };

export function OrderLines({ order }: Props) {
  const navigation = useAppNavigation();
  return (
    <Column gap="md">
      <StoreName store={order.store} />
      {order.lines.map((line) => {
        const returnLabel = getReturnLabel(line, order);
        return (
          <Touchable
            key={line.id}
            accessibilityLabel={[line.title, formatSizeAndQty(line), returnLabel].filter(Boolean).join(', ')}
            onPress={() => navigation.navigate('Product', { productId: line.product.id })}
          >
            <ItemRow
              imageUrl={line.product.thumbnailUrl}
              title={line.title}
              detail={formatSizeAndQty(line)}
              amountMinor={line.totalMinor}
            >
              {returnLabel !== '' && (
                <Text variant="caption" weight="semibold" color="success">
                  {returnLabel}
                </Text>
              )}
            </ItemRow>
          </Touchable>
        );
      })}
      <Divider />
      <TotalRow label={order.paidAt ? 'Total paid' : 'Total'} amountMinor={order.totalMinor} isProminent />
      {order.refundedMinor > 0 && <TotalRow label="Refunded to your card" amountMinor={order.refundedMinor} />}
    </Column>
  );
}

/** "Sent back", or "1 sent back · 1 being returned" when a return covers only some of the line's units. */
function getReturnLabel(line: OrderLine, { returns }: Order) {
  const labels = RETURN_LABELS.flatMap(({ value: status, label }) => {
    const items = returns.filter((orderReturn) => orderReturn.status === status).flatMap(({ items }) => items);
    const qty = countUnits(items.filter(({ lineId }) => lineId === line.id));
    if (qty === 0) return [];
    return qty === line.qty ? label : `${qty} ${label.toLowerCase()}`;
  });
  return labels.join(' · ');
}
