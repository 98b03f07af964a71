import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import type { Folder } from '@/api/generated/api.schemas';
import { getFolder, getInvite, listFolders } from '@/api/generated/folders';
import { queryClient } from '@/api/queryClient';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { useAuthStore } from '@/stores/authStore';

import { folderKeys, invalidateFolders } from './folderCache';

export function useFolders() {
  return useCursorQuery({ queryKey: folderKeys.list, fetchPage: (cursor) => listFolders({ cursor }) });
}

/** `data` is null when the folder was deleted or the user is not a member. */
export function useFolder(folderId: string) {
  return useQuery({
    queryKey: folderKeys.detail(folderId),
    queryFn: () => getFolder(folderId).catch(ignoreNotFound),
    staleTime: 0,
  });
}

/** `data` is null for a revoked link. */
export function useInvite(inviteCode: string) {
  return useQuery({
    queryKey: folderKeys.invite(inviteCode),
    queryFn: () => getInvite(inviteCode).catch(ignoreNotFound),
    staleTime: 0,
  });
}

export function useIsFolderOwner(folder: Folder | null | undefined) {
  return useAuthStore((state) => state.userId === folder?.ownerId);
}

/** A request that answers with the created or changed folder. */
export function useFolderMutation<Variables = void>(sendRequest: (variables: Variables) => Promise<Folder>) {
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: (folder) => {
      queryClient.setQueryData(folderKeys.detail(folder.id), folder);
      void invalidateFolders();
    },
  });
}
