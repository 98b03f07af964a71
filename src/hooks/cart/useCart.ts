import { z } from 'zod';

import type { Cart, CartLine } from '@/api/generated/api.schemas';
import { getCart, setCartLine } from '@/api/generated/cart';
import { queryClient } from '@/api/queryClient';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { defineQueuedMutation } from '@/hooks/offline/mutationQueue';
import { defineOfflineQuery, useOfflineQuery } from '@/hooks/offline/offlineQuery';
import { useMutationQueueStore } from '@/stores/mutationQueueStore';
import { applyCartEdit } from '@/utils/cart';

export const cartQuery = defineOfflineQuery({
  name: 'cart',
  version: 1,
  schema: z.array(z.object({ variantId: z.string(), qty: z.number() })),
  fetchData: async (options) => (await getCart(options)).lines,
});

const enqueueCartLine = defineQueuedMutation<CartLine, Cart>({
  type: 'cart.setLine',
  describe: ({ product, qty }) =>
    qty === 0 ? `Remove ${product.title} from your cart` : `Put ${qty} × ${product.title} in your cart`,
  send: ({ variantId, qty }, options) => setCartLine({ variantId, qty }, options),
  getPendingUpdates: (line) => [cartQuery.createUpdate((lines) => applyCartEdit(lines, line))],
  getConfirmedUpdates: (cart) => [cartQuery.createUpdate(() => cart.lines)],
});

export function useCart() {
  return useOfflineQuery(cartQuery);
}

/** Whether cart edits or attributions are still on their way to the server. */
export function useIsCartSyncing() {
  const isOnline = useIsOnline();
  const hasEdits = useMutationQueueStore((state) =>
    state.pendingMutations.some(({ type }) => type.startsWith('cart.')),
  );
  return isOnline && hasEdits;
}

export function refreshCart() {
  void queryClient.invalidateQueries({ queryKey: cartQuery.queryKey });
}

export function setCartQty(line: CartLine, qty: number) {
  void enqueueCartLine({ ...line, qty });
}
