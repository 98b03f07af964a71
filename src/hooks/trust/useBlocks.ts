import { useMutation } from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser } from '@/api/generated/me';
import { queryClient } from '@/api/queryClient';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { reloadLookLists } from '@/hooks/looks/lookCache';
import { showErrorToast, showToast } from '@/stores/toastStore';

/** The prefix of every query key. A block changes looks, comments, follows, folders, search and notifications. */
const ROOT_QUERY_KEY = [] as const;
const BLOCKS_QUERY_KEY = ['blocks'] as const;

export function useBlockedUsers() {
  return useCursorQuery({ queryKey: BLOCKS_QUERY_KEY, fetchPage: (cursor) => listBlockedUsers({ cursor }) });
}

/** Resolves to whether the user was blocked. */
export async function confirmAndBlockUser(handle: string) {
  const isBlocked = await confirmAndSend(() => blockUser(handle), ROOT_QUERY_KEY, {
    title: `Block ${handle}?`,
    message:
      "You won't see each other's profiles, looks or comments, and you'll leave each other's followers and folders. We won't tell them.",
    confirmLabel: 'Block',
  });
  if (isBlocked) {
    void reloadLookLists();
    showToast(`You've blocked ${handle}.`);
  }
  return isBlocked;
}

export function useUnblockUser(handle: string) {
  return useMutation({
    mutationFn: () => unblockUser(handle),
    onSuccess: () => {
      showToast(`You've unblocked ${handle}.`);
      return queryClient.invalidateQueries({ queryKey: ROOT_QUERY_KEY });
    },
    onError: showErrorToast,
  });
}
