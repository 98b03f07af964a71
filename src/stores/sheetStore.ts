import type { ReactNode } from 'react';
import { create } from 'zustand';

import { removeById, updateById } from '@/utils/collections';

/** One opening of a sheet, until its closing animation ends. A reopened sheet has a new `id`. */
export type SheetPresentation = { id: string; content: ReactNode; onClose: () => void; isClosing: boolean };

/** `presentations` is in stacking order, bottom first. */
export const useSheetStore = create<{ presentations: SheetPresentation[] }>(() => ({ presentations: [] }));

function updatePresentations(update: (presentations: SheetPresentation[]) => SheetPresentation[]) {
  useSheetStore.setState(({ presentations }) => ({ presentations: update(presentations) }));
}

/** Adds a presentation on top, or replaces the one with the same `id`. */
export function showSheet(options: Omit<SheetPresentation, 'isClosing'>) {
  const presentation = { ...options, isClosing: false };
  updatePresentations((presentations) =>
    presentations.some(({ id }) => id === options.id)
      ? updateById(presentations, options.id, () => presentation)
      : [...presentations, presentation],
  );
}

/** Starts the closing animation, which keeps showing the last content. */
export function closeSheet(id: string) {
  updatePresentations((presentations) => updateById(presentations, id, () => ({ isClosing: true })));
}

export function removeSheet(id: string) {
  updatePresentations((presentations) => removeById(presentations, id));
}
