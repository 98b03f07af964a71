import { queryClient } from '@/api/queryClient';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSocketEvent, useSocketReconnect } from '@/hooks/common/useSocket';
import { showToast } from '@/stores/toastStore';

import { cacheJob, isJobInProgress, tryOnKeys } from './useTryOnJobs';

/** Keeps jobs current, and announces one that finishes after the user has left its screen. */
export function useTryOnSession() {
  const navigation = useAppNavigation();

  useSocketEvent('tryon:update', (job) => {
    cacheJob(job);
    const isOnScreen = queryClient.getQueryCache().find({ queryKey: tryOnKeys.job(job.id), type: 'active' });
    if (isJobInProgress(job) || isOnScreen) return;
    showToast(job.error ?? 'Your try-on is ready.', {
      kind: job.status === 'done' ? 'success' : 'error',
      action: { label: 'View', onPress: () => navigation.navigate('TryOnResult', { jobId: job.id }) },
    });
  });

  useSocketReconnect(() => queryClient.invalidateQueries({ queryKey: tryOnKeys.all }));
}
