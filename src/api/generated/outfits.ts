/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ListOutfitsParams,
  Outfit,
  OutfitCreateRequest,
  PaginatedOutfitList,
  PatchedOutfitUpdateRequest,
  WearChange,
  WearRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listOutfits = (
  params?: ListOutfitsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedOutfitList>>,
) => {
  return sendRequest<PaginatedOutfitList>({ url: `/outfits`, method: 'GET', params }, options);
};
export const createOutfit = (
  outfitCreateRequest: OutfitCreateRequest,
  options?: SecondParameter<typeof sendRequest<Outfit>>,
) => {
  return sendRequest<Outfit>(
    { url: `/outfits`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: outfitCreateRequest },
    options,
  );
};
export const updateOutfit = (
  id: string,
  patchedOutfitUpdateRequest: PatchedOutfitUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Outfit>>,
) => {
  return sendRequest<Outfit>(
    {
      url: `/outfits/${id}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedOutfitUpdateRequest,
    },
    options,
  );
};
export const deleteOutfit = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/outfits/${id}`, method: 'DELETE' }, options);
};
export const setOutfitWorn = (
  id: string,
  wearRequest: WearRequest,
  options?: SecondParameter<typeof sendRequest<WearChange>>,
) => {
  return sendRequest<WearChange>(
    { url: `/outfits/${id}/wear`, method: 'PUT', headers: { 'Content-Type': 'application/json' }, data: wearRequest },
    options,
  );
};
export type ListOutfitsResult = NonNullable<Awaited<ReturnType<typeof listOutfits>>>;
export type CreateOutfitResult = NonNullable<Awaited<ReturnType<typeof createOutfit>>>;
export type UpdateOutfitResult = NonNullable<Awaited<ReturnType<typeof updateOutfit>>>;
export type DeleteOutfitResult = NonNullable<Awaited<ReturnType<typeof deleteOutfit>>>;
export type SetOutfitWornResult = NonNullable<Awaited<ReturnType<typeof setOutfitWorn>>>;
