import { EmptyState, OverlayBar, QueryView, Screen } from '@/components/common';
import { ProductDetail } from '@/components/product/ProductDetail';
import { ProductSkeleton } from '@/components/product/ProductSkeleton';
import { useLookAttribution } from '@/hooks/cart/useLookAttribution';
import { useProduct } from '@/hooks/catalog/useProducts';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import type { RootScreenProps } from '@/types/navigation';
import searchIllustration from '@assets/illustrations/search.webp';

export function ProductScreen({ route }: RootScreenProps<'Product'>) {
  const { productId, lookId } = route.params;
  const openTab = useOpenTab();
  const query = useProduct(productId);
  useLookAttribution(productId, lookId);

  if (query.data) return <ProductDetail key={productId} product={query.data} lookId={lookId} />;
  return (
    <Screen isFullBleed>
      <OverlayBar />
      <QueryView query={query} skeleton={<ProductSkeleton />}>
        {() => (
          <EmptyState
            illustration={searchIllustration}
            title="No longer for sale"
            message="This piece has left the shop. There may be something like it."
            action={{ label: 'Browse the shop', onPress: () => openTab('Shop') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
