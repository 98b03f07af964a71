import { create } from 'zustand';

import type { TryOnJob } from '@/api/generated/api.schemas';
import { triggerHaptic } from '@/services/haptics';
import { addItem, assignSlots, MAX_TRY_ON_ITEM_COUNT, type TryOnSelectionItem } from '@/utils/tryOnSlots';

import { registerSignOutCleanup } from './authStore';
import { showToast } from './toastStore';

export type TryOnPresets = Pick<TryOnJob, 'pose' | 'background' | 'lighting'>;

type TryOnState = {
  avatarId: string | null;
  items: TryOnSelectionItem[];
  presets: TryOnPresets;
  /** The look that the selection came from, for as long as one of its items is selected. */
  lookId: string | null;
  lookItemIds: string[];
  /** The item that the open picker is replacing. It stays selected until then, outside the item limit. */
  swappedItemId: string | null;
};

export const useTryOnStore = create<TryOnState>(() => ({
  avatarId: null,
  items: [],
  presets: { pose: 'standing', background: 'studio', lighting: 'soft' },
  lookId: null,
  lookItemIds: [],
  swappedItemId: null,
}));

export function selectAvatar(avatarId: string) {
  useTryOnStore.setState({ avatarId });
}

export function selectPresets(changes: Partial<TryOnPresets>) {
  useTryOnStore.setState(({ presets }) => ({ presets: { ...presets, ...changes } }));
}

export function replaceSelection(items: TryOnSelectionItem[], lookId: string | null = null) {
  useTryOnStore.setState({ items: assignSlots(items), lookId, lookItemIds: items.map((item) => item.id) });
}

function setItems(items: TryOnSelectionItem[]) {
  useTryOnStore.setState(({ lookId, lookItemIds }) => ({
    items,
    lookId: items.some((item) => lookItemIds.includes(item.id)) ? lookId : null,
  }));
}

export function deselectItem(itemId: string) {
  setItems(useTryOnStore.getState().items.filter((item) => item.id !== itemId));
}

export function setSwappedItem(swappedItemId: string | null) {
  useTryOnStore.setState({ swappedItemId });
}

/** Returns whether another item can be selected, and shows the limit message when none can. */
export function checkItemLimit() {
  const { items, swappedItemId } = useTryOnStore.getState();
  const isBelowLimit = items.filter((item) => item.id !== swappedItemId).length < MAX_TRY_ON_ITEM_COUNT;
  if (!isBelowLimit) {
    showToast(`You can try on up to ${MAX_TRY_ON_ITEM_COUNT} garments at once. Remove one first.`, { kind: 'error' });
  }
  return isBelowLimit;
}

export function toggleItem(item: TryOnSelectionItem) {
  const { items } = useTryOnStore.getState();
  triggerHaptic('selection');
  if (items.some(({ id }) => id === item.id)) deselectItem(item.id);
  else if (checkItemLimit()) setItems(addItem(items, item));
}

registerSignOutCleanup(() => useTryOnStore.setState(useTryOnStore.getInitialState()));
