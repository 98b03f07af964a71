/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { GetProfilePhotoParams } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getProfilePhoto = (
  id: string,
  params?: GetProfilePhotoParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/profile-photos/${id}`, method: 'GET', params }, options);
};
export type GetProfilePhotoResult = NonNullable<Awaited<ReturnType<typeof getProfilePhoto>>>;
