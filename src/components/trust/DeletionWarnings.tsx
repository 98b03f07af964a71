import type { DeletionSummary } from '@/api/generated/api.schemas';
import { Card, Column, GarmentTile, IconCircle, ListRow, SectionHeader, Text } from '@/components/common';
import { ORDER_STATUSES } from '@/components/orders/orderStatuses';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { formatMoney, formatPlural } from '@/utils/format';

const THUMBNAIL_SIZE = 48;

type Props = { summary: DeletionSummary };

/** The money and the orders that the user would leave behind. */
export function DeletionWarnings({ summary: { openOrders, availableMinor, pendingMinor } }: Props) {
  const navigation = useAppNavigation();
  const unpaidMinor = availableMinor + pendingMinor;
  if (unpaidMinor <= 0 && openOrders.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeader title="Before you go" />
      {unpaidMinor > 0 && (
        <Card fill="accentSubtle">
          <Text variant="secondary">{`You'll lose ${formatMoney(unpaidMinor)} of earnings you haven't withdrawn.`}</Text>
          <ListRow
            title={`${formatMoney(availableMinor)} available`}
            description={`${formatMoney(pendingMinor)} pending`}
            leading={<IconCircle icon="wallet-outline" size={THUMBNAIL_SIZE} />}
            hasDivider={false}
            onPress={() => navigation.navigate('Earnings')}
          />
        </Card>
      )}
      {openOrders.length > 0 && (
        <Card fill="accentSubtle">
          <Text variant="secondary">
            {`You have ${formatPlural(openOrders.length, 'open order')}. Deliveries and refunds still go ahead, but you won't be able to track them or start a return in Twirl.`}
          </Text>
          {openOrders.map(({ id, number, status, store, lines }) => (
            <ListRow
              key={id}
              title={store.name}
              description={`${ORDER_STATUSES[status].label} · ${number}`}
              leading={
                <GarmentTile imageUrl={lines[0]?.product.thumbnailUrl} accessibilityLabel="" size={THUMBNAIL_SIZE} />
              }
              hasDivider={false}
              onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
