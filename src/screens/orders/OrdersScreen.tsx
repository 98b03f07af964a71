import ordersIllustration from '@assets/illustrations/orders.webp';
import { EmptyState, PaginatedList, Screen, SkeletonGrid } from '@/components/common';
import { OrderCard } from '@/components/orders/OrderCard';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { useOrders } from '@/hooks/orders/useOrders';

const CARD_ASPECT_RATIO = 1.7;

export function OrdersScreen() {
  const openTab = useOpenTab();
  const orders = useOrders();
  return (
    <Screen title="Orders">
      <PaginatedList
        query={orders}
        renderItem={(order) => <OrderCard order={order} />}
        keyExtractor={(order) => order.id}
        skeleton={<SkeletonGrid columnCount={1} aspectRatio={CARD_ASPECT_RATIO} />}
        empty={
          <EmptyState
            illustration={ordersIllustration}
            title="No orders yet"
            message="What you buy shows up here, with tracking all the way to your door."
            action={{ label: 'Browse the shop', onPress: () => openTab('Shop') }}
          />
        }
      />
    </Screen>
  );
}
