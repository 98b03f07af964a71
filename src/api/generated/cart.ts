/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { AttributionRequest, Cart, CartEditRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const recordAttribution = (
  attributionRequest: AttributionRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/attributions`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: attributionRequest },
    options,
  );
};
export const getCart = (options?: SecondParameter<typeof sendRequest<Cart>>) => {
  return sendRequest<Cart>({ url: `/cart`, method: 'GET' }, options);
};
export const setCartLine = (cartEditRequest: CartEditRequest, options?: SecondParameter<typeof sendRequest<Cart>>) => {
  return sendRequest<Cart>(
    { url: `/cart`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: cartEditRequest },
    options,
  );
};
export type RecordAttributionResult = NonNullable<Awaited<ReturnType<typeof recordAttribution>>>;
export type GetCartResult = NonNullable<Awaited<ReturnType<typeof getCart>>>;
export type SetCartLineResult = NonNullable<Awaited<ReturnType<typeof setCartLine>>>;
