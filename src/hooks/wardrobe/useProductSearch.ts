import type { Category } from '@/api/generated/api.schemas';
import { listProducts } from '@/api/generated/products';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';

export function useProductSearch(searchText: string, category: Category | null) {
  const params = {
    query: useDebouncedValue(searchText.trim()) || undefined,
    category: category ?? undefined,
    limit: 30,
  };
  return useCursorQuery({
    queryKey: ['outfit-products', params],
    fetchPage: (cursor) => listProducts({ ...params, cursor }),
  });
}
