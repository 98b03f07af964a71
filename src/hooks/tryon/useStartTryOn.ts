import { useCallback } from 'react';

import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { replaceSelection } from '@/stores/tryOnStore';
import type { TryOnSelectionItem } from '@/utils/tryOnSlots';

/** Returns a function that fills the Try-On Studio with `items` and opens it. */
export function useStartTryOn() {
  const openTab = useOpenTab();
  return useCallback(
    (items: TryOnSelectionItem[], lookId?: string) => {
      replaceSelection(items, lookId);
      openTab('TryOn');
    },
    [openTab],
  );
}
