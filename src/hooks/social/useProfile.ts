import { useQuery } from '@tanstack/react-query';

import { countUserLooks } from '@/api/generated/looks';
import { getProfile } from '@/api/generated/users';

import { userKeys } from './userCache';

export function useProfile(handle: string) {
  return useQuery({ queryKey: userKeys.profile(handle), queryFn: () => getProfile(handle) });
}

export function useLookCount(handle: string) {
  const { data } = useQuery({
    queryKey: [...userKeys.all, 'look-count', handle],
    queryFn: () => countUserLooks(handle),
  });
  return data?.lookCount;
}
