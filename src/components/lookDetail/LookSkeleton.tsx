import { useState } from 'react';

import { Column, RemoteImage, Skeleton, SkeletonRows } from '@/components/common';
import { findCachedCard } from '@/hooks/looks/lookCache';
import { useLookFrame } from '@/hooks/looks/useLookFrame';
import { sizes } from '@/styles/tokens';

type Props = { lookId: string };

/** Shows the cover at once when the look was opened from a card. */
export function LookSkeleton({ lookId }: Props) {
  const [cover] = useState(() => findCachedCard(lookId)?.cover);
  const frame = useLookFrame(cover);
  return (
    <Column gap="sm">
      {cover ? (
        <RemoteImage url={cover.thumbnailUrl} style={frame} contentFit="contain" transition={0} />
      ) : (
        <Skeleton height={frame.height} radius={0} />
      )}
      <SkeletonRows rowCount={1} imageSize={sizes.touchTarget} isImageRound />
      <Column gap="sm" hasPageMargin>
        <Skeleton height={16} />
        <Skeleton width="60%" height={16} />
      </Column>
    </Column>
  );
}
