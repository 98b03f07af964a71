/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type { Alert, AlertRequest, ListAlertsParams, PaginatedAlertList } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const listAlerts = (
  params?: ListAlertsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedAlertList>>,
) => {
  return sendRequest<PaginatedAlertList>({ url: `/alerts`, method: 'GET', params }, options);
};
export const setAlert = (alertRequest: AlertRequest, options?: SecondParameter<typeof sendRequest<Alert>>) => {
  return sendRequest<Alert>(
    { url: `/alerts`, method: 'POST', headers: { 'Content-Type': 'application/json' }, data: alertRequest },
    options,
  );
};
export type ListAlertsResult = NonNullable<Awaited<ReturnType<typeof listAlerts>>>;
export type SetAlertResult = NonNullable<Awaited<ReturnType<typeof setAlert>>>;
