import { z } from 'zod';

import type { Cart, CartLine } from '@/api/generated/api.schemas';
import { getCart, setCartLine } from '@/api/generated/cart';
import { queryClient } from '@/api/queryClient';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { defineQueuedMutation } from '@/hooks/offline/mutationQueue';
import { defineOfflineQuery, useOfflineQuery } from '@/hooks/offline/offlineQuery';
import { useMutationQueueStore } from '@/stores/mutationQueueStore';
import { showToast } from '@/stores/toastStore';
import { applyCartEdit, createCartLine, MAX_LINE_QTY, type SizeChoice } from '@/utils/cart';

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

/** Adds `line` to any units of its size in the cart, up to the stock. Returns the number of units added. */
export function addCartUnits(line: CartLine) {
  const currentQty = cartQuery.getData()?.find(({ variantId }) => variantId === line.variantId)?.qty ?? 0;
  const addedQty = Math.max(0, Math.min(line.qty, line.stock - currentQty, MAX_LINE_QTY - currentQty));
  if (addedQty > 0) setCartQty(line, currentQty + addedQty);
  return addedQty;
}

export function changeCartSize(line: CartLine, choice: SizeChoice) {
  if (choice.variant.id === line.variantId) return;
  setCartQty(line, 0);
  addCartUnits(createCartLine(choice, line.qty));
}

export function removeCartLine(line: CartLine) {
  setCartQty(line, 0);
  const action = { label: 'Undo', onPress: () => setCartQty(line, line.qty) };
  showToast('Removed from your cart', { kind: 'info', action });
}
