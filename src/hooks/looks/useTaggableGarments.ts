import { ignoreNotFound } from '@/api/errors';
import type { Garment } from '@/api/generated/api.schemas';
import { getProduct } from '@/api/generated/products';
import { listGarments } from '@/api/generated/wardrobe';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';

/** Whole rows of three tiles. */
const PAGE_SIZE = 30;

/** The server's list, not the offline cache: a tag cannot refer to a garment that has not synced. */
export function useTaggableGarments() {
  return useCursorQuery({
    queryKey: ['taggableGarments'],
    fetchPage: (cursor) => listGarments({ cursor, limit: PAGE_SIZE }),
    staleTime: 0,
  });
}

/** Resolves to null when the garment has no product or its product has left the shop. */
export async function findGarmentProduct({ productId }: Garment) {
  return productId ? getProduct(productId).catch(ignoreNotFound) : null;
}
