import { QueryView, Screen } from '@/components/common';
import { OutfitForm } from '@/components/outfits/OutfitForm';
import { DetailSkeleton } from '@/components/wardrobe/DetailSkeleton';
import { RecordScreen } from '@/components/wardrobe/RecordScreen';
import { useGarments, useOutfits } from '@/hooks/wardrobe/queries';
import type { RootScreenProps } from '@/types/navigation';

export function OutfitEditorScreen({ route, navigation }: RootScreenProps<'OutfitEditor'>) {
  const { outfitId, calendarDay, ...prefill } = route.params ?? {};
  const garments = useGarments();
  const outfits = useOutfits();

  // Without the garments, saving would drop an outfit's pieces.
  if (!garments.data) {
    return (
      <Screen>
        <QueryView query={garments} skeleton={<DetailSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  if (!outfitId) {
    const isScheduling = !!(prefill.date ?? prefill.planId);
    return (
      <OutfitForm
        prefill={prefill}
        onChooseSaved={isScheduling ? (outfit) => navigation.setParams({ outfitId: outfit.id }) : undefined}
      />
    );
  }
  return (
    <RecordScreen query={outfits} id={outfitId} noun="outfit" skeleton={<DetailSkeleton />}>
      {(outfit) => (
        <OutfitForm
          key={outfit.id}
          outfit={outfit}
          prefill={prefill}
          onAddAnother={calendarDay && (() => navigation.replace('OutfitEditor', calendarDay))}
        />
      )}
    </RecordScreen>
  );
}
