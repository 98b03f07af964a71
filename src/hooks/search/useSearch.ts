import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type {
  Hashtag,
  LookCard,
  ProductSummary,
  ListSearchResultsType as SearchType,
  UserListItem,
} from '@/api/generated/api.schemas';
import { listBrands, listSearchResults } from '@/api/generated/search';
import { type CursorPage, useCursorQuery } from '@/hooks/common/useCursorQuery';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { lookKeys } from '@/hooks/looks/lookCache';
import { userKeys } from '@/hooks/social/userCache';

type ResultByType = { users: UserListItem; looks: LookCard; products: ProductSummary; hashtags: Hashtag };

/** Users and looks are keyed with their own kind, so that follows, edits and deletions reach the results. */
const KEY_PREFIXES = { users: userKeys.all, looks: lookKeys.lists, products: [], hashtags: [] };

export function useSearchResults<Type extends SearchType>(type: Type, query: string) {
  return useCursorQuery({
    queryKey: [...KEY_PREFIXES[type], 'search', type, query],
    fetchPage: (cursor) => listSearchResults({ type, query, cursor }) as Promise<CursorPage<ResultByType[Type]>>,
  });
}

/** Returns the first type of result that has a match for `query`. */
export function useFirstMatchingType(query: string) {
  const queries = {
    users: useSearchResults('users', query),
    looks: useSearchResults('looks', query),
    products: useSearchResults('products', query),
    hashtags: useSearchResults('hashtags', query),
  };
  return (Object.keys(queries) as SearchType[]).find((type) => queries[type].data?.length);
}

export function useBrands(searchText: string) {
  const query = useDebouncedValue(searchText);
  return useQuery({
    queryKey: ['brands', query],
    queryFn: () => listBrands({ query }),
    placeholderData: keepPreviousData,
  });
}
