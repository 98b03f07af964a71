import { useMutation } from '@tanstack/react-query';

import { listFollowRequests, removeFollower } from '@/api/generated/me';
import { listFollowers, listFollowing } from '@/api/generated/users';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { showErrorToast } from '@/stores/toastStore';
import type { FollowRelation } from '@/types/navigation/social';

import { invalidateUsers, userKeys } from './userCache';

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
