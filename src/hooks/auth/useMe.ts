import { useMutation, useQuery } from '@tanstack/react-query';

import type { Me, PatchedMeRequest } from '@/api/generated/api.schemas';
import { getMe, updateMe } from '@/api/generated/me';
import { queryClient } from '@/api/queryClient';

export const meQueryKey = ['me'] as const;

export function setCachedMe(me: Me) {
  queryClient.setQueryData(meQueryKey, me);
}

export function useMe() {
  return useQuery({ queryKey: meQueryKey, queryFn: () => getMe() });
}

export function useUpdateMe() {
  return useMutation({ mutationFn: (changes: PatchedMeRequest) => updateMe(changes), onSuccess: setCachedMe });
}
