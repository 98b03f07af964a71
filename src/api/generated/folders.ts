/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Comment,
  CommentCreateRequest,
  CommentUpdateRequest,
  Folder,
  FolderInvite,
  FolderItem,
  FolderItemCreateRequest,
  FolderRequest,
  GetFolderItemImageParams,
  ListFolderCommentsParams,
  ListFolderItemsParams,
  ListFoldersParams,
  ListSavedItemsParams,
  PaginatedCommentList,
  PaginatedFolderItemList,
  PaginatedFolderList,
  SavedItem,
  VoteRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * The items in the user's folders that refer to one look, product or garment.
 */
export const listSavedItems = (
  params: ListSavedItemsParams,
  options?: SecondParameter<typeof sendRequest<SavedItem[]>>,
) => {
  return sendRequest<SavedItem[]>({ url: `/folder-items`, method: 'GET', params }, options);
};
export const getFolderItem = (id: string, options?: SecondParameter<typeof sendRequest<FolderItem>>) => {
  return sendRequest<FolderItem>({ url: `/folder-items/${id}`, method: 'GET' }, options);
};
export const removeFolderItem = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/folder-items/${id}`, method: 'DELETE' }, options);
};
export const listFolderComments = (
  id: string,
  params?: ListFolderCommentsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedCommentList>>,
) => {
  return sendRequest<PaginatedCommentList>({ url: `/folder-items/${id}/comments`, method: 'GET', params }, options);
};
export const createFolderComment = (
  id: string,
  commentCreateRequest: CommentCreateRequest,
  options?: SecondParameter<typeof sendRequest<Comment>>,
) => {
  return sendRequest<Comment>(
    {
      url: `/folder-items/${id}/comments`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: commentCreateRequest,
    },
    options,
  );
};
export const updateFolderComment = (
  id: string,
  commentId: string,
  commentUpdateRequest: CommentUpdateRequest,
  options?: SecondParameter<typeof sendRequest<Comment>>,
) => {
  return sendRequest<Comment>(
    {
      url: `/folder-items/${id}/comments/${commentId}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: commentUpdateRequest,
    },
    options,
  );
};
export const deleteFolderComment = (
  id: string,
  commentId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/folder-items/${id}/comments/${commentId}`, method: 'DELETE' }, options);
};
export const getFolderItemImage = (
  id: string,
  params?: GetFolderItemImageParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/folder-items/${id}/image`, method: 'GET', params }, options);
};
export const setVote = (
  id: string,
  voteRequest: VoteRequest,
  options?: SecondParameter<typeof sendRequest<FolderItem>>,
) => {
  return sendRequest<FolderItem>(
    {
      url: `/folder-items/${id}/vote`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: voteRequest,
    },
    options,
  );
};
export const listFolders = (
  params?: ListFoldersParams,
  options?: SecondParameter<typeof sendRequest<PaginatedFolderList>>,
) => {
  return sendRequest<PaginatedFolderList>({ url: `/folders`, method: 'GET', params }, options);
};
export const createFolder = (folderRequest: FolderRequest, options?: SecondParameter<typeof sendRequest<Folder>>) => {
  return sendRequest<Folder>(
    { url: `/folders`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: folderRequest },
    options,
  );
};
export const getFolder = (id: string, options?: SecondParameter<typeof sendRequest<Folder>>) => {
  return sendRequest<Folder>({ url: `/folders/${id}`, method: 'GET' }, options);
};
export const renameFolder = (
  id: string,
  folderRequest: FolderRequest,
  options?: SecondParameter<typeof sendRequest<Folder>>,
) => {
  return sendRequest<Folder>(
    { url: `/folders/${id}`, method: 'PUT', headers: { 'Content-Type': 'application/json' }, data: folderRequest },
    options,
  );
};
export const deleteFolder = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/folders/${id}`, method: 'DELETE' }, options);
};
export const createFolderInvite = (id: string, options?: SecondParameter<typeof sendRequest<Folder>>) => {
  return sendRequest<Folder>({ url: `/folders/${id}/invite`, method: 'PUT' }, options);
};
export const revokeFolderInvite = (id: string, options?: SecondParameter<typeof sendRequest<Folder>>) => {
  return sendRequest<Folder>({ url: `/folders/${id}/invite`, method: 'DELETE' }, options);
};
export const listFolderItems = (
  id: string,
  params?: ListFolderItemsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedFolderItemList>>,
) => {
  return sendRequest<PaginatedFolderItemList>({ url: `/folders/${id}/items`, method: 'GET', params }, options);
};
export const addFolderItem = (
  id: string,
  folderItemCreateRequest: FolderItemCreateRequest,
  options?: SecondParameter<typeof sendRequest<FolderItem>>,
) => {
  return sendRequest<FolderItem>(
    {
      url: `/folders/${id}/items`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: folderItemCreateRequest,
    },
    options,
  );
};
/**
 * Leave the folder, or as its owner remove a member and revoke the invite link.
 */
export const removeFolderMember = (id: string, userId: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/folders/${id}/members/${userId}`, method: 'DELETE' }, options);
};
export const getInvite = (code: string, options?: SecondParameter<typeof sendRequest<FolderInvite>>) => {
  return sendRequest<FolderInvite>({ url: `/invites/${code}`, method: 'GET' }, options);
};
export const acceptInvite = (code: string, options?: SecondParameter<typeof sendRequest<Folder>>) => {
  return sendRequest<Folder>({ url: `/invites/${code}`, method: 'POST' }, options);
};
export type ListSavedItemsResult = NonNullable<Awaited<ReturnType<typeof listSavedItems>>>;
export type GetFolderItemResult = NonNullable<Awaited<ReturnType<typeof getFolderItem>>>;
export type RemoveFolderItemResult = NonNullable<Awaited<ReturnType<typeof removeFolderItem>>>;
export type ListFolderCommentsResult = NonNullable<Awaited<ReturnType<typeof listFolderComments>>>;
export type CreateFolderCommentResult = NonNullable<Awaited<ReturnType<typeof createFolderComment>>>;
export type UpdateFolderCommentResult = NonNullable<Awaited<ReturnType<typeof updateFolderComment>>>;
export type DeleteFolderCommentResult = NonNullable<Awaited<ReturnType<typeof deleteFolderComment>>>;
export type GetFolderItemImageResult = NonNullable<Awaited<ReturnType<typeof getFolderItemImage>>>;
export type SetVoteResult = NonNullable<Awaited<ReturnType<typeof setVote>>>;
export type ListFoldersResult = NonNullable<Awaited<ReturnType<typeof listFolders>>>;
export type CreateFolderResult = NonNullable<Awaited<ReturnType<typeof createFolder>>>;
export type GetFolderResult = NonNullable<Awaited<ReturnType<typeof getFolder>>>;
export type RenameFolderResult = NonNullable<Awaited<ReturnType<typeof renameFolder>>>;
export type DeleteFolderResult = NonNullable<Awaited<ReturnType<typeof deleteFolder>>>;
export type CreateFolderInviteResult = NonNullable<Awaited<ReturnType<typeof createFolderInvite>>>;
export type RevokeFolderInviteResult = NonNullable<Awaited<ReturnType<typeof revokeFolderInvite>>>;
export type ListFolderItemsResult = NonNullable<Awaited<ReturnType<typeof listFolderItems>>>;
export type AddFolderItemResult = NonNullable<Awaited<ReturnType<typeof addFolderItem>>>;
export type RemoveFolderMemberResult = NonNullable<Awaited<ReturnType<typeof removeFolderMember>>>;
export type GetInviteResult = NonNullable<Awaited<ReturnType<typeof getInvite>>>;
export type AcceptInviteResult = NonNullable<Awaited<ReturnType<typeof acceptInvite>>>;
