/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Comment,
  CommentCreateRequest,
  CommentUpdateRequest,
  GetLookMediaParams,
  GetLookPreviewParams,
  LikeCount,
  ListHashtagsParams,
  ListLookCommentsParams,
  ListUserLooksParams,
  Look,
  LookCount,
  LookCreateRequest,
  PaginatedCommentList,
  PaginatedHashtagList,
  PaginatedLookCardList,
  PatchedLookUpdateRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * The hashtags of public looks, most used first.
 */
export const listHashtags = (
  params?: ListHashtagsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedHashtagList>>,
) => {
  return sendRequest<PaginatedHashtagList>({ url: `/hashtags`, method: 'GET', params }, options);
};
export const getLookMedia = (
  id: string,
  params?: GetLookMediaParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/look-media/${id}`, method: 'GET', params }, options);
};
/**
 * Post a look. It is `pending`, and visible only to its author, until its media pass the content check.
 */
export const createLook = (
  lookCreateRequest: LookCreateRequest,
  options?: SecondParameter<typeof sendRequest<Look>>,
) => {
  return sendRequest<Look>(
    { url: `/looks`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: lookCreateRequest },
    options,
  );
};
export const getLook = (id: string, options?: SecondParameter<typeof sendRequest<Look>>) => {
  return sendRequest<Look>({ url: `/looks/${id}`, method: 'GET' }, options);
};
export const updateLook = (
  id: string,
  patchedLookUpdateRequest: PatchedLookUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Look>>,
) => {
  return sendRequest<Look>(
    {
      url: `/looks/${id}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: patchedLookUpdateRequest,
    },
    options,
  );
};
export const deleteLook = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/looks/${id}`, method: 'DELETE' }, options);
};
export const listLookComments = (
  id: string,
  params?: ListLookCommentsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedCommentList>>,
) => {
  return sendRequest<PaginatedCommentList>({ url: `/looks/${id}/comments`, method: 'GET', params }, options);
};
export const createLookComment = (
  id: string,
  commentCreateRequest: CommentCreateRequest,
  options?: SecondParameter<typeof sendRequest<Comment>>,
) => {
  return sendRequest<Comment>(
    {
      url: `/looks/${id}/comments`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: commentCreateRequest,
    },
    options,
  );
};
export const updateLookComment = (
  id: string,
  commentId: string,
  commentUpdateRequest: CommentUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Comment>>,
) => {
  return sendRequest<Comment>(
    {
      url: `/looks/${id}/comments/${commentId}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: commentUpdateRequest,
    },
    options,
  );
};
/**
 * Delete one's own comment, or any comment on one's own look.
 */
export const deleteLookComment = (
  id: string,
  commentId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/looks/${id}/comments/${commentId}`, method: 'DELETE' }, options);
};
export const likeLook = (id: string, options?: SecondParameter<typeof sendRequest<LikeCount>>) => {
  return sendRequest<LikeCount>({ url: `/looks/${id}/like`, method: 'PUT' }, options);
};
export const unlikeLook = (id: string, options?: SecondParameter<typeof sendRequest<LikeCount>>) => {
  return sendRequest<LikeCount>({ url: `/looks/${id}/like`, method: 'DELETE' }, options);
};
/**
 * The cover of a public look, for link previews. With `size=list` it is an image for a video too.
 */
export const getLookPreview = (
  id: string,
  params?: GetLookPreviewParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/looks/${id}/preview`, method: 'GET', params }, options);
};
export const countUserLooks = (handle: string, options?: SecondParameter<typeof sendRequest<LookCount>>) => {
  return sendRequest<LookCount>({ url: `/users/${handle}/look-count`, method: 'GET' }, options);
};
export const listUserLooks = (
  handle: string,
  params?: ListUserLooksParams,
  options?: SecondParameter<typeof sendRequest<PaginatedLookCardList>>,
) => {
  return sendRequest<PaginatedLookCardList>({ url: `/users/${handle}/looks`, method: 'GET', params }, options);
};
export type ListHashtagsResult = NonNullable<Awaited<ReturnType<typeof listHashtags>>>;
export type GetLookMediaResult = NonNullable<Awaited<ReturnType<typeof getLookMedia>>>;
export type CreateLookResult = NonNullable<Awaited<ReturnType<typeof createLook>>>;
export type GetLookResult = NonNullable<Awaited<ReturnType<typeof getLook>>>;
export type UpdateLookResult = NonNullable<Awaited<ReturnType<typeof updateLook>>>;
export type DeleteLookResult = NonNullable<Awaited<ReturnType<typeof deleteLook>>>;
export type ListLookCommentsResult = NonNullable<Awaited<ReturnType<typeof listLookComments>>>;
export type CreateLookCommentResult = NonNullable<Awaited<ReturnType<typeof createLookComment>>>;
export type UpdateLookCommentResult = NonNullable<Awaited<ReturnType<typeof updateLookComment>>>;
export type DeleteLookCommentResult = NonNullable<Awaited<ReturnType<typeof deleteLookComment>>>;
export type LikeLookResult = NonNullable<Awaited<ReturnType<typeof likeLook>>>;
export type UnlikeLookResult = NonNullable<Awaited<ReturnType<typeof unlikeLook>>>;
export type GetLookPreviewResult = NonNullable<Awaited<ReturnType<typeof getLookPreview>>>;
export type CountUserLooksResult = NonNullable<Awaited<ReturnType<typeof countUserLooks>>>;
export type ListUserLooksResult = NonNullable<Awaited<ReturnType<typeof listUserLooks>>>;
