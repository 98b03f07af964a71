import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { cartQuery, refreshCart } from '@/hooks/cart/useCart';
import { useSocketEvent, useSocketReconnect } from '@/hooks/common/useSocket';
import { refreshEarnings } from '@/hooks/earnings/useEarnings';

import { checkoutKeys } from './useCheckout';
import { refreshOrders } from './useOrders';

/** Keeps the cart cached for offline use, and orders and earnings up to date. */
export function useOrdersSession() {
  useQuery(cartQuery.options);

  useSocketEvent('order:tracking', ({ checkoutId, status }) => {
    void queryClient.invalidateQueries({ queryKey: checkoutKeys.result(checkoutId) });
    refreshOrders();
    if (status === 'paid') refreshCart();
  });
  useSocketEvent('notification:new', ({ kind }) => {
    if (kind === 'earnings') void refreshEarnings();
  });
  useSocketReconnect(() => {
    refreshOrders();
    refreshCart();
    void refreshEarnings();
  });
}
