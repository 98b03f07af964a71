/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Checkout, RememberedAddress, StartCheckoutRequest, StartedCheckout } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const startCheckout = (
  startCheckoutRequest: StartCheckoutRequest,
  options?: SecondParameter<typeof sendRequest<StartedCheckout>>,
) => {
  return sendRequest<StartedCheckout>(
    { url: `/checkout`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: startCheckoutRequest },
    options,
  );
};
/**
 * Expire the payment page unless it was paid, and return the final status.
 */
export const closeCheckout = (id: string, options?: SecondParameter<typeof sendRequest<Checkout>>) => {
  return sendRequest<Checkout>({ url: `/checkout/${id}/close`, method: 'POST' }, options);
};
export const getRememberedAddress = (options?: SecondParameter<typeof sendRequest<RememberedAddress>>) => {
  return sendRequest<RememberedAddress>({ url: `/checkout/address`, method: 'GET' }, options);
};
export type StartCheckoutResult = NonNullable<Awaited<ReturnType<typeof startCheckout>>>;
export type CloseCheckoutResult = NonNullable<Awaited<ReturnType<typeof closeCheckout>>>;
export type GetRememberedAddressResult = NonNullable<Awaited<ReturnType<typeof getRememberedAddress>>>;
