import type { MediaType } from '@/api/generated/api.schemas';
import { PhotoSourceSheet, type SheetOption, type SheetProps } from '@/components/common';
import { getServices } from '@/services/registry';
import type { LocalMedia } from '@/services/types';
import { showToast } from '@/stores/toastStore';
import { findVideoError, MAX_PHOTO_COUNT, MAX_VIDEO_SECONDS } from '@/utils/lookDraft';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  photoCount: number;
  onPick: (files: LocalMedia[], mediaType: MediaType) => void;
};

export function MediaSourceSheet({ photoCount, onPick, ...sheetProps }: Props) {
  async function pickVideo() {
    try {
      const video = await getServices().gallery.pickVideo();
      if (!video) return;
      const errorMessage = findVideoError(video);
      if (errorMessage) showToast(errorMessage, { kind: 'error' });
      else onPick([video], 'video');
    } catch {
      showToast("We couldn't open that video. Try another one.", { kind: 'error' });
    }
  }

  const videoOption: SheetOption = {
    icon: 'video-outline',
    title: 'Choose a video',
    description: `Up to ${MAX_VIDEO_SECONDS} seconds`,
    onPress: pickVideo,
  };

  return (
    <PhotoSourceSheet
      {...sheetProps}
      title="Add to your look"
      maxCount={MAX_PHOTO_COUNT - photoCount}
      cameraHint="Fit the whole outfit in the frame"
      extraOptions={photoCount === 0 ? [videoOption] : []}
      onPick={(photos) => onPick(photos, 'photo')}
    />
  );
}
