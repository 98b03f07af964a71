/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { BrandList, ListBrandsParams, ListSearchResultsParams, PaginatedSearchResultList } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listBrands = (params?: ListBrandsParams, options?: SecondParameter<typeof sendRequest<BrandList>>) => {
  return sendRequest<BrandList>({ url: `/brands`, method: 'GET', params }, options);
};
/**
 * The best matches of one `type`.
 */
export const listSearchResults = (
  params: ListSearchResultsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedSearchResultList>>,
) => {
  return sendRequest<PaginatedSearchResultList>({ url: `/search`, method: 'GET', params }, options);
};
export type ListBrandsResult = NonNullable<Awaited<ReturnType<typeof listBrands>>>;
export type ListSearchResultsResult = NonNullable<Awaited<ReturnType<typeof listSearchResults>>>;
