import { useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/errors';
import { getProduct } from '@/api/generated/products';

const findProduct = (productId: string) => getProduct(productId).catch(ignoreNotFound);

/** Loads the products' current sizes and stock. Products that have left the shop are omitted. */
export function useProductsWithStock(productIds: string[], { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: ['productStock', productIds],
    queryFn: async () => (await Promise.all(productIds.map(findProduct))).filter((product) => product !== null),
    staleTime: 0,
    enabled,
  });
}
