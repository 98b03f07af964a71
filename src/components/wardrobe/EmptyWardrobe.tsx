import wardrobeIllustration from '@assets/illustrations/wardrobe.webp';

import { EmptyState, ScrollContent } from '@/components/common';
import { MAX_GALLERY_PHOTO_COUNT, useAddGarment } from '@/hooks/wardrobe/useAddGarment';

type Props = { onRefresh: () => Promise<unknown> };

export function EmptyWardrobe({ onRefresh }: Props) {
  const { choosePhotos } = useAddGarment();
  return (
    <ScrollContent onRefresh={onRefresh} hasPageMargin={false}>
      <EmptyState
        illustration={wardrobeIllustration}
        title="Your wardrobe is empty"
        message={`Pick up to ${MAX_GALLERY_PHOTO_COUNT} photos at once. We'll cut out each piece and fill in the details.`}
        action={{ label: 'Add from photos', onPress: choosePhotos }}
      />
    </ScrollContent>
  );
}
