import { Category } from '@/api/generated/api.schemas';

export const MAX_TRY_ON_ITEM_COUNT = 4;

export const TRY_ON_SLOTS = ['top', 'bottom', 'outerwear', 'shoes'] as const;

export type TryOnSlot = (typeof TRY_ON_SLOTS)[number];

export type TryOnSelectionItem = {
  source: 'product' | 'garment' | 'photo';
  /** The id of the product, the wardrobe garment or the uploaded photo. */
  id: string;
  category: Category;
  title: string;
  imageUrl: string | null;
};

const SLOTS_BY_CATEGORY: Record<Category, TryOnSlot[]> = {
  top: ['top'],
  bottom: ['bottom'],
  dress: ['top', 'bottom'],
  outerwear: ['outerwear'],
  shoes: ['shoes'],
  bag: [],
  accessory: [],
};

export function canTryOn(category: Category) {
  return SLOTS_BY_CATEGORY[category].length > 0;
}

export const TRY_ON_CATEGORIES = Object.values(Category).filter(canTryOn);

function occupiesSlot(item: TryOnSelectionItem, slot: TryOnSlot) {
  return SLOTS_BY_CATEGORY[item.category].includes(slot);
}

export function findItemInSlot(items: TryOnSelectionItem[], slot: TryOnSlot) {
  return items.find((item) => occupiesSlot(item, slot));
}

/** Returns `items` with `newItem` added and the items in its slots removed. */
export function addItem(items: TryOnSelectionItem[], newItem: TryOnSelectionItem) {
  const slots = SLOTS_BY_CATEGORY[newItem.category];
  return [...items.filter((item) => !slots.some((slot) => occupiesSlot(item, slot))), newItem];
}

/** Drops bags and accessories, and keeps the first item of each slot. */
export function assignSlots(items: TryOnSelectionItem[]) {
  return items
    .filter((item) => canTryOn(item.category))
    .reduceRight(addItem, [])
    .reverse();
}
