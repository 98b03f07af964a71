import { Column, Skeleton } from '@/components/common';
import { sizes } from '@/styles/tokens';

import { useGalleryFrame } from './ProductGallery';

export function ProductSkeleton() {
  const frame = useGalleryFrame();
  return (
    <Column gap="lg">
      <Skeleton height={frame.height} radius={0} />
      <Column gap="md" hasPageMargin>
        <Skeleton width="45%" height={14} />
        <Skeleton width="75%" height={24} />
        <Skeleton width="30%" height={24} />
        <Skeleton height={sizes.touchTarget} />
      </Column>
    </Column>
  );
}
