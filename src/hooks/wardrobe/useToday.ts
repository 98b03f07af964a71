import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday } from '@/utils/dates';

/** The device's local date, read again when the app returns to the foreground. */
export function useToday() {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
