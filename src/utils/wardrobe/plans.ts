import { z } from 'zod';

import { type Plan, PlanKind } from '@/api/generated/api.schemas';

import { compareDates, countDays } from './calendar';
import { CATEGORIES } from './garments';
import type { OutfitPiece } from './outfits';

const MAX_PLAN_DAY_COUNT = 90;
export const MAX_PLAN_TITLE_LENGTH = 60;

export const PLAN_KIND_LABELS: Record<PlanKind, string> = { trip: 'Trip', event: 'Event', work: 'Work' };
export const PLAN_KIND_ICONS = { trip: 'airplane', event: 'party-popper', work: 'briefcase-outline' } as const;

export const planFormSchema = z
  .object({
    kind: z.enum(PlanKind),
    title: z.string().trim().min(1, 'Give this plan a name.'),
    startDate: z.string(),
    endDate: z.string(),
  })
  .refine((plan) => countDays(plan) >= 1, { path: ['endDate'], error: "The last day can't be before the first." })
  .refine((plan) => countDays(plan) <= MAX_PLAN_DAY_COUNT, {
    path: ['endDate'],
    error: `A plan can last up to ${MAX_PLAN_DAY_COUNT} days.`,
  });

/** Current and upcoming plans first, soonest first; then finished plans, latest first. */
export function sortPlans(plans: Plan[], today: string) {
  const sortedPlans = [...plans].sort((first, second) => compareDates(first.startDate, second.startDate));
  return [
    ...sortedPlans.filter((plan) => plan.endDate >= today),
    ...sortedPlans.filter((plan) => plan.endDate < today).reverse(),
  ];
}

type PackingItem = OutfitPiece & { outfitCount: number };

/** Lists each distinct piece of `pieces` once, by category, with the number of outfits that use it. */
export function buildPackingList(pieces: OutfitPiece[]) {
  const itemsById = new Map<string, PackingItem>();
  for (const piece of pieces)
    itemsById.set(piece.id, { ...piece, outfitCount: (itemsById.get(piece.id)?.outfitCount ?? 0) + 1 });
  return [...itemsById.values()].sort(
    (first, second) => CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
}
