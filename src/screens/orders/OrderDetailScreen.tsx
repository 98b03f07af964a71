import { Button, Column, Divider, QueryView, Screen, ScrollContent, Skeleton, SkeletonRows } from '@/components/common';
import { CancelOrderButton } from '@/components/orders/CancelOrderButton';
import { InfoCard } from '@/components/orders/InfoCard';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderStatusCard } from '@/components/orders/OrderStatusCard';
import { ParcelCard } from '@/components/orders/ParcelCard';
import { ReturnAddressCard } from '@/components/orders/ReturnAddressCard';
import { TrackingTimeline } from '@/components/orders/TrackingTimeline';
import { useOrder } from '@/hooks/orders/useOrders';
import type { RootScreenProps } from '@/types/navigation';
import { formatAddress } from '@/utils/addresses';

export function OrderDetailScreen({ navigation, route }: RootScreenProps<'OrderDetail'>) {
  const { orderId } = route.params;
  const query = useOrder(orderId);

  function renderFooter() {
    if (query.data?.status === 'pending_payment') {
      return <Button label="Finish paying" onPress={() => navigation.replace('Checkout')} />;
    }
    return (
      query.data?.canRequestReturn && (
        <Button
          label="Request return"
          variant="secondary"
          icon="arrow-u-left-top"
          onPress={() => navigation.navigate('Return', { orderId })}
        />
      )
    );
  }

  return (
    <Screen title={query.data ? `Order ${query.data.number}` : 'Order'} footer={renderFooter()}>
      <QueryView query={query} skeleton={<OrderSkeleton />}>
        {(order) => (
          <ScrollContent onRefresh={query.refetch}>
            <OrderStatusCard order={order} />
            {order.status === 'return_requested' && <ReturnAddressCard address={order.returnAddress} />}
            <TrackingTimeline order={order} />
            <ParcelCard order={order} />
            <Divider />
            <OrderLines order={order} />
            {order.address && (
              <InfoCard icon="map-marker-outline" title={order.address.name} text={formatAddress(order.address)} />
            )}
            {order.status === 'paid' && <CancelOrderButton order={order} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function OrderSkeleton() {
  return (
    <Column gap="md">
      <Column hasPageMargin>
        <Skeleton height={88} />
      </Column>
      <SkeletonRows rowCount={3} imageSize={24} isImageRound />
      <SkeletonRows rowCount={2} imageSize={64} />
    </Column>
  );
}
