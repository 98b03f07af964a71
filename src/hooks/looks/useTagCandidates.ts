import { isNotFoundError } from '@/api/errors';
import type { Category, Garment } from '@/api/generated/api.schemas';
import { getProduct, listProducts } from '@/api/generated/products';
import { listGarments } from '@/api/generated/wardrobe';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';

/** Whole rows of three tiles. */
const PAGE_SIZE = 24;

export function useTaggableProducts(searchText: string, category: Category | undefined) {
  const query = useDebouncedValue(searchText.trim()) || undefined;
  return useCursorQuery({
    queryKey: ['tagCandidates', 'products', { query, category }],
    fetchPage: (cursor) => listProducts({ query, category, cursor, limit: PAGE_SIZE }),
  });
}

export function useTaggableGarments() {
  return useCursorQuery({
    queryKey: ['tagCandidates', 'garments'],
    fetchPage: (cursor) => listGarments({ cursor, limit: PAGE_SIZE }),
    staleTime: 0,
  });
}

/** Resolves to null when `garment` has no product or its product has left the shop. */
export async function findGarmentProduct({ productId }: Garment) {
  try {
    return productId ? await getProduct(productId) : null;
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}
