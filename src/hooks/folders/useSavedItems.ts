import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import type { FolderItemCreateRequest, SavedItem } from '@/api/generated/api.schemas';
import { addFolderItem, listSavedItems, removeFolderItem } from '@/api/generated/folders';
import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/stores/toastStore';

import { folderKeys, invalidateFolders } from './folderCache';

export type SaveTarget = FolderItemCreateRequest;

type SaveChange = { folderId: string; isSaved: boolean };

export function useSavedItems({ refId }: SaveTarget) {
  return useQuery({ queryKey: folderKeys.savedItems(refId), queryFn: () => listSavedItems({ refId }) }).data ?? [];
}

async function sendSaveChange(target: SaveTarget, { folderId, isSaved }: SaveChange) {
  const queryKey = folderKeys.savedItems(target.refId);
  const savedItem = queryClient.getQueryData<SavedItem[]>(queryKey)?.find((item) => item.folderId === folderId);
  if (savedItem && !isSaved) await removeFolderItem(savedItem.id).catch(ignoreNotFound);
  const addedItems = isSaved ? [await addFolderItem(folderId, target)] : [];
  queryClient.setQueryData<SavedItem[]>(queryKey, (items = []) => [
    ...items.filter((item) => item.folderId !== folderId),
    ...addedItems,
  ]);
}

/** Adds `target` to a folder or removes it. Changes are sent in order, so the last tap wins. */
export function useSaveMutation(target: SaveTarget) {
  return useMutation({
    scope: { id: `save-${target.refId}` },
    mutationFn: (change: SaveChange) => sendSaveChange(target, change),
    onSuccess: () => void invalidateFolders(),
    onError: showErrorToast,
  });
}
