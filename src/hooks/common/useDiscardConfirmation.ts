import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirmAction } from '@/stores/dialogStore';

import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen closes with unsaved changes. Call the returned function after saving, before navigating. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean) {
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirmAction({
        title: 'Discard changes?',
        message: "What you've entered here won't be saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
