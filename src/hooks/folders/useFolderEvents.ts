import { queryClient } from '@/api/queryClient';
import { useSocketEvent, useSocketReconnect } from '@/hooks/common/useSocket';

import { folderKeys, invalidateFolders, updateCachedItem } from './folderCache';

/** Applies other members' changes to the cached folders. */
export function useFolderEvents() {
  useSocketReconnect(invalidateFolders);
  useSocketEvent('folder:update', invalidateFolders);
  useSocketEvent('folder:vote', updateCachedItem);
  useSocketEvent('folder:comment', ({ id, folderId }) => {
    // A refetch would drop a comment that is still being sent. That request refetches when it settles.
    if (queryClient.isMutating({ mutationKey: folderKeys.comments(id) })) return;
    for (const queryKey of [folderKeys.comments(id), folderKeys.items(folderId)]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
}
