import wardrobeIllustration from '@assets/illustrations/wardrobe.webp';

import { EmptyState, ScrollContent } from '@/components/common';
import { MAX_GALLERY_PHOTO_COUNT, useAddGarment } from '@/hooks/wardrobe/useAddGarment';

import { FLOATING_BUTTON_SIZE } from './FloatingButton';

type Props = { onRefresh: () => Promise<unknown> };

export function EmptyWardrobe({ onRefresh }: Props) {
  const { choosePhotos } = useAddGarment();
  return (
    <ScrollContent
      onRefresh={onRefresh}
      hasPageMargin={false}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_SIZE }}
    >
      <EmptyState
        illustration={wardrobeIllustration}
        title="Your wardrobe is empty"
        message={`Pick up to ${MAX_GALLERY_PHOTO_COUNT} photos at once. We'll cut out each piece and fill in the details.`}
        action={{ label: 'Add from photos', onPress: choosePhotos }}
      />
    </ScrollContent>
  );
}
