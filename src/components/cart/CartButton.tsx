import { IconButton } from '@/components/common';
import { useCart } from '@/hooks/cart/useCart';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { countUnits } from '@/utils/cart';

type Props = { variant?: 'plain' | 'overlay' };

export function CartButton({ variant }: Props) {
  const navigation = useAppNavigation();
  const { data: lines = [] } = useCart();
  return (
    <IconButton
      icon="cart-outline"
      accessibilityLabel="Cart"
      variant={variant}
      badgeCount={countUnits(lines)}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
