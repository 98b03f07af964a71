import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { GetFeedParams, LookCard } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { type CursorPage, updateCachedPages } from '@/hooks/common/useCursorQuery';

type CachedCards = InfiniteData<CursorPage<LookCard>>;

export const lookKeys = {
  all: ['looks'],
  /** The prefix of every cursor query of look cards. */
  lists: ['looks', 'lists'],
  feeds: ['looks', 'lists', 'feed'],
  feed: (parameters: GetFeedParams) => ['looks', 'lists', 'feed', parameters],
  byAuthor: (handle: string) => ['looks', 'lists', 'author', handle],
  detail: (lookId: string) => ['looks', 'detail', lookId],
  comments: (lookId: string) => ['looks', 'comments', lookId],
  hashtags: (prefix: string) => ['looks', 'hashtags', prefix],
};

/** Returns each cached copy of a look's card under `keyPrefix`, with the key of its list. */
function listCachedCopies(keyPrefix: QueryKey, lookId: string) {
  return queryClient.getQueriesData<CachedCards>({ queryKey: keyPrefix }).flatMap(([queryKey, data]) => {
    const card = data?.pages.flatMap((page) => page.results).find(({ id }) => id === lookId);
    return card ? { queryKey, card } : [];
  });
}

export function findCachedCard(lookId: string) {
  return listCachedCopies(lookKeys.lists, lookId)[0]?.card;
}

/** Writes only to lists that hold the card, because a write marks an invalidated list as fresh. */
export function replaceCachedCard(look: LookCard) {
  for (const { queryKey } of listCachedCopies(lookKeys.lists, look.id)) {
    updateCachedPages<LookCard>(queryKey, (cards) => cards.map((card) => (card.id === look.id ? look : card)));
  }
}

export function removeCachedCard(keyPrefix: QueryKey, lookId: string) {
  for (const { queryKey } of listCachedCopies(keyPrefix, lookId)) {
    updateCachedPages<LookCard>(queryKey, (cards) => cards.filter((card) => card.id !== lookId));
  }
}

/** Reloads the first page of each list under `queryKey`. A plain refetch would request every loaded page in turn. */
export function reloadLookLists(queryKey: QueryKey = lookKeys.lists) {
  queryClient.setQueriesData<CachedCards>(
    { queryKey },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  return queryClient.invalidateQueries({ queryKey });
}
