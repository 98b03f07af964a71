import { EmptyState, QueryView, SkeletonGrid } from '@/components/common';
import { OutfitGrid } from '@/components/outfits/OutfitGrid';
import { GarmentBrowser, GarmentBrowserSkeleton } from '@/components/wardrobe/GarmentBrowser';
import { useAppNavigation, useOpenTab } from '@/hooks/common/useAppNavigation';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { useGarments, useGarmentsById, useOutfits } from '@/hooks/wardrobe/queries';
import { toggleItem } from '@/stores/tryOnStore';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import { canTryOn } from '@/utils/tryOnSlots';
import { resolvePieces, toTryOnItem } from '@/utils/wardrobe/outfits';
import type { Outfit } from '@/api/generated/api.schemas';
import outfitsIllustration from '@assets/illustrations/outfits.webp';
import wardrobeIllustration from '@assets/illustrations/wardrobe.webp';

export function GarmentSource({ selectedIds }: { selectedIds: string[] }) {
  const openTab = useOpenTab();
  const query = useGarments();
  const garments = query.data?.filter((garment) => canTryOn(garment.category)) ?? [];
  return (
    <QueryView
      query={query}
      skeleton={<GarmentBrowserSkeleton />}
      isEmpty={() => garments.length === 0}
      empty={
        <EmptyState
          illustration={wardrobeIllustration}
          title="No clothes here yet"
          message="Add what you own, then see how it goes with something new."
          action={{ label: 'Open my wardrobe', onPress: () => openTab('Wardrobe') }}
        />
      }
    >
      {() => (
        <GarmentBrowser
          garments={garments}
          selectedIds={selectedIds}
          onRefresh={query.refetch}
          onPress={({ id, category, title, thumbnailUrl }) =>
            toggleItem({ source: 'garment', id, category, title, imageUrl: thumbnailUrl })
          }
        />
      )}
    </QueryView>
  );
}

/** Choosing an outfit replaces the whole selection and returns to the Studio. */
export function OutfitSource() {
  const navigation = useAppNavigation();
  const startTryOn = useStartTryOn();
  const query = useOutfits();
  const garmentsById = useGarmentsById();
  const listItems = (outfit: Outfit) => resolvePieces(outfit.itemRefs, garmentsById).map(toTryOnItem);
  const outfits = query.data?.filter((outfit) => listItems(outfit).some((item) => canTryOn(item.category))) ?? [];
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonGrid aspectRatio={PORTRAIT_ASPECT_RATIO} />}
      isEmpty={() => outfits.length === 0}
      empty={
        <EmptyState
          illustration={outfitsIllustration}
          title="No outfits yet"
          message="Save an outfit and you can try all of it on with one tap."
          action={{ label: 'Create an outfit', onPress: () => navigation.navigate('OutfitEditor') }}
        />
      }
    >
      {() => (
        <OutfitGrid outfits={outfits} onRefresh={query.refetch} onPress={(outfit) => startTryOn(listItems(outfit))} />
      )}
    </QueryView>
  );
}
