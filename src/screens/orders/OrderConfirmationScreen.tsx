import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import cartIllustration from '@assets/illustrations/cart.webp';
import dropsIllustration from '@assets/illustrations/drops.webp';
import successIllustration from '@assets/illustrations/success.webp';
import type { Checkout } from '@/api/generated/api.schemas';
import { Button, Column, EmptyState, QueryView, Screen, ScrollContent, Skeleton, Text } from '@/components/common';
import { ORDER_CARD_HEIGHT, OrderCard } from '@/components/orders/OrderCard';
import { refreshCart } from '@/hooks/cart/useCart';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { useCheckoutResult } from '@/hooks/orders/useCheckout';
import { refreshOrders, useCheckoutOrders } from '@/hooks/orders/useOrders';
import { triggerHaptic } from '@/services/haptics';
import { durationsMs } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatMoney } from '@/utils/format';

export function OrderConfirmationScreen({ navigation, route }: RootScreenProps<'OrderConfirmation'>) {
  const { data: checkout } = useCheckoutResult(route.params.checkoutId);

  if (checkout?.status === 'paid') return <PaidCheckout checkout={checkout} />;
  return (
    <Screen title="Payment">
      {checkout?.status === 'expired' ? (
        <EmptyState
          illustration={cartIllustration}
          title="Payment not completed"
          message={`${checkout.declineMessage} You haven't been charged, and your cart is as you left it.`.trim()}
          action={{ label: 'Back to cart', onPress: () => navigation.replace('Cart') }}
        />
      ) : (
        <EmptyState
          illustration={dropsIllustration}
          title="Checking your payment"
          message="There's no need to pay again. This page updates as soon as we know, and we'll email you if it went through."
          secondaryAction={{ label: 'Keep browsing', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function PaidCheckout({ checkout }: { checkout: Checkout }) {
  const openTab = useOpenTab();
  const orders = useCheckoutOrders(checkout.id);

  useEffect(() => {
    triggerHaptic('success');
    // The socket event does the same, but a phone drops the socket while the payment page is in front.
    refreshCart();
    refreshOrders();
  }, []);

  return (
    <Screen title="Order confirmed" footer={<Button label="Keep shopping" onPress={() => openTab('Shop')} />}>
      <ScrollContent>
        <Column align="center" gap="xs">
          <Animated.View entering={ZoomIn.duration(durationsMs.normal)}>
            <Image
              source={successIllustration}
              accessibilityLabel=""
              contentFit="contain"
              style={styles.illustration}
            />
          </Animated.View>
          <Text role="heading" variant="title">
            Thank you!
          </Text>
          <Text variant="secondary" color="textSecondary" align="center" style={styles.message}>
            {`You paid ${formatMoney(checkout.totalMinor)}. We're emailing your receipt, and everything joins your wardrobe on delivery.`}
          </Text>
        </Column>
        <QueryView query={orders} skeleton={<Skeleton height={ORDER_CARD_HEIGHT} />}>
          {(loadedOrders) => loadedOrders.map((order) => <OrderCard key={order.id} order={order} />)}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 160, height: 136 },
  message: { maxWidth: 320 },
});
