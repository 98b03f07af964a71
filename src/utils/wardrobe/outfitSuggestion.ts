import type { Category, Colour, Garment, Season } from '@/api/generated/api.schemas';

import { isInSeason } from './garments';

const HARMONY_WEIGHT = 1;
const FRESHNESS_WEIGHT = 0.5;
/** Varies the suggestions. It is too small to outweigh a colour clash. */
const RANDOM_WEIGHT = 0.3;
/** Makes a repeated request propose other garments where the wardrobe has harmonious ones. */
const REPEAT_PENALTY = 0.6;

/** Hue in degrees on the painter's wheel, where red is opposite green. Any other single colour is a neutral. */
const HUES: Partial<Record<Colour, number>> = {
  red: 0,
  orange: 60,
  yellow: 120,
  green: 180,
  blue: 240,
  purple: 300,
  pink: 340,
};

function isNeutral(colour: Colour) {
  return colour !== 'multicolour' && HUES[colour] === undefined;
}

/** Returns 1 when either colour is neutral, 0.7 for similar or complementary hues, and 0 for a clash. */
function scoreColourPair(first: Colour | null, second: Colour | null) {
  if (!first || !second || isNeutral(first) || isNeutral(second)) return 1;
  const firstHue = HUES[first];
  const secondHue = HUES[second];
  if (firstHue === undefined || secondHue === undefined) return 0;
  const hueDistance = 180 - Math.abs(Math.abs(firstHue - secondHue) - 180);
  return hueDistance <= 60 || hueDistance >= 160 ? 0.7 : 0;
}

type Options = { season: Season; previousIds?: string[]; getRandom?: () => number };

/** Picks an outfit for `season`, one category at a time, favouring harmonious colours and rarely worn garments. */
export function suggestOutfit(garments: Garment[], { season, previousIds = [], getRandom = Math.random }: Options) {
  const candidates = garments.filter((garment) => garment.season === null || isInSeason(garment, season));
  const outfit: Garment[] = [];

  function scoreGarment({ id, colour, wearCount }: Garment) {
    const harmony = Math.min(1, ...outfit.map((chosen) => scoreColourPair(chosen.colour, colour)));
    const penalty = previousIds.includes(id) ? REPEAT_PENALTY : 0;
    return HARMONY_WEIGHT * harmony + FRESHNESS_WEIGHT / (1 + wearCount) + RANDOM_WEIGHT * getRandom() - penalty;
  }

  function addBestGarment(...categories: Category[]): Garment | undefined {
    const [best] = candidates
      .filter((garment) => categories.includes(garment.category))
      .map((garment) => ({ garment, score: scoreGarment(garment) }))
      .sort((first, second) => second.score - first.score);
    if (best) outfit.push(best.garment);
    return best?.garment;
  }

  const hasCategory = (category: Category) => candidates.some((garment) => garment.category === category);
  const isDressRequired = hasCategory('dress') && !hasCategory('bottom');
  const base = isDressRequired ? addBestGarment('dress') : addBestGarment('top', 'dress');
  if (base?.category !== 'dress') addBestGarment('bottom');
  if (season !== 'summer') addBestGarment('outerwear');
  addBestGarment('shoes');
  addBestGarment('bag', 'accessory');
  return outfit;
}
