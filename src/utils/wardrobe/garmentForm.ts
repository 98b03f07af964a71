import type { Category, Garment, GarmentPhoto } from '@/api/generated/api.schemas';
import { formatMoneyInput, parseMoney } from '@/utils/format';

const MAX_PRICE_MINOR = 100_000_000;

export type GarmentFields = Pick<Garment, 'name' | 'brand' | 'category' | 'colour' | 'season' | 'priceMinor' | 'tags'>;

export type GarmentFormValues = Omit<GarmentFields, 'category' | 'priceMinor'> & {
  category: Category | null;
  priceText: string;
};

export type GarmentFormErrors = { category?: string; priceText?: string };

const EMPTY_GARMENT_FORM: GarmentFormValues = {
  name: '',
  brand: '',
  category: null,
  colour: null,
  season: null,
  priceText: '',
  tags: [],
};

export function toGarmentFormValues({
  name,
  brand,
  category,
  colour,
  season,
  priceMinor,
  tags,
}: GarmentFields): GarmentFormValues {
  return {
    name,
    brand,
    category,
    colour,
    season,
    tags,
    priceText: priceMinor === null ? '' : formatMoneyInput(priceMinor),
  };
}

/** The user's edits outrank the detected values, whichever came first. */
export function mergeDetection(
  detection: GarmentPhoto | undefined,
  edits: Partial<GarmentFormValues>,
): GarmentFormValues {
  const { brand, category, colour, season } = detection ?? EMPTY_GARMENT_FORM;
  return { ...EMPTY_GARMENT_FORM, brand, category, colour, season, ...edits };
}

/** `fields` is undefined when there are errors. */
export function parseGarmentForm({ priceText, category, ...values }: GarmentFormValues): {
  fields?: GarmentFields;
  errors: GarmentFormErrors;
} {
  const priceMinor = parseMoney(priceText);
  const errors: GarmentFormErrors = {};
  if (!category) errors.category = 'Choose a category.';
  if (priceMinor === null && priceText.trim() !== '') errors.priceText = 'Enter an amount, such as 49.90.';
  if (priceMinor !== null && priceMinor > MAX_PRICE_MINOR) errors.priceText = 'Enter an amount up to €1,000,000.';
  if (!category || errors.priceText) return { errors };
  return { fields: { ...values, name: values.name.trim(), brand: values.brand.trim(), category, priceMinor }, errors };
}

/** Names the field that prevents saving invalid `values`, whose own error may be scrolled out of view. */
export function describeInvalidForm({ category }: GarmentFormValues) {
  return category ? 'Check the price before you save.' : 'Choose a category before you save.';
}
