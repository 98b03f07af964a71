import { create } from 'zustand';

import { getErrorMessage } from '@/api/errors';
import { triggerHaptic } from '@/services/haptics';

type Toast = {
  message: string;
  kind: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, { kind = 'success', action }: Partial<Omit<Toast, 'message'>> = {}) {
  if (kind !== 'info') triggerHaptic(kind);
  useToastStore.setState({ toast: { message, kind, action } });
}

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), { kind: 'error' });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
