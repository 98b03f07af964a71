import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the app is in the foreground. */
export function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
