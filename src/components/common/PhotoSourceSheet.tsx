import type { LocalMedia } from '@/services/types';
import { capturePhoto, pickGalleryPhotos } from '@/stores/cameraStore';

import { OptionSheet, type SheetOption } from './OptionSheet';
import type { SheetProps } from './Sheet';

type Props = Omit<SheetProps, 'children'> & {
  /** Called with at least one photo; not called on cancellation. */
  onPick: (photos: LocalMedia[]) => void;
  maxCount?: number;
  /** Shown above the camera's shutter button. */
  cameraHint?: string;
  extraOptions?: SheetOption[];
};

export function PhotoSourceSheet({ onPick, maxCount = 1, cameraHint, extraOptions = [], ...sheetProps }: Props) {
  async function pickFromCamera() {
    const photo = await capturePhoto({ hint: cameraHint });
    if (photo) onPick([photo]);
  }

  async function pickFromGallery() {
    const photos = await pickGalleryPhotos(maxCount);
    if (photos.length > 0) onPick(photos);
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={[
        { icon: 'camera-outline', title: 'Take a photo', description: 'Use your camera', onPress: pickFromCamera },
        {
          icon: 'image-outline',
          title: 'Choose from gallery',
          description: maxCount > 1 ? `Pick up to ${maxCount} photos` : 'Pick a photo you already have',
          onPress: pickFromGallery,
        },
        ...extraOptions,
      ]}
    />
  );
}
