import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import outfitsIllustration from '@assets/illustrations/outfits.webp';

import { Button, EmptyState, QueryView, Screen, SearchField, SkeletonGrid } from '@/components/common';
import { OutfitGrid } from '@/components/outfits/OutfitGrid';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/wardrobe/FloatingButton';
import { NoMatchState } from '@/components/wardrobe/NoMatchState';
import { SelectionHeader } from '@/components/wardrobe/SelectionHeader';
import { confirmOutfitDeletion } from '@/hooks/wardrobe/deletions';
import { useOutfits } from '@/hooks/wardrobe/queries';
import { useSelection } from '@/hooks/wardrobe/useSelection';
import { PORTRAIT_ASPECT_RATIO, spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { matchesSearch } from '@/utils/wardrobe/garments';

export function OutfitsScreen({ navigation }: RootScreenProps<'Outfits'>) {
  const query = useOutfits();
  const selection = useSelection();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => query.data?.filter((outfit) => matchesSearch(searchText, [outfit.name])) ?? [],
    [query.data, searchText],
  );
  const hasOutfits = !!query.data?.length;

  const createOutfit = () => navigation.navigate('OutfitEditor');
  const deleteSelection = () =>
    confirmOutfitDeletion(query.data?.filter(({ id }) => selection.ids.includes(id)) ?? [], selection.clear);

  const emptyState = (
    <EmptyState
      illustration={outfitsIllustration}
      title="No outfits yet"
      message="Mix your own pieces with ones from the shop, or let us suggest a combination."
      action={{ label: 'Create an outfit', onPress: createOutfit }}
    />
  );
  return (
    <Screen
      title="Outfits"
      header={selection.isActive ? <SelectionHeader selection={selection} /> : undefined}
      footer={
        selection.isActive && (
          <Button label="Delete" icon="trash-can-outline" variant="danger" onPress={deleteSelection} />
        )
      }
    >
      {hasOutfits && (
        <SearchField
          label="Search outfits"
          value={searchText}
          onChangeText={setSearchText}
          containerStyle={styles.search}
        />
      )}
      <QueryView query={query} skeleton={<SkeletonGrid aspectRatio={PORTRAIT_ASPECT_RATIO} hasCaption />}>
        {() => (
          <OutfitGrid
            outfits={matches}
            selectedIds={selection.isActive ? selection.ids : undefined}
            onPress={
              selection.isActive
                ? selection.toggle
                : (outfit) => navigation.navigate('OutfitEditor', { outfitId: outfit.id })
            }
            onLongPress={selection.toggle}
            empty={hasOutfits ? <NoMatchState onClear={() => setSearchText('')} /> : emptyState}
            onRefresh={query.refetch}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
          />
        )}
      </QueryView>
      {hasOutfits && !selection.isActive && <FloatingButton accessibilityLabel="New outfit" onPress={createOutfit} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
