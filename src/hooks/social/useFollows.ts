import { useMutation, useQuery } from '@tanstack/react-query';

import { countUserLooks } from '@/api/generated/looks';
import { listFollowRequests, removeFollower } from '@/api/generated/me';
import { listFollowers, listFollowing } from '@/api/generated/users';
import { queryClient } from '@/api/queryClient';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { userKeys } from '@/hooks/looks/useFollow';
import { showErrorToast } from '@/stores/toastStore';
import type { FollowRelation } from '@/types/navigation/social';

export function invalidateUsers() {
  return queryClient.invalidateQueries({ queryKey: userKeys.all });
}

export function useLookCount(handle: string) {
  return useQuery({ queryKey: [...userKeys.all, 'look-count', handle], queryFn: () => countUserLooks(handle) }).data
    ?.lookCount;
}

export function useFollows(handle: string, relation: FollowRelation) {
  const listUsers = relation === 'followers' ? listFollowers : listFollowing;
  return useCursorQuery({
    queryKey: [...userKeys.all, relation, handle],
    fetchPage: (cursor) => listUsers(handle, { cursor }),
  });
}

export function useFollowRequests() {
  return useCursorQuery({
    queryKey: [...userKeys.all, 'follow-requests'],
    fetchPage: (cursor) => listFollowRequests({ cursor }),
  });
}

/** Accepts or declines a follow request. The mutation stays pending until the lists have been refetched. */
export function useFollowRequestMutation(sendRequest: () => Promise<unknown>) {
  return useMutation({ mutationFn: sendRequest, onSuccess: invalidateUsers, onError: showErrorToast });
}

export function confirmAndRemoveFollower(handle: string) {
  return confirmAndSend(() => removeFollower(handle), userKeys.all, {
    title: `Remove ${handle}?`,
    message: "They'll stop following you. We won't tell them.",
    confirmLabel: 'Remove',
  });
}
