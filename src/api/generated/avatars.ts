/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Avatar,
  AvatarCreateRequest,
  GetAvatarFramedPhotoParams,
  GetAvatarPhotoParams,
  PatchedAvatarRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listAvatars = (options?: SecondParameter<typeof sendRequest<Avatar[]>>) => {
  return sendRequest<Avatar[]>({ url: `/avatars`, method: 'GET' }, options);
};
export const createAvatar = (
  avatarCreateRequest: AvatarCreateRequest,
  options?: SecondParameter<typeof sendRequest<Avatar>>,
) => {
  return sendRequest<Avatar>(
    { url: `/avatars`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: avatarCreateRequest },
    options,
  );
};
export const getAvatar = (id: string, options?: SecondParameter<typeof sendRequest<Avatar>>) => {
  return sendRequest<Avatar>({ url: `/avatars/${id}`, method: 'GET' }, options);
};
export const renameAvatar = (
  id: string,
  patchedAvatarRequest: PatchedAvatarRequest,
  options?: SecondParameter<typeof sendRequest<Avatar>>,
) => {
  return sendRequest<Avatar>(
    {
      url: `/avatars/${id}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedAvatarRequest,
    },
    options,
  );
};
export const deleteAvatar = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/avatars/${id}`, method: 'DELETE' }, options);
};
export const getAvatarFramedPhoto = (
  id: string,
  params?: GetAvatarFramedPhotoParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/avatars/${id}/framed-photo`, method: 'GET', params }, options);
};
export const getAvatarPhoto = (
  id: string,
  params?: GetAvatarPhotoParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/avatars/${id}/photo`, method: 'GET', params }, options);
};
export type ListAvatarsResult = NonNullable<Awaited<ReturnType<typeof listAvatars>>>;
export type CreateAvatarResult = NonNullable<Awaited<ReturnType<typeof createAvatar>>>;
export type GetAvatarResult = NonNullable<Awaited<ReturnType<typeof getAvatar>>>;
export type RenameAvatarResult = NonNullable<Awaited<ReturnType<typeof renameAvatar>>>;
export type DeleteAvatarResult = NonNullable<Awaited<ReturnType<typeof deleteAvatar>>>;
export type GetAvatarFramedPhotoResult = NonNullable<Awaited<ReturnType<typeof getAvatarFramedPhoto>>>;
export type GetAvatarPhotoResult = NonNullable<Awaited<ReturnType<typeof getAvatarPhoto>>>;
