/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  GetProductCutoutParams,
  GetProductImageParams,
  ListDropsParams,
  ListProductsParams,
  PaginatedProductList,
  PaginatedProductSummaryList,
  Product,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getProductByBarcode = (code: string, options?: SecondParameter<typeof sendRequest<Product>>) => {
  return sendRequest<Product>({ url: `/barcode/${code}`, method: 'GET' }, options);
};
export const listDrops = (
  params?: ListDropsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedProductList>>,
) => {
  return sendRequest<PaginatedProductList>({ url: `/drops`, method: 'GET', params }, options);
};
export const getProductImage = (
  id: string,
  params?: GetProductImageParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/product-images/${id}`, method: 'GET', params }, options);
};
export const listProducts = (
  params?: ListProductsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedProductSummaryList>>,
) => {
  return sendRequest<PaginatedProductSummaryList>({ url: `/products`, method: 'GET', params }, options);
};
export const getProduct = (id: string, options?: SecondParameter<typeof sendRequest<Product>>) => {
  return sendRequest<Product>({ url: `/products/${id}`, method: 'GET' }, options);
};
export const getProductCutout = (
  id: string,
  params?: GetProductCutoutParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/products/${id}/cutout`, method: 'GET', params }, options);
};
export type GetProductByBarcodeResult = NonNullable<Awaited<ReturnType<typeof getProductByBarcode>>>;
export type ListDropsResult = NonNullable<Awaited<ReturnType<typeof listDrops>>>;
export type GetProductImageResult = NonNullable<Awaited<ReturnType<typeof getProductImage>>>;
export type ListProductsResult = NonNullable<Awaited<ReturnType<typeof listProducts>>>;
export type GetProductResult = NonNullable<Awaited<ReturnType<typeof getProduct>>>;
export type GetProductCutoutResult = NonNullable<Awaited<ReturnType<typeof getProductCutout>>>;
