import { queryClient } from '@/api/queryClient';

export const userKeys = {
  /** The prefix of every query whose data has a `followStatus` or a count of follows or looks. */
  all: ['users'],
  profile: (handle: string) => ['users', 'profile', handle],
};

export function invalidateUsers() {
  return queryClient.invalidateQueries({ queryKey: userKeys.all });
}
