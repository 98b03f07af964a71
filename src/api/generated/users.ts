/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  GetProfilePhotoParams,
  ListFollowersParams,
  ListFollowingParams,
  PaginatedUserListItemList,
  Profile,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getProfilePhoto = (
  id: string,
  params?: GetProfilePhotoParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/profile-photos/${id}`, method: 'GET', params }, options);
};
export const getProfile = (handle: string, options?: SecondParameter<typeof sendRequest<Profile>>) => {
  return sendRequest<Profile>({ url: `/users/${handle}`, method: 'GET' }, options);
};
export const followUser = (handle: string, options?: SecondParameter<typeof sendRequest<Profile>>) => {
  return sendRequest<Profile>({ url: `/users/${handle}/follow`, method: 'PUT' }, options);
};
export const unfollowUser = (handle: string, options?: SecondParameter<typeof sendRequest<Profile>>) => {
  return sendRequest<Profile>({ url: `/users/${handle}/follow`, method: 'DELETE' }, options);
};
export const listFollowers = (
  handle: string,
  params?: ListFollowersParams,
  options?: SecondParameter<typeof sendRequest<PaginatedUserListItemList>>,
) => {
  return sendRequest<PaginatedUserListItemList>({ url: `/users/${handle}/followers`, method: 'GET', params }, options);
};
export const listFollowing = (
  handle: string,
  params?: ListFollowingParams,
  options?: SecondParameter<typeof sendRequest<PaginatedUserListItemList>>,
) => {
  return sendRequest<PaginatedUserListItemList>({ url: `/users/${handle}/following`, method: 'GET', params }, options);
};
export type GetProfilePhotoResult = NonNullable<Awaited<ReturnType<typeof getProfilePhoto>>>;
export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>;
export type FollowUserResult = NonNullable<Awaited<ReturnType<typeof followUser>>>;
export type UnfollowUserResult = NonNullable<Awaited<ReturnType<typeof unfollowUser>>>;
export type ListFollowersResult = NonNullable<Awaited<ReturnType<typeof listFollowers>>>;
export type ListFollowingResult = NonNullable<Awaited<ReturnType<typeof listFollowing>>>;
