/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  CsvFeedRequest,
  ImportSummary,
  ListStoreOrdersParams,
  ListStoreProductsParams,
  PaginatedStoreOrderList,
  PaginatedStoreProductList,
  ProductFeedRequest,
  ShipmentEventRequest,
  StoreNoteRequest,
  StoreOrder,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listStoreOrders = (
  params?: ListStoreOrdersParams,
  options?: SecondParameter<typeof sendRequest<PaginatedStoreOrderList>>,
) => {
  return sendRequest<PaginatedStoreOrderList>({ url: `/store/orders`, method: 'GET', params }, options);
};
export const getStoreOrder = (id: string, options?: SecondParameter<typeof sendRequest<StoreOrder>>) => {
  return sendRequest<StoreOrder>({ url: `/store/orders/${id}`, method: 'GET' }, options);
};
export const cancelStoreOrder = (
  id: string,
  storeNoteRequest: StoreNoteRequest,
  options?: SecondParameter<typeof sendRequest<StoreOrder>>,
) => {
  return sendRequest<StoreOrder>(
    {
      url: `/store/orders/${id}/cancel`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: storeNoteRequest,
    },
    options,
  );
};
export const confirmStoreReturn = (id: string, options?: SecondParameter<typeof sendRequest<StoreOrder>>) => {
  return sendRequest<StoreOrder>({ url: `/store/orders/${id}/return/confirm`, method: 'POST' }, options);
};
export const rejectStoreReturn = (
  id: string,
  storeNoteRequest: StoreNoteRequest,
  options?: SecondParameter<typeof sendRequest<StoreOrder>>,
) => {
  return sendRequest<StoreOrder>(
    {
      url: `/store/orders/${id}/return/reject`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: storeNoteRequest,
    },
    options,
  );
};
export const addStoreTrackingEvent = (
  id: string,
  shipmentEventRequest: ShipmentEventRequest,
  options?: SecondParameter<typeof sendRequest<StoreOrder>>,
) => {
  return sendRequest<StoreOrder>(
    {
      url: `/store/orders/${id}/tracking`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: shipmentEventRequest,
    },
    options,
  );
};
export const listStoreProducts = (
  params?: ListStoreProductsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedStoreProductList>>,
) => {
  return sendRequest<PaginatedStoreProductList>({ url: `/store/products`, method: 'GET', params }, options);
};
export const importStoreProducts = (
  productFeedRequest: ProductFeedRequest,
  options?: SecondParameter<typeof sendRequest<ImportSummary>>,
) => {
  return sendRequest<ImportSummary>(
    {
      url: `/store/products`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: productFeedRequest,
    },
    options,
  );
};
export const importStoreProductsCsv = (
  csvFeedRequest: CsvFeedRequest,
  options?: SecondParameter<typeof sendRequest<ImportSummary>>,
) => {
  const formData = new FormData();
  formData.append(`file`, csvFeedRequest.file);

  return sendRequest<ImportSummary>(
    { url: `/store/products/csv`, method: 'POST', headers: { 'Content-Type': 'multipart/form-data' }, data: formData },
    options,
  );
};
export type ListStoreOrdersResult = NonNullable<Awaited<ReturnType<typeof listStoreOrders>>>;
export type GetStoreOrderResult = NonNullable<Awaited<ReturnType<typeof getStoreOrder>>>;
export type CancelStoreOrderResult = NonNullable<Awaited<ReturnType<typeof cancelStoreOrder>>>;
export type ConfirmStoreReturnResult = NonNullable<Awaited<ReturnType<typeof confirmStoreReturn>>>;
export type RejectStoreReturnResult = NonNullable<Awaited<ReturnType<typeof rejectStoreReturn>>>;
export type AddStoreTrackingEventResult = NonNullable<Awaited<ReturnType<typeof addStoreTrackingEvent>>>;
export type ListStoreProductsResult = NonNullable<Awaited<ReturnType<typeof listStoreProducts>>>;
export type ImportStoreProductsResult = NonNullable<Awaited<ReturnType<typeof importStoreProducts>>>;
export type ImportStoreProductsCsvResult = NonNullable<Awaited<ReturnType<typeof importStoreProductsCsv>>>;
