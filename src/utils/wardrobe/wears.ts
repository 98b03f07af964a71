import type { Garment, Outfit } from '@/api/generated/api.schemas';

import { containsItem } from './outfits';

export type WearTotals = Pick<Garment, 'id' | 'wearCount' | 'lastWornAt'>;

type WearEdit = { outfit: Outfit; date: string; isWorn: boolean };

/**
 * Predicts the totals of the outfit's garments after the edit. They are absolute values, not increments,
 * so showing them over data that already includes the edit does not count it twice.
 */
export function predictWearTotals(
  { outfit, date, isWorn }: WearEdit,
  garments: Garment[],
  outfits: Outfit[],
): WearTotals[] {
  function predictLastWornAt({ id, lastWornAt }: Garment) {
    if (isWorn) return lastWornAt && lastWornAt > date ? lastWornAt : date;
    if (lastWornAt !== date) return lastWornAt;
    const remainingDates = outfits
      .filter((otherOutfit) => containsItem(otherOutfit, id))
      .flatMap((otherOutfit) =>
        otherOutfit.wornDates.filter((wornDate) => otherOutfit.id !== outfit.id || wornDate !== date),
      );
    return remainingDates.sort().at(-1) ?? null;
  }

  return garments
    .filter((garment) => containsItem(outfit, garment.id))
    .map((garment) => ({
      id: garment.id,
      wearCount: Math.max(0, garment.wearCount + (isWorn ? 1 : -1)),
      lastWornAt: predictLastWornAt(garment),
    }));
}
