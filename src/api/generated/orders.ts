/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { ListOrdersParams, Order, PaginatedOrderList, StartReturnRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listOrders = (
  params?: ListOrdersParams,
  options?: SecondParameter<typeof sendRequest<PaginatedOrderList>>,
) => {
  return sendRequest<PaginatedOrderList>({ url: `/orders`, method: 'GET', params }, options);
};
export const getOrder = (id: string, options?: SecondParameter<typeof sendRequest<Order>>) => {
  return sendRequest<Order>({ url: `/orders/${id}`, method: 'GET' }, options);
};
export const cancelOrder = (id: string, options?: SecondParameter<typeof sendRequest<Order>>) => {
  return sendRequest<Order>({ url: `/orders/${id}/cancel`, method: 'POST' }, options);
};
export const requestReturn = (
  id: string,
  startReturnRequest: StartReturnRequest,
  options?: SecondParameter<typeof sendRequest<Order>>,
) => {
  return sendRequest<Order>(
    {
      url: `/orders/${id}/return`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: startReturnRequest,
    },
    options,
  );
};
export type ListOrdersResult = NonNullable<Awaited<ReturnType<typeof listOrders>>>;
export type GetOrderResult = NonNullable<Awaited<ReturnType<typeof getOrder>>>;
export type CancelOrderResult = NonNullable<Awaited<ReturnType<typeof cancelOrder>>>;
export type RequestReturnResult = NonNullable<Awaited<ReturnType<typeof requestReturn>>>;
