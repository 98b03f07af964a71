import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { confirmAction } from '@/stores/dialogStore';
import { showErrorToast } from '@/stores/toastStore';

/** Asks, sends a destructive request, and refetches the queries under `queryKey`. Resolves to whether it succeeded. */
export async function confirmAndSend(
  sendRequest: () => Promise<unknown>,
  queryKey: QueryKey,
  dialog: { title: string; message: string; confirmLabel: string },
) {
  if (!(await confirmAction({ ...dialog, isDestructive: true }))) return false;
  try {
    await sendRequest();
    void queryClient.invalidateQueries({ queryKey });
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
