import { useQuery } from '@tanstack/react-query';

import type { Category, Season } from '@/api/generated/api.schemas';
import { listProducts } from '@/api/generated/products';

const PRODUCT_COUNT = 6;

export function useSeasonalProducts(category: Category, season: Season) {
  return useQuery({
    queryKey: ['seasonal-products', category, season],
    queryFn: async () => (await listProducts({ category, season, limit: PRODUCT_COUNT })).results,
  });
}
