/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { GetUploadedFileParams, Media, UploadRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const uploadMedia = (uploadRequest: UploadRequest, options?: SecondParameter<typeof sendRequest<Media>>) => {
  const formData = new FormData();
  formData.append(`file`, uploadRequest.file);
  if (uploadRequest.type !== undefined) {
    formData.append(`type`, uploadRequest.type);
  }

  return sendRequest<Media>(
    { url: `/media`, method: 'POST', headers: { 'Content-Type': 'multipart/form-data' }, data: formData },
    options,
  );
};
export const getUploadedFile = (
  id: string,
  params?: GetUploadedFileParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/media/${id}`, method: 'GET', params }, options);
};
export type UploadMediaResult = NonNullable<Awaited<ReturnType<typeof uploadMedia>>>;
export type GetUploadedFileResult = NonNullable<Awaited<ReturnType<typeof getUploadedFile>>>;
