import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { NewWithdrawalRequest } from '@/api/generated/api.schemas';
import { getBalance, listCommissions, listWithdrawals, requestWithdrawal } from '@/api/generated/earnings';
import { queryClient } from '@/api/queryClient';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';

const earningsKeys = {
  all: ['earnings'],
  balance: ['earnings', 'balance'],
  commissions: ['earnings', 'commissions'],
  withdrawals: ['earnings', 'withdrawals'],
};

export function refreshEarnings() {
  return queryClient.invalidateQueries({ queryKey: earningsKeys.all });
}

export function useBalance() {
  return useQuery({ queryKey: earningsKeys.balance, queryFn: () => getBalance() });
}

export function useCommissions() {
  return useCursorQuery({ queryKey: earningsKeys.commissions, fetchPage: (cursor) => listCommissions({ cursor }) });
}

export function useWithdrawals() {
  return useCursorQuery({ queryKey: earningsKeys.withdrawals, fetchPage: (cursor) => listWithdrawals({ cursor }) });
}

/** All attempts from one form share an idempotency key, so retrying after a lost response withdraws once. */
export function useRequestWithdrawal() {
  const [idempotencyKey] = useState(randomUUID);
  return useMutation({
    mutationFn: (request: NewWithdrawalRequest) => requestWithdrawal({ ...request, idempotencyKey }),
    onSettled: () => void refreshEarnings(),
  });
}
