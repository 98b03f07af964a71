import { create } from 'zustand';

import { assignSlots, type TryOnSelectionItem } from '@/utils/tryOnSlots';

import { registerSignOutCleanup } from './authStore';

type TryOnState = {
  items: TryOnSelectionItem[];
  /** The look that the items came from. */
  lookId: string | null;
};

export const useTryOnStore = create<TryOnState>(() => ({ items: [], lookId: null }));

export function replaceSelection(items: TryOnSelectionItem[], lookId: string | null = null) {
  useTryOnStore.setState({ items: assignSlots(items), lookId });
}

registerSignOutCleanup(() => useTryOnStore.setState(useTryOnStore.getInitialState()));
