/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  Balance,
  ListCommissionsParams,
  ListWithdrawalsParams,
  NewWithdrawalRequest,
  PaginatedCommissionList,
  PaginatedWithdrawalList,
  Withdrawal,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

export const getBalance = (options?: SecondParameter<typeof sendRequest<Balance>>) => {
  return sendRequest<Balance>({ url: `/earnings`, method: 'GET' }, options);
};
export const listCommissions = (
  params?: ListCommissionsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedCommissionList>>,
) => {
  return sendRequest<PaginatedCommissionList>({ url: `/earnings/commissions`, method: 'GET', params }, options);
};
export const listWithdrawals = (
  params?: ListWithdrawalsParams,
  options?: SecondParameter<typeof sendRequest<PaginatedWithdrawalList>>,
) => {
  return sendRequest<PaginatedWithdrawalList>({ url: `/earnings/withdrawals`, method: 'GET', params }, options);
};
export const requestWithdrawal = (
  newWithdrawalRequest: NewWithdrawalRequest,
  options?: SecondParameter<typeof sendRequest<Withdrawal>>,
) => {
  return sendRequest<Withdrawal>(
    {
      url: `/earnings/withdrawals`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: newWithdrawalRequest,
    },
    options,
  );
};
export type GetBalanceResult = NonNullable<Awaited<ReturnType<typeof getBalance>>>;
export type ListCommissionsResult = NonNullable<Awaited<ReturnType<typeof listCommissions>>>;
export type ListWithdrawalsResult = NonNullable<Awaited<ReturnType<typeof listWithdrawals>>>;
export type RequestWithdrawalResult = NonNullable<Awaited<ReturnType<typeof requestWithdrawal>>>;
