import { useMutation, useQuery } from '@tanstack/react-query';

import type { FollowStatus, Profile } from '@/api/generated/api.schemas';
import { followUser, getProfile, unfollowUser } from '@/api/generated/users';
import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/stores/toastStore';

import { lookKeys, reloadLookLists } from './lookCache';

export type FollowTarget = Pick<Profile, 'handle' | 'followStatus'> & Partial<Pick<Profile, 'profileVisibility'>>;

export const userKeys = {
  /** The prefix of every query whose data has a `followStatus` or a count of follows or looks. */
  all: ['users'],
  profile: (handle: string) => ['users', 'profile', handle],
};

export function useProfile(handle: string) {
  return useQuery({ queryKey: userKeys.profile(handle), queryFn: () => getProfile(handle) });
}

function predictNextStatus({ profileVisibility = 'public' }: FollowTarget, status: FollowStatus): FollowStatus {
  if (status !== 'none') return 'none';
  return profileVisibility === 'public' ? 'following' : 'requested';
}

/** The follow state of `user`, which changes at once and rolls back when the request fails. */
export function useFollow(user: FollowTarget) {
  const { handle } = user;
  const mutation = useMutation({
    mutationKey: ['follow', handle],
    scope: { id: `follow-${handle}` },
    mutationFn: (status: FollowStatus) => (status === 'none' ? unfollowUser(handle) : followUser(handle)),
    onSuccess: (profile) => {
      queryClient.setQueryData(userKeys.profile(handle), profile);
      void reloadLookLists(lookKeys.byAuthor(handle));
      // The mutation stays pending, and its status shown, until `user` has been refetched.
      return queryClient.invalidateQueries({ queryKey: userKeys.all });
    },
    onError: showErrorToast,
  });
  const followStatus = mutation.isPending ? mutation.variables : user.followStatus;
  return { followStatus, toggleFollow: () => mutation.mutate(predictNextStatus(user, followStatus)) };
}
