import { useEffect, useMemo } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { GetFeedParams, LookCard } from '@/api/generated/api.schemas';
import { getFeed } from '@/api/generated/feed';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';

import { lookKeys, reloadLookLists } from './lookCache';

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

function removeDuplicates(cards: LookCard[]) {
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

export function useFeed(parameters: FeedParameters) {
  const queryKey = lookKeys.feed(parameters);
  const query = useCursorQuery({
    queryKey,
    fetchPage: (cursor) => fetchFeedPage(parameters, cursor),
    // A background refetch would reorder the cards that the user is looking at.
    staleTime: Infinity,
  });
  const { data: cards, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const looks = useMemo(() => removeDuplicates(cards ?? []), [cards]);

  // A new ranking starts with looks that are already listed. They add no height, so the list requests no further page.
  const endsWithDuplicate = !!cards && cards.findIndex(({ id }) => id === cards.at(-1)?.id) < cards.length - 1;
  useEffect(() => {
    if (endsWithDuplicate && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [cards, endsWithDuplicate, hasNextPage, isFetching, isError, fetchNextPage]);

  return { query, looks, reload: () => reloadLookLists(queryKey) };
}
