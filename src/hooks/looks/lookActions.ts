import { dismissLook, undoLookDismissal } from '@/api/generated/feed';
import { deleteLook } from '@/api/generated/looks';
import { queryClient } from '@/api/queryClient';
import { confirmAction } from '@/stores/dialogStore';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { lookKeys, removeCachedCard } from './lookCache';
import { userKeys } from './useFollow';

/** Asks, then deletes the look. Resolves to whether it was deleted. */
export async function confirmAndDeleteLook(lookId: string) {
  const isConfirmed = await confirmAction({
    title: 'Delete this look?',
    message: "Its likes and comments go with it. You keep any commission you've earned.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await deleteLook(lookId);
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  removeCachedCard(lookKeys.lists, lookId);
  void queryClient.invalidateQueries({ queryKey: userKeys.all });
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
