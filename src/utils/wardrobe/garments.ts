import { Category, type Garment, type Season } from '@/api/generated/api.schemas';
import { parseDate } from '@/utils/dates';
import { CATEGORY_LABELS, CATEGORY_PLURAL_LABELS, COLOUR_LABELS } from '@/utils/labels';

import { compareDates } from './calendar';

export const CATEGORIES = Object.values(Category);
export const CALENDAR_SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export type GarmentFilters = { category: Category | null; season: Season | null; tags: string[]; searchText: string };

export const EMPTY_FILTERS: GarmentFilters = { category: null, season: null, tags: [], searchText: '' };

/** Returns the meteorological season of the northern hemisphere: spring is March to May. */
export function getSeason(date: string) {
  const monthsSinceMarch = (parseDate(date).getMonth() + 10) % 12;
  return CALENDAR_SEASONS[Math.floor(monthsSinceMarch / 3) as 0 | 1 | 2 | 3];
}

export function isInSeason(garment: Garment, season: Season) {
  return garment.season === season || garment.season === 'all';
}

/** The server's rule for `title`, for a garment that it has not received yet. */
export function buildGarmentTitle({ name, colour, category }: Pick<Garment, 'name' | 'colour' | 'category'>) {
  const noun = category === 'bottom' ? CATEGORY_PLURAL_LABELS.bottom : CATEGORY_LABELS[category];
  return name || (colour ? `${COLOUR_LABELS[colour]} ${noun.toLowerCase()}` : noun);
}

function normalizeText(text: string) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether each word of `searchText` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(searchText: string, texts: (string | null)[]) {
  if (searchText === '') return true;
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Applies every filter except the category, so that the result gives each category's count. */
export function filterGarments(garments: Garment[], { season, tags, searchText }: GarmentFilters) {
  return garments.filter(
    (garment) =>
      (!season || isInSeason(garment, season)) &&
      tags.every((tag) => garment.tags.includes(tag)) &&
      matchesSearch(searchText, [
        garment.title,
        garment.brand,
        garment.colour,
        CATEGORY_PLURAL_LABELS[garment.category],
        ...garment.tags,
      ]),
  );
}

export type CategoryGroup = { category: Category; garments: Garment[] };

export function groupByCategory(garments: Garment[]): CategoryGroup[] {
  return CATEGORIES.map((category) => ({
    category,
    garments: garments.filter((garment) => garment.category === category),
  }));
}

/** Returns the categories that have no garment for `season`. */
export function listMissingCategories(garments: Garment[], season: Season) {
  return groupByCategory(garments).filter((group) => !group.garments.some((garment) => isInSeason(garment, season)));
}

export function listTags(garments: Garment[]) {
  return [...new Set(garments.flatMap((garment) => garment.tags))].sort();
}

/** Returns cents per wear, or null when the garment has no price or no wear. */
export function getCostPerWear({ priceMinor, wearCount }: Garment) {
  return priceMinor === null || wearCount === 0 ? null : Math.round(priceMinor / wearCount);
}

/** Orders by wear count, then by how long ago the garment was worn. */
export function sortByLeastWorn(garments: Garment[]) {
  return [...garments].sort(
    (first, second) =>
      first.wearCount - second.wearCount || compareDates(first.lastWornAt ?? '', second.lastWornAt ?? ''),
  );
}

export function summarizeWardrobe(garments: Garment[]) {
  const wornCount = garments.filter((garment) => garment.wearCount > 0).length;
  return {
    wornPercentage: Math.round((100 * wornCount) / garments.length),
    wearCount: garments.reduce((total, garment) => total + garment.wearCount, 0),
    valueMinor: garments.reduce((total, garment) => total + (garment.priceMinor ?? 0), 0),
  };
}
