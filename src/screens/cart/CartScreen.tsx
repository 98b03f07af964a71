import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { CartLine, Store } from '@/api/generated/api.schemas';
import { CART_IMAGE_WIDTH, CartLineRow } from '@/components/cart/CartLineRow';
import { CartTotal } from '@/components/cart/CartTotal';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { StoreName } from '@/components/cart/StoreName';
import { TotalRow } from '@/components/cart/TotalRow';
import {
  AnimatedListItem,
  Button,
  Divider,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SkeletonRows,
  Text,
} from '@/components/common';
import { refreshCart, useCart } from '@/hooks/cart/useCart';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { computeTotalMinor, groupByStore } from '@/utils/cart';

export function CartScreen({ navigation }: RootScreenProps<'Cart'>) {
  const cart = useCart();
  // Prices and stock change without an event.
  useEffect(refreshCart, []);
  const footer = !!cart.data?.length && (
    <>
      <CartTotal lines={cart.data} />
      <Button label="Checkout" onPress={() => navigation.navigate('Checkout')} />
    </>
  );

  return (
    <Screen title="Cart" footer={footer}>
      <QueryView
        query={cart}
        skeleton={<SkeletonRows rowCount={4} imageSize={CART_IMAGE_WIDTH} />}
        empty={<EmptyCart />}
      >
        {(lines) => (
          <ScrollContent onRefresh={cart.refetch}>
            {groupByStore(lines).map((group) => (
              <StoreSection key={group.store.id} {...group} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function StoreSection({ store, lines }: { store: Store; lines: CartLine[] }) {
  return (
    <AnimatedListItem style={styles.section}>
      <Row justify="space-between" wrap style={styles.heading}>
        <StoreName store={store} />
        <Text variant="caption" color="textSecondary">
          {store.returnDays}-day returns
        </Text>
      </Row>
      {lines.map((line) => (
        <AnimatedListItem key={line.variantId}>
          <CartLineRow line={line} storeLines={lines} />
        </AnimatedListItem>
      ))}
      <Divider />
      <TotalRow label="Store total" amountMinor={computeTotalMinor(lines)} />
    </AnimatedListItem>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.md },
  section: { gap: spacing.lg, paddingVertical: spacing.sm },
});
