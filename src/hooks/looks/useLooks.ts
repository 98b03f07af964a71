import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import type { Look, LookCard } from '@/api/generated/api.schemas';
import { getLook, listHashtags, listUserLooks } from '@/api/generated/looks';
import { queryClient } from '@/api/queryClient';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { invalidateUsers } from '@/hooks/social/userCache';
import { MAX_HASHTAG_LENGTH } from '@/utils/hashtags';

import { lookKeys, reloadLookLists, removeCachedCard, replaceCachedCard } from './lookCache';

const PENDING_POLL_INTERVAL_MS = 2000;

/** Resolves to null for a look that was deleted or is no longer visible. Cached cards follow the result. */
async function fetchLook(lookId: string) {
  const previousStatus = queryClient.getQueryData<Look | null>(lookKeys.detail(lookId))?.status;
  const look = await getLook(lookId).catch(ignoreNotFound);
  if (look) replaceCachedCard(look);
  else removeCachedCard(lookKeys.lists, lookId);
  if (previousStatus === 'pending' && look?.status === 'published') {
    void reloadLookLists();
    void invalidateUsers();
  }
  return look;
}

function getLookQueryOptions(lookId: string) {
  return queryOptions({
    queryKey: lookKeys.detail(lookId),
    queryFn: () => fetchLook(lookId),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useLook(lookId: string) {
  return useQuery(getLookQueryOptions(lookId));
}

/** Polls a look that is still being processed, so that its cached cards receive the outcome. */
export function usePendingLookPolling({ id, status }: LookCard) {
  useQuery({ ...getLookQueryOptions(id), enabled: status === 'pending' });
}

export function useUserLooks(handle: string) {
  return useCursorQuery({
    queryKey: lookKeys.byAuthor(handle),
    fetchPage: (cursor) => listUserLooks(handle, { cursor }),
  });
}

/** Returns the names of the most used hashtags that start with `prefix`. */
export function useHashtagSuggestions(prefix: string) {
  const debouncedPrefix = useDebouncedValue(prefix.slice(0, MAX_HASHTAG_LENGTH));
  const { data } = useQuery({
    queryKey: lookKeys.hashtags(debouncedPrefix),
    queryFn: () => listHashtags({ prefix: debouncedPrefix || undefined }),
    placeholderData: keepPreviousData,
  });
  return data?.results.map(({ name }) => name) ?? [];
}
