/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { ReportRequest } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const createReport = (reportRequest: ReportRequest, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>(
    { url: `/reports`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: reportRequest },
    options,
  );
};
export type CreateReportResult = NonNullable<Awaited<ReturnType<typeof createReport>>>;
