import type { FolderItem, ListFolderItemsSort, VoteCount } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { updateCachedPages } from '@/hooks/common/useCursorQuery';

export const folderKeys = {
  all: ['folders'],
  list: ['folders', 'list'],
  detail: (folderId: string) => ['folders', 'detail', folderId],
  items: (folderId: string) => ['folders', 'items', folderId],
  sortedItems: (folderId: string, sort: ListFolderItemsSort) => ['folders', 'items', folderId, sort],
  item: (itemId: string) => ['folders', 'item', itemId],
  comments: (itemId: string) => ['folders', 'comments', itemId],
  savedItems: (refId: string) => ['folders', 'saved', refId],
  invite: (inviteCode: string) => ['folders', 'invite', inviteCode],
};

export function invalidateFolders() {
  return queryClient.invalidateQueries({ queryKey: folderKeys.all });
}

export function updateCachedItem(changes: VoteCount | FolderItem) {
  const applyChanges = (item: FolderItem) => (item.id === changes.id ? { ...item, ...changes } : item);
  updateCachedPages<FolderItem>(folderKeys.items(changes.folderId), (items) => items.map(applyChanges));
  queryClient.setQueryData<FolderItem | null>(folderKeys.item(changes.id), (item) => item && applyChanges(item));
}
