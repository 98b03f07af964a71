import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Garment } from '@/api/generated/api.schemas';
import { Button, Chip, Column, QueryView, Row, Screen, SkeletonRows, UnderlineTabs } from '@/components/common';
import { AddGarmentMenu } from '@/components/wardrobe/AddGarmentMenu';
import { EmptyWardrobe } from '@/components/wardrobe/EmptyWardrobe';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/wardrobe/FloatingButton';
import { GarmentBrowser, GarmentBrowserSkeleton } from '@/components/wardrobe/GarmentBrowser';
import { MissingCategories } from '@/components/wardrobe/MissingCategories';
import { SelectionHeader } from '@/components/wardrobe/SelectionHeader';
import { WearRanking } from '@/components/wardrobe/WearRanking';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { confirmGarmentDeletion } from '@/hooks/wardrobe/deletions';
import { useGarments } from '@/hooks/wardrobe/queries';
import { type Selection, useSelection } from '@/hooks/wardrobe/useSelection';
import { sizes } from '@/styles/tokens';
import { toOptions } from '@/utils/labels';
import { createGarmentItem, MAX_OUTFIT_PIECE_COUNT } from '@/utils/wardrobe/outfits';

/** Window width per unit of text scale below which the header's links show only their icons. */
const MIN_LABELLED_HEADER_WIDTH = 350;

const TAB_LABELS = { owned: 'Owned', worn: 'Most/Least worn', missing: 'Missing' };
/** These fit side by side with large text. */
const SHORT_TAB_LABELS = { ...TAB_LABELS, worn: 'Worn' };

export function WardrobeScreen() {
  const navigation = useAppNavigation();
  const query = useGarments();
  const selection = useSelection();
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('owned');
  const tabLabels = useIsLargeText() ? SHORT_TAB_LABELS : TAB_LABELS;
  const openGarment = (garment: Garment) => navigation.navigate('GarmentDetail', { garmentId: garment.id });

  function changeTab(newTab: typeof tab) {
    selection.clear();
    setTab(newTab);
  }

  function renderTab(garments: Garment[]) {
    if (tab === 'missing') return <MissingCategories garments={garments} onRefresh={query.refetch} />;
    if (garments.length === 0) return <EmptyWardrobe onRefresh={query.refetch} />;
    if (tab === 'worn') return <WearRanking garments={garments} onPress={openGarment} onRefresh={query.refetch} />;
    return (
      <GarmentBrowser
        garments={garments}
        selectedIds={selection.isActive ? selection.ids : undefined}
        onPress={selection.isActive ? selection.toggle : openGarment}
        onLongPress={selection.toggle}
        onRefresh={query.refetch}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
    );
  }

  return (
    <>
      <Screen
        title="Wardrobe"
        actions={<HeaderLinks />}
        header={selection.isActive ? <SelectionHeader selection={selection} /> : undefined}
        footer={selection.isActive && <SelectionActions garments={query.data ?? []} selection={selection} />}
      >
        <Column hasPageMargin>
          <UnderlineTabs options={toOptions(tabLabels)} value={tab} onChange={changeTab} />
        </Column>
        <QueryView query={query} skeleton={tab === 'owned' ? <GarmentBrowserSkeleton /> : <SkeletonRows />}>
          {renderTab}
        </QueryView>
      </Screen>
      {tab === 'owned' && query.data && !selection.isActive && <AddGarmentMenu />}
    </>
  );
}

function HeaderLinks() {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isLabelHidden = width / fontScale < MIN_LABELLED_HEADER_WIDTH;
  return (
    <Row gap="xs" style={styles.links}>
      <Chip
        label="Outfits"
        icon="hanger"
        isLabelHidden={isLabelHidden}
        onPress={() => navigation.navigate('Outfits')}
      />
      <Chip
        label="Calendar"
        icon="calendar-blank-outline"
        isLabelHidden={isLabelHidden}
        onPress={() => navigation.navigate('Calendar')}
      />
    </Row>
  );
}

function SelectionActions({ garments, selection }: { garments: Garment[]; selection: Selection }) {
  const navigation = useAppNavigation();

  function createOutfit() {
    selection.clear();
    navigation.navigate('OutfitEditor', { items: selection.ids.map(createGarmentItem) });
  }

  const deleteSelection = () =>
    confirmGarmentDeletion(
      garments.filter(({ id }) => selection.ids.includes(id)),
      selection.clear,
    );

  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="danger"
        onPress={deleteSelection}
        style={styles.deleteButton}
      />
      {selection.ids.length <= MAX_OUTFIT_PIECE_COUNT && (
        <Button
          label="Create outfit"
          icon="hanger"
          variant="secondary"
          onPress={createOutfit}
          style={styles.outfitButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Completes the header's padding, which is sized for icon buttons, to the page margin.
  links: { marginRight: (sizes.touchTarget - sizes.icon) / 2 },
  deleteButton: { flexGrow: 1 },
  outfitButton: { flexGrow: 1, flexShrink: 1 },
});
