import { getServices } from '@/services/registry';
import cameraIllustration from '@assets/illustrations/camera.webp';

import { EmptyState } from './EmptyState';

type Props = { onChooseFromGallery: () => void };

export function CameraDeniedState({ onChooseFromGallery }: Props) {
  return (
    <EmptyState
      illustration={cameraIllustration}
      title="Camera access is off"
      message="Choose a photo from your gallery instead, or allow the camera in Settings."
      action={{ label: 'Choose from gallery', onPress: onChooseFromGallery }}
      secondaryAction={{ label: 'Open Settings', onPress: getServices().openSettings }}
    />
  );
}
