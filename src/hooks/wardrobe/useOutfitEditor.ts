import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Outfit, OutfitItem } from '@/api/generated/api.schemas';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { confirmAction } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';
import type { WardrobeParamList } from '@/types/navigation/wardrobe';
import { getToday } from '@/utils/dates';
import { getChangedFields, setMembership } from '@/utils/collections';
import { getSeason } from '@/utils/wardrobe/garments';
import { arrangePieces, placeNewPieces } from '@/utils/wardrobe/outfitLayout';
import {
  createGarmentItem,
  getOutfitTitle,
  isUnplaced,
  MAX_OUTFIT_NAME_LENGTH,
  resolvePieces,
  toOutfitItem,
  toTryOnItem,
} from '@/utils/wardrobe/outfits';
import { suggestOutfit } from '@/utils/wardrobe/outfitSuggestion';

import { confirmOutfitDeletion } from './deletions';
import { saveOutfit } from './outfitMutations';
import { useGarmentsById } from './queries';

const SAVE_CONFIRMATION = {
  title: 'Save your changes?',
  message: "You've changed this outfit. Save it to continue.",
  confirmLabel: 'Save',
  cancelLabel: 'Keep editing',
};

export type OutfitPrefill = NonNullable<WardrobeParamList['OutfitEditor']>;
export type OutfitEditor = ReturnType<typeof useOutfitEditor>;

function createDraft(outfit: Outfit | undefined, { date, planId, name = '', items = [] }: OutfitPrefill): Outfit {
  const base = outfit ?? {
    id: randomUUID(),
    name,
    itemRefs: items,
    planId: null,
    dates: [],
    wornDates: [],
    createdAt: new Date().toISOString(),
  };
  return { ...base, planId: planId ?? base.planId, dates: date ? setMembership(base.dates, date, true) : base.dates };
}

/** The draft of a new or saved outfit, and the actions on it. */
export function useOutfitEditor(outfit: Outfit | undefined, prefill: OutfitPrefill) {
  const navigation = useAppNavigation();
  const startTryOn = useStartTryOn();
  const garmentsById = useGarmentsById();
  const arrangeItems = (items: OutfitItem[]) => arrangePieces(resolvePieces(items, garmentsById)).map(toOutfitItem);

  const [original] = useState(outfit);
  const [draft, setDraft] = useState(() => {
    const { items = [] } = prefill;
    return createDraft(outfit, { ...prefill, items: items.every(isUnplaced) ? arrangeItems(items) : items });
  });
  const pieces = resolvePieces(draft.itemRefs, garmentsById);
  const isDirty = original
    ? Object.keys(getChangedFields(original, draft)).length > 0
    : pieces.length > 0 || draft.name !== '';
  const markSaved = useDiscardConfirmation(isDirty);

  const editDraft = (changes: Partial<Outfit>) => setDraft((current) => ({ ...current, ...changes }));
  const setItems = (items: OutfitItem[]) => editDraft({ itemRefs: items.map(toOutfitItem) });

  // Every action that leaves the editor saves the draft first.
  const saving = useMutation({
    async mutationFn(leaveScreen: () => void) {
      const itemRefs = draft.itemRefs.filter((item) => pieces.some((piece) => piece.id === item.id));
      if (!(await saveOutfit({ ...draft, name: draft.name.trim(), itemRefs }, original))) return;
      if (isDirty) showToast('Outfit saved');
      markSaved();
      leaveScreen();
    },
  });

  /** Asks first if that would overwrite a saved outfit. */
  async function saveAndContinue(leaveScreen: () => void) {
    if (!original || !isDirty || (await confirmAction(SAVE_CONFIRMATION))) saving.mutate(leaveScreen);
  }

  function applySuggestion() {
    const season = getSeason(draft.dates.at(-1) ?? getToday());
    const garments = suggestOutfit([...garmentsById.values()], {
      season,
      previousIds: pieces.map((piece) => piece.id),
    });
    if (garments.length < 2)
      showToast(`Add a few more ${season} pieces and we'll suggest an outfit.`, { kind: 'info' });
    else setItems(arrangeItems(garments.map((garment) => createGarmentItem(garment.id))));
  }

  function openCopy() {
    const name = [...`Copy of ${getOutfitTitle(draft)}`].slice(0, MAX_OUTFIT_NAME_LENGTH).join('');
    navigation.replace('OutfitEditor', { name, items: draft.itemRefs });
  }

  return {
    draft,
    pieces,
    isDirty,
    canSave: isDirty && pieces.length > 0,
    isSaving: saving.isPending,
    editDraft,
    setItems,
    selectItems: (items: OutfitItem[]) => setItems(placeNewPieces(pieces, resolvePieces(items, garmentsById))),
    applyArrangement: () => setItems(arrangePieces(pieces)),
    applySuggestion,
    saveDraft: () => saving.mutate(() => navigation.goBack()),
    tryOnOutfit: () => saveAndContinue(() => startTryOn(pieces.map(toTryOnItem))),
    duplicateOutfit: () => saveAndContinue(openCopy),
    deleteOutfit: () =>
      confirmOutfitDeletion([draft], () => {
        markSaved();
        navigation.goBack();
      }),
  };
}
