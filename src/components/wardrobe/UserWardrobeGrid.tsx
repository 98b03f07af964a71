import type { ReactElement } from 'react';
import lockedIllustration from '@assets/illustrations/locked.webp';
import wardrobeIllustration from '@assets/illustrations/wardrobe.webp';

import { isNotFoundError } from '@/api/errors';
import type { GarmentSummary } from '@/api/generated/api.schemas';
import { Column, EmptyState, GarmentTile, PaginatedList, ScrollContent, SkeletonGrid, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useUserGarments } from '@/hooks/wardrobe/queries';

type Props = { handle: string; header?: ReactElement };

/** Another user's wardrobe. A garment from the shop opens its product. */
export function UserWardrobeGrid({ handle, header }: Props) {
  const query = useUserGarments(handle);
  if (isNotFoundError(query.error)) {
    return (
      <ScrollContent onRefresh={query.refetch} hasPageMargin={false}>
        {header}
        <EmptyState
          illustration={lockedIllustration}
          title="This wardrobe is private"
          message={`${handle} doesn't share their wardrobe with you.`}
        />
      </ScrollContent>
    );
  }
  return (
    <PaginatedList
      query={query}
      header={header}
      numColumns={3}
      keyExtractor={(garment) => garment.id}
      renderItem={(garment) => <UserGarment garment={garment} />}
      skeleton={<SkeletonGrid columnCount={3} hasCaption />}
      empty={
        <EmptyState
          illustration={wardrobeIllustration}
          title="Nothing here yet"
          message={`${handle} hasn't added any pieces.`}
        />
      }
    />
  );
}

function UserGarment({ garment: { title, thumbnailUrl, productId } }: { garment: GarmentSummary }) {
  const navigation = useAppNavigation();
  return (
    <Column gap="xs">
      <GarmentTile
        imageUrl={thumbnailUrl}
        accessibilityLabel={title}
        onPress={productId ? () => navigation.push('Product', { productId }) : undefined}
      />
      <Text aria-hidden variant="caption" color="textSecondary" numberOfLines={1}>
        {title}
      </Text>
    </Column>
  );
}
