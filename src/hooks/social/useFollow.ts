import { useMutation } from '@tanstack/react-query';

import type { FollowStatus, Profile } from '@/api/generated/api.schemas';
import { followUser, unfollowUser } from '@/api/generated/users';
import { queryClient } from '@/api/queryClient';
import { lookKeys, reloadLookLists } from '@/hooks/looks/lookCache';
import { showErrorToast } from '@/stores/toastStore';

import { invalidateUsers, userKeys } from './userCache';

export type FollowTarget = Pick<Profile, 'handle' | 'followStatus'> & Partial<Pick<Profile, 'profileVisibility'>>;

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
      return invalidateUsers();
    },
    onError: showErrorToast,
  });
  const followStatus = mutation.isPending ? mutation.variables : user.followStatus;
  return { followStatus, toggleFollow: () => mutation.mutate(predictNextStatus(user, followStatus)) };
}
