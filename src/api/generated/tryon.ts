/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  GetTryOnResultParams,
  ListTryOnJobsParams,
  Media,
  PaginatedTryOnJobList,
  TryOnCreateRequest,
  TryOnJob,
  TryOnQuota,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listTryOnJobs = (
  params?: ListTryOnJobsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedTryOnJobList>>,
) => {
  return sendRequest<PaginatedTryOnJobList>({ url: `/tryon`, method: 'GET', params }, options);
};
export const createTryOnJob = (
  tryOnCreateRequest: TryOnCreateRequest,
  options?: SecondParameter<typeof sendRequest<TryOnJob>>,
) => {
  return sendRequest<TryOnJob>(
    { url: `/tryon`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: tryOnCreateRequest },
    options,
  );
};
export const getTryOnJob = (id: string, options?: SecondParameter<typeof sendRequest<TryOnJob>>) => {
  return sendRequest<TryOnJob>({ url: `/tryon/${id}`, method: 'GET' }, options);
};
export const deleteTryOnJob = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/tryon/${id}`, method: 'DELETE' }, options);
};
export const getTryOnResult = (
  id: string,
  params?: GetTryOnResultParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/tryon/${id}/result`, method: 'GET', params }, options);
};
/**
 * Copy a result of the user's own avatar to a new upload, which a look can claim.
 */
export const copyTryOnResultToUpload = (id: string, options?: SecondParameter<typeof sendRequest<Media>>) => {
  return sendRequest<Media>({ url: `/tryon/${id}/upload`, method: 'POST' }, options);
};
export const getTryOnQuota = (options?: SecondParameter<typeof sendRequest<TryOnQuota>>) => {
  return sendRequest<TryOnQuota>({ url: `/tryon/quota`, method: 'GET' }, options);
};
export type ListTryOnJobsResult = NonNullable<Awaited<ReturnType<typeof listTryOnJobs>>>;
export type CreateTryOnJobResult = NonNullable<Awaited<ReturnType<typeof createTryOnJob>>>;
export type GetTryOnJobResult = NonNullable<Awaited<ReturnType<typeof getTryOnJob>>>;
export type DeleteTryOnJobResult = NonNullable<Awaited<ReturnType<typeof deleteTryOnJob>>>;
export type GetTryOnResultResult = NonNullable<Awaited<ReturnType<typeof getTryOnResult>>>;
export type CopyTryOnResultToUploadResult = NonNullable<Awaited<ReturnType<typeof copyTryOnResultToUpload>>>;
export type GetTryOnQuotaResult = NonNullable<Awaited<ReturnType<typeof getTryOnQuota>>>;
