import { useEffect, useRef } from 'react';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/common';
import { useCart } from '@/hooks/cart/useCart';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useBounce } from '@/hooks/common/useBounce';
import { countUnits } from '@/utils/cart';

type Props = { variant?: 'plain' | 'overlay' };

export function CartButton({ variant }: Props) {
  const navigation = useAppNavigation();
  const { data: lines = [] } = useCart();
  const unitCount = countUnits(lines);
  const previousCountRef = useRef(unitCount);
  const { bounceStyle, startBounce } = useBounce();

  useEffect(() => {
    if (unitCount > previousCountRef.current) startBounce();
    previousCountRef.current = unitCount;
  }, [unitCount, startBounce]);

  return (
    <Animated.View style={bounceStyle}>
      <IconButton
        icon="cart-outline"
        accessibilityLabel="Cart"
        variant={variant}
        badgeCount={unitCount}
        onPress={() => navigation.navigate('Cart')}
      />
    </Animated.View>
  );
}
