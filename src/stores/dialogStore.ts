import { create } from 'zustand';

import { getServices } from '@/services/registry';

type DialogOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type DialogRequest = DialogOptions & { resolve: (isConfirmed: boolean) => void };

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

/** Shows the confirmation dialog. Resolves to whether the user confirmed. */
export function confirmAction(options: DialogOptions) {
  closeDialog(false);
  return new Promise<boolean>((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}

export function closeDialog(isConfirmed: boolean) {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Explains a denied permission and offers the system settings. */
export async function promptForSettings(options: Pick<DialogOptions, 'title' | 'message'>) {
  const isConfirmed = await confirmAction({ ...options, confirmLabel: 'Open Settings', cancelLabel: 'Not now' });
  if (isConfirmed) await getServices().openSettings();
}
