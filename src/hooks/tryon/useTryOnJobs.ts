import { useMutation, useQuery } from '@tanstack/react-query';

import { isNotFoundError } from '@/api/errors';
import type { TryOnCreateRequest, TryOnJob } from '@/api/generated/api.schemas';
import { createTryOnJob, deleteTryOnJob, getTryOnJob, getTryOnQuota, listTryOnJobs } from '@/api/generated/tryon';
import { queryClient } from '@/api/queryClient';
import { updateCachedPages, useCursorQuery } from '@/hooks/common/useCursorQuery';
import { useIsSocketConnected } from '@/hooks/common/useSocket';
import { lookKeys } from '@/hooks/looks/lookCache';
import { showErrorToast } from '@/stores/toastStore';
import type { TryOnPresets } from '@/stores/tryOnStore';
import type { TryOnSelectionItem } from '@/utils/tryOnSlots';

const DISCONNECTED_POLL_INTERVAL_MS = 3000;
/** Recovers from an event that was lost although the socket is connected. */
const CONNECTED_POLL_INTERVAL_MS = 15_000;

export const tryOnKeys = {
  all: ['tryon'],
  quota: ['tryon', 'quota'],
  history: ['tryon', 'history'],
  job: (jobId: string) => ['tryon', 'job', jobId],
};

type TryOnInput = TryOnPresets & { avatarId: string; items: readonly TryOnSelectionItem[]; lookId: string | null };

export function isJobInProgress(job: TryOnJob | undefined) {
  return job?.status === 'queued' || job?.status === 'running';
}

/** A result joins the history and raises its look's try-on count; a failure refunds the quota. */
function invalidateAffectedQueries({ status, lookId }: TryOnJob) {
  void queryClient.invalidateQueries({ queryKey: status === 'done' ? tryOnKeys.history : tryOnKeys.quota });
  // The look's screen has closed by now, and only its refetch updates the look's cards.
  if (lookId) void queryClient.invalidateQueries({ queryKey: lookKeys.detail(lookId), refetchType: 'all' });
}

/** Caches `job` unless a newer version is cached, since events and responses overtake each other. Returns the newer. */
export function cacheJob(job: TryOnJob) {
  const cachedJob = queryClient.getQueryData<TryOnJob>(tryOnKeys.job(job.id));
  if (cachedJob && Date.parse(cachedJob.updatedAt) > Date.parse(job.updatedAt)) return cachedJob;
  queryClient.setQueryData(tryOnKeys.job(job.id), job);
  if (isJobInProgress(cachedJob) && !isJobInProgress(job)) invalidateAffectedQueries(job);
  return job;
}

export function useTryOnJob(jobId: string) {
  const pollIntervalMs = useIsSocketConnected() ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS;
  return useQuery({
    queryKey: tryOnKeys.job(jobId),
    queryFn: () => getTryOnJob(jobId).then(cacheJob),
    refetchInterval: ({ state }) => isJobInProgress(state.data) && !isNotFoundError(state.error) && pollIntervalMs,
  });
}

export function useTryOnQuota() {
  return useQuery({ queryKey: tryOnKeys.quota, queryFn: () => getTryOnQuota() });
}

export function useTryOnHistory() {
  return useCursorQuery({
    queryKey: tryOnKeys.history,
    fetchPage: (cursor) => listTryOnJobs({ status: 'done', cursor }),
  });
}

function buildJobRequest({ avatarId, items, lookId, pose, background, lighting }: TryOnInput): TryOnCreateRequest {
  const filterItems = (source: TryOnSelectionItem['source']) => items.filter((item) => item.source === source);
  return {
    avatarId,
    productIds: filterItems('product').map((item) => item.id),
    garmentIds: filterItems('garment').map((item) => item.id),
    photos: filterItems('photo').map(({ id, category }) => ({ mediaId: id, category })),
    lookId,
    pose,
    background,
    lighting,
  };
}

export function useCreateTryOnJob() {
  return useMutation({
    mutationFn: (input: TryOnInput) => createTryOnJob(buildJobRequest(input)).then(cacheJob),
    onError: showErrorToast,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: tryOnKeys.quota }),
  });
}

export function useDeleteTryOnJob(jobId: string) {
  return useMutation({
    mutationFn: () => deleteTryOnJob(jobId),
    onSuccess: () => updateCachedPages<TryOnJob>(tryOnKeys.history, (jobs) => jobs.filter((job) => job.id !== jobId)),
    onError: showErrorToast,
  });
}
