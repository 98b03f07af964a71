import { dismissLook, undoLookDismissal } from '@/api/generated/feed';
import { deleteLook } from '@/api/generated/looks';
import { queryClient } from '@/api/queryClient';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';
import { invalidateFolders } from '@/hooks/folders/folderCache';
import { userKeys } from '@/hooks/social/userCache';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { lookKeys, removeCachedCard } from './lookCache';

/** Asks, then deletes the look. Resolves to whether it was deleted. */
export async function confirmAndDeleteLook(lookId: string) {
  const isDeleted = await confirmAndSend(() => deleteLook(lookId), userKeys.all, {
    title: 'Delete this look?',
    message: "Its likes and comments go with it. You keep any commission you've earned.",
    confirmLabel: 'Delete',
  });
  if (!isDeleted) return false;
  removeCachedCard(lookKeys.lists, lookId);
  void invalidateFolders();
  showToast('Look deleted');
  return true;
}

/** Removes the look from every feed at once. A failure or "Undo" puts it back in its position. */
export async function markNotInterested(lookId: string) {
  const previousFeeds = queryClient.getQueriesData({ queryKey: lookKeys.feeds });
  const restoreFeeds = () => previousFeeds.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));

  removeCachedCard(lookKeys.feeds, lookId);
  try {
    await dismissLook(lookId);
    showToast("You'll see fewer looks like this", {
      action: { label: 'Undo', onPress: () => undoLookDismissal(lookId).then(restoreFeeds, showErrorToast) },
    });
  } catch (error) {
    restoreFeeds();
    showErrorToast(error);
  }
}
