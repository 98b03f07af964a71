import { Column, SkeletonGrid, SkeletonRows } from '@/components/common';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';

import { PROFILE_PHOTO_SIZE } from './ProfileSummary';

export function ProfileSkeleton() {
  return (
    <Column gap="xl">
      <SkeletonRows rowCount={1} imageSize={PROFILE_PHOTO_SIZE} isImageRound />
      <SkeletonGrid columnCount={3} aspectRatio={PORTRAIT_ASPECT_RATIO} />
    </Column>
  );
}
