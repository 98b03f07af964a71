import { create } from 'zustand';

import { getServices } from '@/services/registry';
import type { LocalMedia } from '@/services/types';

import { hideToast, showToast } from './toastStore';

export type CaptureOptions = { hint?: string; notice?: string };

type CaptureRequest = CaptureOptions & { resolve: (photo: LocalMedia | null) => void };

export const useCameraStore = create<{ request: CaptureRequest | null }>(() => ({ request: null }));

/** Opens the camera, which offers the gallery when access is denied. Resolves to null on cancellation. */
export function capturePhoto(options: CaptureOptions = {}) {
  finishCapture(null);
  // A toast from the previous screen would cover the camera's notice.
  hideToast();
  return new Promise<LocalMedia | null>((resolve) => useCameraStore.setState({ request: { ...options, resolve } }));
}

export function finishCapture(photo: LocalMedia | null) {
  useCameraStore.getState().request?.resolve(photo);
  useCameraStore.setState({ request: null });
}

/** Opens the gallery. Resolves to an empty array on cancellation, or after reporting a failure. */
export async function pickGalleryPhotos(maxCount: number) {
  try {
    return await getServices().gallery.pickPhotos(maxCount);
  } catch {
    showToast("We couldn't open that photo. Try another one.", { kind: 'error' });
    return [];
  }
}
