import { useMutation } from '@tanstack/react-query';

import { isNotFoundError } from '@/api/errors';
import { getProductByBarcode } from '@/api/generated/products';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { triggerHaptic } from '@/services/haptics';
import { capturePhoto, pickGalleryPhotos, useCameraStore } from '@/stores/cameraStore';

import { GARMENT_CAMERA_HINT } from './useAddGarment';

const UNKNOWN_BARCODE_MESSAGE = "We don't know that barcode. Take a photo instead.";

/** Opens Add Garment with the scanned product, or with a photo when the barcode is unknown. */
export function useBarcodeLookup() {
  const navigation = useAppNavigation();
  const isCapturing = useCameraStore((state) => state.request !== null);
  const lookup = useMutation({ mutationFn: (code: string) => getProductByBarcode(encodeURIComponent(code)) });

  async function takePhoto(notice?: string) {
    const file = await capturePhoto({ hint: GARMENT_CAMERA_HINT, notice });
    if (file) navigation.replace('AddGarment', { file });
  }

  async function choosePhoto() {
    const [file] = await pickGalleryPhotos(1);
    if (file) navigation.replace('AddGarment', { file });
  }

  function lookUpCode(code: string) {
    triggerHaptic('impact');
    lookup.mutate(code, {
      onSuccess: (product) => navigation.replace('AddGarment', { product }),
      onError: (error) => isNotFoundError(error) && takePhoto(UNKNOWN_BARCODE_MESSAGE),
    });
  }

  return {
    // A device runs one camera view at a time.
    isScanning: lookup.isIdle && !isCapturing,
    isPending: lookup.isPending,
    error: lookup.error,
    resumeScanning: lookup.reset,
    lookUpCode,
    takePhoto,
    choosePhoto,
  };
}
