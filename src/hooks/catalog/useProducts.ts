import { useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import type {
  Category,
  Gender,
  GetFeedPriceBand as PriceBand,
  ListProductsSort,
  Season,
} from '@/api/generated/api.schemas';
import { getProduct, listDrops, listProducts } from '@/api/generated/products';
import { queryClient } from '@/api/queryClient';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { isDrop } from '@/utils/drops';
import type { PriceRange } from '@/utils/priceRange';

const DROP_PAGE_SIZE = 100;

const PRICE_RANGES: Record<PriceBand, Partial<PriceRange>> = {
  under_50: { priceMax: 4_999 },
  from_50_to_100: { priceMin: 5_000, priceMax: 9_999 },
  from_100_to_200: { priceMin: 10_000, priceMax: 20_000 },
  over_200: { priceMin: 20_001 },
};

export type ProductFilters = { gender?: Gender; season?: Season; priceBand?: PriceBand };

type ProductParameters = ProductFilters & { category?: Category; sort?: ListProductsSort };

const catalogQueryKey = ['catalog'] as const;

export function invalidateCatalog() {
  return queryClient.invalidateQueries({ queryKey: catalogQueryKey });
}

export function useProducts({ priceBand, ...otherParameters }: ProductParameters) {
  const params = { ...otherParameters, ...(priceBand && PRICE_RANGES[priceBand]) };
  return useCursorQuery({
    queryKey: [...catalogQueryKey, 'list', params],
    fetchPage: (cursor) => listProducts({ ...params, cursor }),
  });
}

/** `data` is null for a product that has left the shop. */
export function useProduct(productId: string) {
  return useQuery({
    queryKey: [...catalogQueryKey, 'detail', productId],
    queryFn: () => getProduct(productId).catch(ignoreNotFound),
    staleTime: 0,
  });
}

/** The live and upcoming drops, in order of their start. */
export function useDrops() {
  return useCursorQuery({
    queryKey: [...catalogQueryKey, 'drops'],
    async fetchPage(cursor) {
      const page = await listDrops({ cursor, limit: DROP_PAGE_SIZE });
      return { ...page, results: page.results.filter(isDrop) };
    },
  });
}
