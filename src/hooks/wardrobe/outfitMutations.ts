import { ignoreNotFound } from '@/api/errors';
import type { Outfit, WearChange } from '@/api/generated/api.schemas';
import { createOutfit, deleteOutfit, setOutfitWorn, updateOutfit } from '@/api/generated/outfits';
import { defineQueuedMutation } from '@/hooks/offline/mutationQueue';
import { getChangedFields, removeById, setMembership, updateById, upsertById } from '@/utils/collections';
import { getOutfitTitle } from '@/utils/wardrobe/outfits';
import { predictWearTotals, type WearTotals } from '@/utils/wardrobe/wears';

import { garmentsQuery, outfitsQuery } from './queries';

type OutfitFields = Pick<Outfit, 'name' | 'itemRefs' | 'planId' | 'dates'>;
type OutfitReference = { id: string; title: string };
type WearPayload = OutfitReference & { date: string; isWorn: boolean; totals: WearTotals[] };

const pickFields = ({ name, itemRefs, planId, dates }: Outfit): OutfitFields => ({ name, itemRefs, planId, dates });
const findOutfit = (outfitId: string) => outfitsQuery.getData()?.find(({ id }) => id === outfitId);
const upsertOutfit = (outfit: Outfit) => outfitsQuery.createUpdate((outfits) => upsertById(outfits, outfit));

function updateWearTotals({ id, wearCount, lastWornAt }: WearTotals) {
  return garmentsQuery.createUpdate((garments) => updateById(garments, id, () => ({ wearCount, lastWornAt })));
}

const enqueueOutfitCreation = defineQueuedMutation<Outfit, Outfit>({
  type: 'outfit.create',
  describe: (outfit) => `Add ${getOutfitTitle(outfit)}`,
  send: (outfit, options) => createOutfit({ id: outfit.id, ...pickFields(outfit) }, options),
  getPendingUpdates: (outfit) => [upsertOutfit(outfit)],
  getConfirmedUpdates: (outfit) => [upsertOutfit(outfit)],
});

const enqueueOutfitUpdate = defineQueuedMutation<OutfitReference & { changes: Partial<OutfitFields> }, Outfit>({
  type: 'outfit.update',
  describe: ({ title }) => `Edit ${title}`,
  send: ({ id, changes }, options) => updateOutfit(id, changes, options),
  getPendingUpdates: ({ id, changes }) => [
    outfitsQuery.createUpdate((outfits) => updateById(outfits, id, () => changes)),
  ],
  getConfirmedUpdates: (outfit) => [upsertOutfit(outfit)],
});

export const enqueueOutfitDeletion = defineQueuedMutation<OutfitReference, unknown>({
  type: 'outfit.delete',
  describe: ({ title }) => `Delete ${title}`,
  send: ({ id }, options) => deleteOutfit(id, options).catch(ignoreNotFound),
  getPendingUpdates: ({ id }) => [outfitsQuery.createUpdate((outfits) => removeById(outfits, id))],
});

const enqueueWear = defineQueuedMutation<WearPayload, WearChange>({
  type: 'outfit.setWorn',
  describe: ({ title, isWorn }) => `Mark ${title} as ${isWorn ? 'worn' : 'not worn'}`,
  send: ({ id, date, isWorn }, options) => setOutfitWorn(id, { date, isWorn }, options),
  getPendingUpdates: ({ id, date, isWorn, totals }) => [
    outfitsQuery.createUpdate((outfits) =>
      updateById(outfits, id, (outfit) => ({ wornDates: setMembership(outfit.wornDates, date, isWorn) })),
    ),
    ...totals.map(updateWearTotals),
  ],
  getConfirmedUpdates: ({ outfit, garments }) => [upsertOutfit(outfit), ...garments.map(updateWearTotals)],
});

/** Marks or unmarks an outfit as worn on `date`. Resolves to false if the edit could not be stored. */
export async function saveWear(outfitId: string, date: string, isWorn: boolean) {
  const outfit = findOutfit(outfitId);
  if (!outfit || outfit.wornDates.includes(date) === isWorn) return true;
  const totals = predictWearTotals(
    { outfit, date, isWorn },
    garmentsQuery.getData() ?? [],
    outfitsQuery.getData() ?? [],
  );
  return enqueueWear({ id: outfitId, title: getOutfitTitle(outfit), date, isWorn, totals });
}

function saveOutfitFields(draft: Outfit, original: Outfit | undefined) {
  if (!original) return enqueueOutfitCreation({ ...draft, wornDates: [] });
  const changes = getChangedFields(pickFields(original), pickFields(draft));
  return (
    Object.keys(changes).length === 0 || enqueueOutfitUpdate({ id: draft.id, title: getOutfitTitle(draft), changes })
  );
}

/**
 * Enqueues only the differences from `original`, so that another device's edits to other fields are kept.
 * Without `original` it creates the outfit. Resolves to false if an edit could not be stored.
 */
export async function saveOutfit(draft: Outfit, original?: Outfit) {
  if (!(await saveOutfitFields(draft, original))) return false;
  const originalWornDates = original?.wornDates ?? [];
  const results = await Promise.all([
    ...draft.wornDates
      .filter((date) => !originalWornDates.includes(date))
      .map((date) => saveWear(draft.id, date, true)),
    ...originalWornDates
      .filter((date) => !draft.wornDates.includes(date))
      .map((date) => saveWear(draft.id, date, false)),
  ]);
  return results.every(Boolean);
}
