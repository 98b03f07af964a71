import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { showToast } from '@/stores/toastStore';
import { createCartLine, type SizeChoice } from '@/utils/cart';

import { addCartUnits } from './useCart';

/** Returns a function that adds one unit of each choice, online or offline, and confirms it with a toast. */
export function useAddToCart() {
  const navigation = useAppNavigation();
  return (choices: SizeChoice[]) => {
    const addedCounts = choices.map((choice) => addCartUnits(createCartLine(choice, 1)));
    const action = { label: 'View cart', onPress: () => navigation.navigate('Cart') };
    if (addedCounts.some((count) => count > 0)) showToast('Added to your cart', { action });
    else showToast("You can't add any more of this size", { kind: 'info', action });
  };
}
