import { useMutation, useQuery } from '@tanstack/react-query';
import { createURL } from 'expo-linking';

import type { AddressRequest, CartLine, Checkout } from '@/api/generated/api.schemas';
import { closeCheckout, getRememberedAddress, startCheckout } from '@/api/generated/checkout';
import { queryClient } from '@/api/queryClient';
import { refreshCart } from '@/hooks/cart/useCart';
import { triggerHaptic } from '@/services/haptics';
import { getServices } from '@/services/registry';
import { computeTotalMinor } from '@/utils/cart';

export const PAYMENT_RETURN_PATH = 'payment-return';
const RESULT_POLL_INTERVAL_MS = 3000;

export const checkoutKeys = {
  address: ['checkout', 'address'],
  result: (checkoutId: string) => ['checkout', 'result', checkoutId],
};

type Purchase = { address: AddressRequest; lines: CartLine[] };

export function useRememberedAddress() {
  return useQuery({ queryKey: checkoutKeys.address, queryFn: () => getRememberedAddress(), staleTime: Infinity });
}

/** Resolves once the shopper is back from the payment page. Status `open` means that the result is not known yet. */
async function payForCart({ address, lines }: Purchase): Promise<Checkout> {
  const appReturnUrl = createURL(PAYMENT_RETURN_PATH);
  const totalMinor = computeTotalMinor(lines);
  const { id, paymentUrl } = await startCheckout({ address, appReturnUrl, expectedTotalMinor: totalMinor });
  if (paymentUrl) await getServices().paymentBrowser.openPaymentPage(paymentUrl, appReturnUrl);
  // How the browser closed says nothing about the payment, and a failure here must not invite a second one.
  return closeCheckout(id).catch(() => ({ id, totalMinor, status: 'open', declineMessage: '' }));
}

export function usePayment() {
  return useMutation({
    mutationFn: payForCart,
    // The server stores the address only with an order, but a refused attempt must not lose it either.
    onMutate: ({ address }) => queryClient.setQueryData(checkoutKeys.address, { address }),
    onSuccess: (checkout) => queryClient.setQueryData(checkoutKeys.result(checkout.id), checkout),
    onError: () => {
      triggerHaptic('error');
      // Stock or prices may have changed.
      refreshCart();
    },
  });
}

/** Repeats the request to close the checkout until its status is final. */
export function useCheckoutResult(checkoutId: string) {
  return useQuery({
    queryKey: checkoutKeys.result(checkoutId),
    queryFn: () => closeCheckout(checkoutId),
    refetchInterval: ({ state }) => state.data?.status === 'open' && RESULT_POLL_INTERVAL_MS,
  });
}
