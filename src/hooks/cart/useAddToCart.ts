import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { showToast } from '@/stores/toastStore';
import type { SizeChoice } from '@/utils/cart';

import { addCartUnit, LIMIT_MESSAGE } from './cartActions';

/** Returns a function that adds one unit of a size, online or offline, and confirms it with a toast. */
export function useAddToCart() {
  const navigation = useAppNavigation();
  return (choice: SizeChoice) => {
    const action = { label: 'View cart', onPress: () => navigation.navigate('Cart') };
    if (addCartUnit(choice)) showToast('Added to your cart', { action });
    else showToast(LIMIT_MESSAGE, { kind: 'info', action });
  };
}
