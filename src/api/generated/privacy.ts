/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { AccountDeletionRequest, DataExport, DeletionSummary, GetDataExportArchiveParams } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getDeletionSummary = (options?: SecondParameter<typeof sendRequest<DeletionSummary>>) => {
  return sendRequest<DeletionSummary>({ url: `/me/deletion`, method: 'GET' }, options);
};
export const deleteAccount = (
  accountDeletionRequest: AccountDeletionRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/me/deletion`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: accountDeletionRequest,
    },
    options,
  );
};
export const getDataExport = (options?: SecondParameter<typeof sendRequest<DataExport>>) => {
  return sendRequest<DataExport>({ url: `/me/export`, method: 'GET' }, options);
};
export const requestDataExport = (options?: SecondParameter<typeof sendRequest<DataExport>>) => {
  return sendRequest<DataExport>({ url: `/me/export`, method: 'POST' }, options);
};
export const getDataExportArchive = (
  id: string,
  params?: GetDataExportArchiveParams,
  options?: SecondParameter<typeof sendRequest<Blob | Blob>>,
) => {
  return sendRequest<Blob | Blob>({ url: `/me/export/${id}/archive`, method: 'GET', params }, options);
};
export type GetDeletionSummaryResult = NonNullable<Awaited<ReturnType<typeof getDeletionSummary>>>;
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;
export type GetDataExportResult = NonNullable<Awaited<ReturnType<typeof getDataExport>>>;
export type RequestDataExportResult = NonNullable<Awaited<ReturnType<typeof requestDataExport>>>;
export type GetDataExportArchiveResult = NonNullable<Awaited<ReturnType<typeof getDataExportArchive>>>;
