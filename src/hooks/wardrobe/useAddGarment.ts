import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { capturePhoto, pickGalleryPhotos } from '@/stores/cameraStore';

export const MAX_GALLERY_PHOTO_COUNT = 30;
export const GARMENT_CAMERA_HINT = 'Lay it flat or hang it up, and fit the whole piece in the frame.';

/** The three ways to start adding garments. */
export function useAddGarment() {
  const navigation = useAppNavigation();

  async function takePhoto() {
    const file = await capturePhoto({ hint: GARMENT_CAMERA_HINT });
    if (file) navigation.navigate('AddGarment', { file });
  }

  async function choosePhotos() {
    const files = await pickGalleryPhotos(MAX_GALLERY_PHOTO_COUNT);
    if (files.length > 1) navigation.navigate('ReviewGarments', { files });
    else if (files[0]) navigation.navigate('AddGarment', { file: files[0] });
  }

  return { takePhoto, choosePhotos, scanBarcode: () => navigation.navigate('ScanBarcode') };
}
