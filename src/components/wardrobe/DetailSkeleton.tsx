import { Column, Skeleton } from '@/components/common';
import { sizes } from '@/styles/tokens';

/** A large image above label and value rows. */
export function DetailSkeleton() {
  return (
    <Column gap="md" hasPageMargin>
      <Skeleton aspectRatio={1.2} />
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} height={sizes.touchTarget} />
      ))}
    </Column>
  );
}
