import cartIllustration from '@assets/illustrations/cart.webp';
import { EmptyState } from '@/components/common';
import { useOpenTab } from '@/hooks/common/useAppNavigation';

export function EmptyCart() {
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={cartIllustration}
      title="Your cart is empty"
      message="Try something on, and add it here when it feels right."
      action={{ label: 'Browse the shop', onPress: () => openTab('Shop') }}
    />
  );
}
