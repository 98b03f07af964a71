import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Garment } from '@/api/generated/api.schemas';
import {
  Column,
  EmptyState,
  GarmentTile,
  IconButton,
  Row,
  Sheet,
  type SheetProps,
  Text,
  UnderlineTabs,
} from '@/components/common';
import { findGarmentProduct, useTaggableGarments } from '@/hooks/looks/useTaggableGarments';
import { showErrorToast } from '@/stores/toastStore';
import { CATEGORY_LABELS, toOptions } from '@/utils/labels';
import type { TaggedItem } from '@/utils/lookDraft';
import wardrobeIllustration from '@assets/illustrations/wardrobe.webp';

import { CandidateGrid } from './CandidateGrid';
import { ProductCandidates } from './ProductCandidates';

const SOURCE_LABELS = { shop: 'Shop', wardrobe: 'My wardrobe' };
/** Keeps the sheet from shrinking as a search narrows its results. */
const MIN_HEIGHT_RATIO = 0.8;

type PickerProps = { onSelect: (item: TaggedItem) => void };

export function ItemPickerSheet({ onSelect, ...sheetProps }: Pick<SheetProps, 'isOpen' | 'onClose'> & PickerProps) {
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Sheet {...sheetProps} title="Tag an item">
      <Column gap="md" style={{ minHeight: windowHeight * MIN_HEIGHT_RATIO }}>
        <ItemPicker onSelect={onSelect} />
      </Column>
    </Sheet>
  );
}

function ItemPicker({ onSelect }: PickerProps) {
  const [source, setSource] = useState<keyof typeof SOURCE_LABELS>('shop');
  const [unmatchedGarment, setUnmatchedGarment] = useState<Garment>();
  const productLookup = useMutation({ mutationFn: findGarmentProduct, onError: showErrorToast });

  function selectGarment(garment: Garment) {
    // A callback passed to `mutate` runs only for the last tap, and not after the sheet has closed.
    productLookup.mutate(garment, {
      onSuccess: (product) =>
        product ? onSelect({ product, garmentId: garment.id, isSimilar: false }) : setUnmatchedGarment(garment),
    });
  }

  if (unmatchedGarment) {
    return (
      <>
        <SimilarProductPrompt garment={unmatchedGarment} onBack={() => setUnmatchedGarment(undefined)} />
        <ProductCandidates
          fixedCategory={unmatchedGarment.category}
          onSelect={(product) => onSelect({ product, garmentId: unmatchedGarment.id, isSimilar: true })}
        />
      </>
    );
  }
  return (
    <>
      <UnderlineTabs options={toOptions(SOURCE_LABELS)} value={source} onChange={setSource} />
      {source === 'shop' ? (
        <ProductCandidates onSelect={(product) => onSelect({ product, garmentId: null, isSimilar: false })} />
      ) : (
        <GarmentCandidates onSelect={selectGarment} onOpenShop={() => setSource('shop')} />
      )}
    </>
  );
}

type GarmentCandidatesProps = { onSelect: (garment: Garment) => void; onOpenShop: () => void };

function GarmentCandidates({ onSelect, onOpenShop }: GarmentCandidatesProps) {
  const query = useTaggableGarments();
  return (
    <CandidateGrid
      query={query}
      getCaption={(garment) => garment.brand || CATEGORY_LABELS[garment.category]}
      onSelect={onSelect}
      empty={
        <EmptyState
          illustration={wardrobeIllustration}
          title="Your wardrobe is empty"
          message="You can still tag anything from the Shop."
          action={{ label: 'Tag from the Shop', onPress: onOpenShop }}
        />
      }
    />
  );
}

function SimilarProductPrompt({ garment, onBack }: { garment: Garment; onBack: () => void }) {
  return (
    <Row gap="md">
      <GarmentTile imageUrl={garment.thumbnailUrl} accessibilityLabel={garment.title} size={72} />
      <Column flex={1}>
        <Text role="heading" variant="subheading">
          Pick something similar
        </Text>
        <Text variant="secondary" color="textSecondary">
          {"Yours isn't in the Shop, so link one that people can buy."}
        </Text>
      </Column>
      <IconButton icon="undo" variant="surface" accessibilityLabel="Choose another garment" onPress={onBack} />
    </Row>
  );
}
