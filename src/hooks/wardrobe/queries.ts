import { z } from 'zod';

import type { Garment, OutfitItem } from '@/api/generated/api.schemas';
import { listOutfits } from '@/api/generated/outfits';
import { listPlans } from '@/api/generated/plans';
import { listGarments, listUserGarments } from '@/api/generated/wardrobe';
import { type CursorPage, useCursorQuery } from '@/hooks/common/useCursorQuery';
import type { RequestOptions } from '@/hooks/offline/mutationQueue';
import { defineOfflineQuery, useOfflineQuery } from '@/hooks/offline/offlineQuery';
import { resolvePieces } from '@/utils/wardrobe/outfits';

const PAGE_SIZE = 500;
const STALE_TIME_MS = 60_000;

type ListPage<Item> = (
  params: { cursor?: string; limit: number },
  options: RequestOptions,
) => Promise<CursorPage<Item>>;

/** Defines an offline query of a whole list, so that it can be searched and filtered without a connection. */
function defineCollection<Item>(name: string, listPage: ListPage<Item>) {
  return defineOfflineQuery({
    name,
    version: 1,
    schema: z.array(z.object({ id: z.string() })),
    staleTimeMs: STALE_TIME_MS,
    async fetchData(options) {
      const items: Item[] = [];
      let cursor: string | undefined;
      do {
        const page = await listPage({ cursor, limit: PAGE_SIZE }, options);
        items.push(...page.results);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
  });
}

export const garmentsQuery = defineCollection('garments', listGarments);
export const outfitsQuery = defineCollection('outfits', listOutfits);
export const plansQuery = defineCollection('plans', listPlans);

export const useGarments = () => useOfflineQuery(garmentsQuery);
export const useOutfits = () => useOfflineQuery(outfitsQuery);
export const usePlans = () => useOfflineQuery(plansQuery);

const NO_GARMENTS: Garment[] = [];
const garmentIndexes = new WeakMap<Garment[], Map<string, Garment>>();

/** Every outfit thumbnail calls this, so all callers share one index and none starts a refetch. */
export function useGarmentsById() {
  const garments = useOfflineQuery(garmentsQuery, { refetchOnMount: false }).data ?? NO_GARMENTS;
  return getGarmentIndex(garments);
}

function getGarmentIndex(garments: Garment[]) {
  const index = garmentIndexes.get(garments) ?? new Map(garments.map((garment) => [garment.id, garment]));
  garmentIndexes.set(garments, index);
  return index;
}

export function useOutfitPieces(items: OutfitItem[]) {
  return resolvePieces(items, useGarmentsById());
}

/** Another user's garments. The query fails with 404 when their wardrobe is not visible. */
export function useUserGarments(handle: string) {
  return useCursorQuery({
    queryKey: ['user-garments', handle],
    fetchPage: (cursor) => listUserGarments(handle, { cursor, limit: 30 }),
    gcTime: 0,
  });
}
