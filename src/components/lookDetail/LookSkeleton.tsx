import { useState } from 'react';

import { Column, RemoteImage, Skeleton, SkeletonRows } from '@/components/common';
import { findCachedCard } from '@/hooks/looks/lookCache';
import { PORTRAIT_ASPECT_RATIO, sizes } from '@/styles/tokens';
import { getFrameAspectRatio } from '@/utils/pinLayout';

type Props = { lookId: string };

/** Shows the cover at once when the look was opened from a card. */
export function LookSkeleton({ lookId }: Props) {
  const [cover] = useState(() => findCachedCard(lookId)?.cover);
  return (
    <Column gap="sm">
      {cover ? (
        <RemoteImage
          url={cover.thumbnailUrl}
          aspectRatio={getFrameAspectRatio(cover)}
          contentFit="contain"
          transition={0}
        />
      ) : (
        <Skeleton aspectRatio={PORTRAIT_ASPECT_RATIO} radius={0} />
      )}
      <SkeletonRows rowCount={1} imageSize={sizes.touchTarget} isImageRound />
      <Column gap="sm" hasPageMargin>
        <Skeleton height={16} />
        <Skeleton width="60%" height={16} />
      </Column>
    </Column>
  );
}
