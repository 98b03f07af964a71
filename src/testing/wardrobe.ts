import type { Garment, GarmentPhoto, Outfit, Plan } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { garmentsQuery, outfitsQuery, plansQuery } from '@/hooks/wardrobe/queries';
import { createGarmentItem } from '@/utils/wardrobe/outfits';

export function buildGarment(name: string, overrides: Partial<Garment> = {}): Garment {
  const id = name.toLowerCase().replaceAll(' ', '-');
  return {
    id,
    name,
    title: name,
    productId: null,
    brand: '',
    category: 'top',
    colour: 'white',
    season: 'all',
    photoUrl: `/wardrobe/${id}/image`,
    thumbnailUrl: `/wardrobe/${id}/image?size=list`,
    source: 'photo',
    priceMinor: null,
    tags: [],
    wearCount: 0,
    lastWornAt: null,
    isDetecting: false,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildGarmentPhoto(overrides: Partial<GarmentPhoto> = {}): GarmentPhoto {
  return {
    id: 'photo-1',
    status: 'pending',
    isDetecting: (overrides.status ?? 'pending') === 'pending',
    reason: null,
    cutoutUrl: null,
    thumbnailUrl: null,
    category: null,
    colour: null,
    season: null,
    brand: '',
    ...overrides,
  };
}

export function buildOutfit(garments: Garment[], overrides: Partial<Outfit> = {}): Outfit {
  return {
    id: 'outfit-1',
    name: 'Gallery day',
    itemRefs: garments.map((garment) => createGarmentItem(garment.id)),
    planId: null,
    dates: [],
    wornDates: [],
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    kind: 'trip',
    title: 'Berlin',
    startDate: '2027-10-30',
    endDate: '2027-11-02',
    packedItemIds: [],
    ...overrides,
  };
}

/** Fills the cache as if the lists had just been fetched. */
export function seedWardrobe({
  garments = [],
  outfits = [],
  plans = [],
}: { garments?: Garment[]; outfits?: Outfit[]; plans?: Plan[] } = {}) {
  queryClient.setQueryData(garmentsQuery.queryKey, garments);
  queryClient.setQueryData(outfitsQuery.queryKey, outfits);
  queryClient.setQueryData(plansQuery.queryKey, plans);
}
