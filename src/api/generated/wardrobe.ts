/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Garment,
  GarmentCreateRequest,
  GarmentPhoto,
  GarmentPhotoCreateRequest,
  GetGarmentImageParams,
  GetGarmentPhotoCutoutParams,
  ListGarmentsParams,
  ListUserGarmentsParams,
  PaginatedGarmentList,
  PaginatedGarmentSummaryList,
  PatchedGarmentUpdateRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Another user's wardrobe. It answers 404 unless their wardrobe visibility admits the viewer.
 */
export const listUserGarments = (
  handle: string,
  params?: ListUserGarmentsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedGarmentSummaryList>>,
) => {
  return sendRequest<PaginatedGarmentSummaryList>({ url: `/users/${handle}/wardrobe`, method: 'GET', params }, options);
};
export const listGarments = (
  params?: ListGarmentsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedGarmentList>>,
) => {
  return sendRequest<PaginatedGarmentList>({ url: `/wardrobe`, method: 'GET', params }, options);
};
export const createGarment = (
  garmentCreateRequest: GarmentCreateRequest,
  options?: SecondParameter<typeof sendRequest<Garment>>,
) => {
  return sendRequest<Garment>(
    { url: `/wardrobe`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: garmentCreateRequest },
    options,
  );
};
export const getGarment = (id: string, options?: SecondParameter<typeof sendRequest<Garment>>) => {
  return sendRequest<Garment>({ url: `/wardrobe/${id}`, method: 'GET' }, options);
};
export const updateGarment = (
  id: string,
  patchedGarmentUpdateRequest: PatchedGarmentUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Garment>>,
) => {
  return sendRequest<Garment>(
    {
      url: `/wardrobe/${id}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedGarmentUpdateRequest,
    },
    options,
  );
};
export const deleteGarment = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/wardrobe/${id}`, method: 'DELETE' }, options);
};
export const getGarmentImage = (
  id: string,
  params?: GetGarmentImageParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/wardrobe/${id}/image`, method: 'GET', params }, options);
};
export const createGarmentPhoto = (
  garmentPhotoCreateRequest: GarmentPhotoCreateRequest,
  options?: SecondParameter<typeof sendRequest<GarmentPhoto>>,
) => {
  return sendRequest<GarmentPhoto>(
    {
      url: `/wardrobe/photos`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: garmentPhotoCreateRequest,
    },
    options,
  );
};
export const getGarmentPhoto = (id: string, options?: SecondParameter<typeof sendRequest<GarmentPhoto>>) => {
  return sendRequest<GarmentPhoto>({ url: `/wardrobe/photos/${id}`, method: 'GET' }, options);
};
export const getGarmentPhotoCutout = (
  id: string,
  params?: GetGarmentPhotoCutoutParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/wardrobe/photos/${id}/cutout`, method: 'GET', params }, options);
};
export type ListUserGarmentsResult = NonNullable<Awaited<ReturnType<typeof listUserGarments>>>;
export type ListGarmentsResult = NonNullable<Awaited<ReturnType<typeof listGarments>>>;
export type CreateGarmentResult = NonNullable<Awaited<ReturnType<typeof createGarment>>>;
export type GetGarmentResult = NonNullable<Awaited<ReturnType<typeof getGarment>>>;
export type UpdateGarmentResult = NonNullable<Awaited<ReturnType<typeof updateGarment>>>;
export type DeleteGarmentResult = NonNullable<Awaited<ReturnType<typeof deleteGarment>>>;
export type GetGarmentImageResult = NonNullable<Awaited<ReturnType<typeof getGarmentImage>>>;
export type CreateGarmentPhotoResult = NonNullable<Awaited<ReturnType<typeof createGarmentPhoto>>>;
export type GetGarmentPhotoResult = NonNullable<Awaited<ReturnType<typeof getGarmentPhoto>>>;
export type GetGarmentPhotoCutoutResult = NonNullable<Awaited<ReturnType<typeof getGarmentPhotoCutout>>>;
