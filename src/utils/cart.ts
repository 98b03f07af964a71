import type { CartLine, Product, Store, Variant } from '@/api/generated/api.schemas';

import { getSalePhase } from './drops';

const MAX_LINE_QTY = 10;
/** Per shopper, across all sizes of a drop. */
export const MAX_DROP_QTY = 2;

export type SizeChoice = { product: Product; variant: Variant };

export function createCartLine({ product, variant }: SizeChoice, qty: number): CartLine {
  const { id: variantId, size, stock } = variant;
  return { variantId, size, stock, qty, isAvailable: true, product, store: product.store };
}

/** Returns the cart with `editedLine` added, replaced or, at quantity 0, removed. */
export function applyCartEdit(lines: CartLine[], editedLine: CartLine) {
  const isEdited = (line: CartLine) => line.variantId === editedLine.variantId;
  const editedLines = lines.some(isEdited)
    ? lines.map((line) => (isEdited(line) ? { ...line, qty: editedLine.qty } : line))
    : [...lines, editedLine];
  return editedLines.filter((line) => line.qty > 0);
}

export function computeTotalMinor(lines: CartLine[]) {
  return lines.reduce((total, line) => total + line.product.priceMinor * line.qty, 0);
}

export function countUnits(lines: { qty: number }[]) {
  return lines.reduce((total, line) => total + line.qty, 0);
}

/** Returns how many more units of `line`'s size fit in a cart that holds `lines`. */
export function countAddableUnits({ variantId, product, stock }: CartLine, lines: CartLine[]) {
  const sizeQty = countUnits(lines.filter((line) => line.variantId === variantId));
  const productQty = countUnits(lines.filter((line) => line.product.id === product.id));
  const allowedQty = product.isDrop ? MAX_DROP_QTY - productQty : MAX_LINE_QTY - sizeQty;
  return Math.max(0, Math.min(allowedQty, stock - sizeQty));
}

export function groupByStore(lines: CartLine[]): { store: Store; lines: CartLine[] }[] {
  const storesById = new Map(lines.map(({ store }) => [store.id, store]));
  return [...storesById.values()].map((store) => ({
    store,
    lines: lines.filter((line) => line.store.id === store.id),
  }));
}

/** Returns why `line` cannot be paid for, or null. */
export function getStockProblem({ product, isAvailable, stock, qty }: CartLine) {
  if (!isAvailable) return 'No longer available';
  if (getSalePhase(product) !== 'on_sale') return 'Not on sale yet';
  if (stock === 0) return 'Size sold out';
  return stock < qty ? `Only ${stock} left` : null;
}

/** "M" becomes "Size M", and "One size" stays as it is. */
export function formatSize(size: string) {
  return /size/i.test(size) ? size : `Size ${size}`;
}

/** "Size M", or "Size M · Qty 2" for more than one unit. */
export function formatSizeAndQty({ size, qty }: { size: string; qty: number }) {
  return qty > 1 ? `${formatSize(size)} · Qty ${qty}` : formatSize(size);
}
