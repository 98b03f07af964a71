import { useMutation, useQuery } from '@tanstack/react-query';

import type { Order, StartReturnRequest } from '@/api/generated/api.schemas';
import { cancelOrder, getOrder, listOrders, requestReturn } from '@/api/generated/orders';
import { queryClient } from '@/api/queryClient';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';

/** A cart has at most this many lines, and so at most this many stores. */
const MAX_ORDERS_PER_CHECKOUT = 50;

const orderKeys = {
  all: ['orders'],
  list: ['orders', 'list'],
  byCheckout: (checkoutId: string) => ['orders', 'checkout', checkoutId],
  detail: (orderId: string) => ['orders', 'detail', orderId],
};

export function refreshOrders() {
  void queryClient.invalidateQueries({ queryKey: orderKeys.all });
}

export function useOrders() {
  return useCursorQuery({ queryKey: orderKeys.list, fetchPage: (cursor) => listOrders({ cursor }) });
}

export function useCheckoutOrders(checkoutId: string) {
  return useQuery({
    queryKey: orderKeys.byCheckout(checkoutId),
    queryFn: async () => (await listOrders({ checkoutId, limit: MAX_ORDERS_PER_CHECKOUT })).results,
  });
}

export function useOrder(orderId: string) {
  return useQuery({ queryKey: orderKeys.detail(orderId), queryFn: () => getOrder(orderId) });
}

function useOrderMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<Order>) {
  return useMutation({
    mutationFn,
    onSuccess: (order) => queryClient.setQueryData(orderKeys.detail(order.id), order),
    // A refusal usually means that the store has moved the order on.
    onSettled: refreshOrders,
  });
}

export function useCancelOrder(orderId: string) {
  return useOrderMutation(() => cancelOrder(orderId));
}

export function useRequestReturn(orderId: string) {
  return useOrderMutation((request: StartReturnRequest) => requestReturn(orderId, request));
}
