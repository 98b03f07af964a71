/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  ListBlockedUsersParams,
  ListFollowRequestsParams,
  Me,
  PaginatedUserListItemList,
  PaginatedUserSummaryList,
  PatchedMeRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getMe = (options?: SecondParameter<typeof sendRequest<Me>>) => {
  return sendRequest<Me>({ url: `/me`, method: 'GET' }, options);
};
export const updateMe = (patchedMeRequest: PatchedMeRequest, options?: SecondParameter<typeof sendRequest<Me>>) => {
  return sendRequest<Me>(
    { url: `/me`, method: 'PATCH', headers: { 'Content-Type': 'application/json' }, data: patchedMeRequest },
    options,
  );
};
export const listBlockedUsers = (
  params?: ListBlockedUsersParams,
  options?: SecondParameter<typeof sendRequest<PaginatedUserSummaryList>>,
) => {
  return sendRequest<PaginatedUserSummaryList>({ url: `/me/blocks`, method: 'GET', params }, options);
};
export const blockUser = (handle: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/blocks/${handle}`, method: 'PUT' }, options);
};
export const unblockUser = (handle: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/blocks/${handle}`, method: 'DELETE' }, options);
};
export const listFollowRequests = (
  params?: ListFollowRequestsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedUserListItemList>>,
) => {
  return sendRequest<PaginatedUserListItemList>({ url: `/me/follow-requests`, method: 'GET', params }, options);
};
export const approveFollower = (handle: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/followers/${handle}`, method: 'PUT' }, options);
};
/**
 * Remove a follower, or decline a follow request.
 */
export const removeFollower = (handle: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/me/followers/${handle}`, method: 'DELETE' }, options);
};
export const givePhotoConsent = (options?: SecondParameter<typeof sendRequest<Me>>) => {
  return sendRequest<Me>({ url: `/me/photo-consent`, method: 'PUT' }, options);
};
/**
 * Withdraw the consent, which deletes every avatar and try-on result.
 */
export const withdrawPhotoConsent = (options?: SecondParameter<typeof sendRequest<Me>>) => {
  return sendRequest<Me>({ url: `/me/photo-consent`, method: 'DELETE' }, options);
};
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>;
export type UpdateMeResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>;
export type ListBlockedUsersResult = NonNullable<Awaited<ReturnType<typeof listBlockedUsers>>>;
export type BlockUserResult = NonNullable<Awaited<ReturnType<typeof blockUser>>>;
export type UnblockUserResult = NonNullable<Awaited<ReturnType<typeof unblockUser>>>;
export type ListFollowRequestsResult = NonNullable<Awaited<ReturnType<typeof listFollowRequests>>>;
export type ApproveFollowerResult = NonNullable<Awaited<ReturnType<typeof approveFollower>>>;
export type RemoveFollowerResult = NonNullable<Awaited<ReturnType<typeof removeFollower>>>;
export type GivePhotoConsentResult = NonNullable<Awaited<ReturnType<typeof givePhotoConsent>>>;
export type WithdrawPhotoConsentResult = NonNullable<Awaited<ReturnType<typeof withdrawPhotoConsent>>>;
