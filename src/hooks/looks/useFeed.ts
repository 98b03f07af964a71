import { useEffect, useMemo } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { GetFeedParams, LookCard } from '@/api/generated/api.schemas';
import { getFeed } from '@/api/generated/feed';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';

import { lookKeys, reloadLookLists } from './lookCache';

/** Long, because a background refetch reorders the cards that the user was looking at. */
const FEED_STALE_TIME_MS = 60 * 60 * 1000;

export type FeedFilters = Pick<GetFeedParams, 'style' | 'priceBand' | 'hashtag' | 'occasion'>;
export type FeedParameters = FeedFilters & Pick<GetFeedParams, 'sort'>;

/** Continues with a new ranking once the server has discarded the one that `cursor` refers to. */
async function fetchFeedPage(parameters: FeedParameters, cursor: string | undefined) {
  try {
    return await getFeed({ ...parameters, cursor });
  } catch (error) {
    if (hasErrorCode(error, 'feed_cursor_expired')) return getFeed(parameters);
    throw error;
  }
}

function findDuplicateIndexes(cards: LookCard[]) {
  const seenIds = new Set<string>();
  const duplicateIndexes = new Set<number>();
  cards.forEach(({ id }, index) => (seenIds.has(id) ? duplicateIndexes.add(index) : seenIds.add(id)));
  return duplicateIndexes;
}

/** `duplicateIndexes` are the cards that a new ranking repeated after a cursor expired. The list omits them. */
export function useFeed(parameters: FeedParameters) {
  const queryKey = lookKeys.feed(parameters);
  const query = useCursorQuery({
    queryKey,
    fetchPage: (cursor) => fetchFeedPage(parameters, cursor),
    staleTime: FEED_STALE_TIME_MS,
  });
  const { data: cards, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const duplicateIndexes = useMemo(() => findDuplicateIndexes(cards ?? []), [cards]);

  // Omitted cards add no height, so the list itself would request no further page.
  useEffect(() => {
    const endsWithDuplicate = cards && duplicateIndexes.has(cards.length - 1);
    if (endsWithDuplicate && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [cards, duplicateIndexes, hasNextPage, isFetching, isError, fetchNextPage]);

  return { query, duplicateIndexes, reload: () => reloadLookLists(queryKey) };
}
