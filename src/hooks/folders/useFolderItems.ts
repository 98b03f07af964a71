import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import type { FolderItem, ListFolderItemsSort, VoteCount } from '@/api/generated/api.schemas';
import {
  createFolderComment,
  deleteFolderComment,
  getFolderItem,
  listFolderComments,
  listFolderItems,
  setVote,
  updateFolderComment,
} from '@/api/generated/folders';
import { subscribeToSocketEvent } from '@/api/socket';
import type { CommentSource } from '@/hooks/comments/useComments';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { showErrorToast } from '@/stores/toastStore';

import { folderKeys, updateCachedItem } from './folderCache';

export function useFolderItems(folderId: string, sort: ListFolderItemsSort) {
  return useCursorQuery({
    queryKey: folderKeys.sortedItems(folderId, sort),
    fetchPage: (cursor) => listFolderItems(folderId, { sort, cursor }),
    staleTime: 0,
  });
}

/** `data` is null when the item was removed or is no longer visible. Cached lists follow the result. */
export function useFolderItem(itemId: string) {
  return useQuery({
    queryKey: folderKeys.item(itemId),
    queryFn: async () => {
      const item = await getFolderItem(itemId).catch(ignoreNotFound);
      if (item) updateCachedItem(item);
      return item;
    },
    staleTime: 0,
  });
}

function applyVote(item: FolderItem, myVote: number): FolderItem {
  const getCountChange = (value: number) => Number(myVote === value) - Number(item.myVote === value);
  return { ...item, myVote, upVotes: item.upVotes + getCountChange(1), downVotes: item.downVotes + getCountChange(-1) };
}

/** Another member's vote can overtake the response, so counts from an event during the request take precedence. */
async function sendVote({ id, myVote }: FolderItem): Promise<FolderItem> {
  let latestCounts: Partial<VoteCount> = {};
  const unsubscribe = subscribeToSocketEvent('folder:vote', (counts) => {
    if (counts.id === id) latestCounts = counts;
  });
  const item = await setVote(id, { value: myVote }).finally(unsubscribe);
  return { ...item, ...latestCounts };
}

/** The votes of `item`, which change at once and roll back when the request fails. */
export function useVote(item: FolderItem) {
  const { mutate, isPending, variables } = useMutation({
    mutationKey: ['vote', item.id],
    // Requests in one scope are sent in order, so the last tap wins.
    scope: { id: 'vote' },
    mutationFn: sendVote,
    onSuccess: updateCachedItem,
    onError: showErrorToast,
  });
  // A recycled list cell renders once with the previous item's mutation.
  const votedItem = isPending && variables.id === item.id ? variables : item;
  return { votedItem, setMyVote: (value: number) => mutate(applyVote(votedItem, value)) };
}

export function createItemCommentSource(itemId: string): CommentSource {
  return {
    queryKey: folderKeys.comments(itemId),
    targetQueryKey: folderKeys.item(itemId),
    fetchPage: (cursor) => listFolderComments(itemId, { cursor }),
    createComment: ({ id, body }) => createFolderComment(itemId, { id, body }),
    updateComment: ({ id, body }) => updateFolderComment(itemId, id, { body }),
    deleteComment: ({ id }) => deleteFolderComment(itemId, id),
  };
}
