import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBackButton } from '@/hooks/common/useAndroidBackButton';
import { triggerHaptic } from '@/services/haptics';
import { setMembership } from '@/utils/collections';

export type Selection = ReturnType<typeof useSelection>;

/** Multi-select in a grid. It is active while at least one id is selected. */
export function useSelection() {
  const [ids, setIds] = useState<string[]>([]);
  const isActive = ids.length > 0;
  const clear = () => setIds([]);
  useAndroidBackButton(useIsFocused() && isActive, clear);

  function toggle({ id }: { id: string }) {
    triggerHaptic('selection');
    setIds((currentIds) => setMembership(currentIds, id, !currentIds.includes(id)));
  }

  return { ids, isActive, toggle, clear };
}
