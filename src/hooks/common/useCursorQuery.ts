import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';

type Cursor = string | undefined;

export type CursorPage<Item> = { results: Item[]; nextCursor: string | null };

/** `data` is the items of all loaded pages. */
export type CursorQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<Item> = Omit<
  UseInfiniteQueryOptions<CursorPage<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> & { fetchPage: (cursor: Cursor) => Promise<CursorPage<Item>> };

function flattenPages<Item>({ pages }: InfiniteData<CursorPage<Item>>) {
  return pages.flatMap((page) => page.results);
}

export function useCursorQuery<Item>({ fetchPage, ...options }: Options<Item>): CursorQuery<Item> {
  return useInfiniteQuery<CursorPage<Item>, Error, Item[], QueryKey, Cursor>({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
  });
}

/** Applies `updateItems` to each cached page of every cursor query whose key starts with `queryKey`. */
export function updateCachedPages<Item>(queryKey: QueryKey, updateItems: (items: Item[], pageIndex: number) => Item[]) {
  queryClient.setQueriesData<InfiniteData<CursorPage<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, results: updateItems(page.results, index) })),
      },
  );
}
