import type { Category, Season } from '@/api/generated/api.schemas';

export type CatalogParamList = {
  Product: { productId: string; lookId?: string };
  ProductList: { category?: Category; season?: Season };
  Drops: undefined;
  AlertsInbox: undefined;
};
