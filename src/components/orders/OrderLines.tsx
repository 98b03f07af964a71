import type { Order, OrderLine } from '@/api/generated/api.schemas';
import { ItemRow } from '@/components/cart/ItemRow';
import { StoreName } from '@/components/cart/StoreName';
import { TotalRow } from '@/components/cart/TotalRow';
import { Column, Divider, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { formatSizeAndQty } from '@/utils/cart';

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
              {returnLabel && (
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

function getReturnLabel(line: OrderLine, order: Order) {
  const lineReturn = order.returns.find(({ status, lineIds }) => status !== 'rejected' && lineIds.includes(line.id));
  if (!lineReturn) return null;
  return lineReturn.status === 'confirmed' ? 'Sent back' : 'Being returned';
}
