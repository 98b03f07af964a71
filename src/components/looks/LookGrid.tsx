import { type ComponentProps, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { LookCard as LookCardData } from '@/api/generated/api.schemas';
import { Column, PaginatedList, Row, Skeleton } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { triggerHaptic } from '@/services/haptics';
import { spacing } from '@/styles/tokens';

import { LookCard } from './LookCard';
import { LookOptionsSheet } from './LookOptionsSheet';

/** The next page is requested this many list heights before the end. */
const PREFETCH_DISTANCE_RATIO = 2.5;
const SKELETON_ASPECT_RATIOS = [
  [2 / 3, 4 / 5, 3 / 4],
  [4 / 5, 2 / 3, 3 / 4],
];

export type LookGridProps = Omit<
  ComponentProps<typeof PaginatedList<LookCardData>>,
  'renderItem' | 'keyExtractor' | 'skeleton'
>;

/** An endless masonry of look cards. A long press opens a look's options. */
export function LookGrid(listProps: LookGridProps) {
  const { height: windowHeight } = useWindowDimensions();
  const [selectedLook, setSelectedLook] = useState<LookCardData>();
  const { open: openSheet, props: sheetProps } = useSheet();

  const openOptions = useCallback(
    (look: LookCardData) => {
      triggerHaptic('impact');
      setSelectedLook(look);
      openSheet();
    },
    [openSheet],
  );

  return (
    <>
      <PaginatedList
        masonry
        numColumns={2}
        keyExtractor={(look) => look.id}
        renderItem={(look) => <LookCard look={look} onLongPress={openOptions} />}
        skeleton={<LookGridSkeleton />}
        onEndReachedThreshold={PREFETCH_DISTANCE_RATIO}
        drawDistance={windowHeight}
        showsVerticalScrollIndicator={false}
        {...listProps}
      />
      {selectedLook && <LookOptionsSheet {...sheetProps} look={selectedLook} />}
    </>
  );
}

function LookGridSkeleton() {
  return (
    <Row gap="md" align="flex-start" hasPageMargin style={styles.skeleton}>
      {SKELETON_ASPECT_RATIOS.map((aspectRatios, columnIndex) => (
        <Column key={columnIndex} flex={1} gap="xl">
          {aspectRatios.map((aspectRatio) => (
            <Column key={aspectRatio} gap="sm">
              <Skeleton aspectRatio={aspectRatio} />
              <Skeleton width="60%" height={16} />
            </Column>
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.md / 2 },
});
