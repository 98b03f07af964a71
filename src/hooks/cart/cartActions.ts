import type { CartLine } from '@/api/generated/api.schemas';
import { showToast } from '@/stores/toastStore';
import { countAddableUnits, createCartLine, type SizeChoice } from '@/utils/cart';

import { cartQuery, setCartQty } from './useCart';

export const LIMIT_MESSAGE = "You can't add any more of this size";

const getCartLines = () => cartQuery.getData() ?? [];

function increaseCartQty(line: CartLine, addedQty: number) {
  const currentQty = getCartLines().find(({ variantId }) => variantId === line.variantId)?.qty ?? 0;
  setCartQty(line, currentQty + addedQty);
}

/** Adds one unit of `choice`, unless its stock or a purchase limit is reached. Returns whether it was added. */
export function addCartUnit(choice: SizeChoice) {
  const line = createCartLine(choice, 1);
  const isAddable = countAddableUnits(line, getCartLines()) > 0;
  if (isAddable) increaseCartQty(line, 1);
  return isAddable;
}

/** Moves as many of `line`'s units as fit to another size. When none fits, `line` stays as it is. */
export function changeCartSize(line: CartLine, choice: SizeChoice) {
  if (choice.variant.id === line.variantId) return;
  const newLine = createCartLine(choice, line.qty);
  const otherLines = getCartLines().filter(({ variantId }) => variantId !== line.variantId);
  const movedQty = Math.min(line.qty, countAddableUnits(newLine, otherLines));
  if (movedQty === 0) return showToast(LIMIT_MESSAGE, { kind: 'info' });
  setCartQty(line, 0);
  increaseCartQty(newLine, movedQty);
  if (movedQty < line.qty) showToast(`We could only add ${movedQty} in ${newLine.size}`, { kind: 'info' });
}

export function removeCartLine(line: CartLine) {
  setCartQty(line, 0);
  const action = { label: 'Undo', onPress: () => setCartQty(line, line.qty) };
  showToast('Removed from your cart', { kind: 'info', action });
}
