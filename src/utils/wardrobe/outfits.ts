import type { Category, Garment, Outfit, OutfitItem, ProductSummary } from '@/api/generated/api.schemas';
import type { TryOnSelectionItem } from '@/utils/tryOnSlots';

export const MAX_OUTFIT_PIECE_COUNT = 20;
export const MAX_OUTFIT_NAME_LENGTH = 60;

/** `x` and `y` are the centre and `size` the side of a square, as fractions of the canvas. `rotation` is in degrees. */
export type Placement = Pick<OutfitItem, 'x' | 'y' | 'size' | 'rotation'>;

/** An outfit item joined with its garment or product. */
export type OutfitPiece = OutfitItem & { title: string; category: Category; thumbnailUrl: string | null };

const CENTRE_PLACEMENT: Placement = { x: 0.5, y: 0.5, size: 0.5, rotation: 0 };

export function getOutfitTitle({ name }: Pick<Outfit, 'name'>) {
  return name || 'Untitled outfit';
}

export function createGarmentItem(id: string): OutfitItem {
  return { type: 'garment', id, ...CENTRE_PLACEMENT, product: null };
}

export function createProductItem(product: ProductSummary): OutfitItem {
  return { type: 'product', id: product.id, ...CENTRE_PLACEMENT, product };
}

/** Whether the item still has the placement that `createGarmentItem` or `createProductItem` gave it. */
export function isUnplaced({ x, y, size }: OutfitItem) {
  return x === CENTRE_PLACEMENT.x && y === CENTRE_PLACEMENT.y && size === CENTRE_PLACEMENT.size;
}

/** Leaves out the items whose garment has been deleted. */
export function resolvePieces(items: OutfitItem[], garmentsById: Map<string, Garment>): OutfitPiece[] {
  return items.flatMap((item) => {
    const source = item.product ?? garmentsById.get(item.id);
    return source
      ? [{ ...item, title: source.title, category: source.category, thumbnailUrl: source.thumbnailUrl }]
      : [];
  });
}

const roundFraction = (value: number) => Math.round(value * 1000) / 1000;

/** Returns the stored form of a piece. */
export function toOutfitItem({ type, id, x, y, size, rotation, product }: OutfitItem): OutfitItem {
  return {
    type,
    id,
    x: roundFraction(x),
    y: roundFraction(y),
    size: roundFraction(size),
    rotation: Math.round(rotation),
    product,
  };
}

export function toTryOnItem({ type, id, category, title, thumbnailUrl }: OutfitPiece): TryOnSelectionItem {
  return { source: type, id, category, title, imageUrl: thumbnailUrl };
}

export function containsItem(outfit: Outfit, itemId: string) {
  return outfit.itemRefs.some((item) => item.id === itemId);
}
