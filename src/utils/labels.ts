import type { Category, Colour, Gender, Season, Style, Visibility } from '@/api/generated/api.schemas';

export const CATEGORY_LABELS: Record<Category, string> = {
  top: 'Top',
  bottom: 'Bottom',
  dress: 'Dress',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bag',
  accessory: 'Accessory',
};

export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  top: 'Tops',
  bottom: 'Bottoms',
  dress: 'Dresses',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bags',
  accessory: 'Accessories',
};

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
  all: 'All year',
};

export const GENDER_LABELS: Record<Gender, string> = { women: 'Women', men: 'Men', unisex: 'Unisex', kids: 'Kids' };

export const STYLE_LABELS: Record<Style, string> = {
  minimalist: 'Minimalist',
  streetwear: 'Streetwear',
  boho: 'Boho',
  sporty: 'Sporty',
  classic: 'Classic',
  romantic: 'Romantic',
};

export const VISIBILITY_LABELS: Record<Visibility, string> = {
  public: 'Everyone',
  followers: 'Followers',
  private: 'Only me',
};

export const COLOUR_LABELS: Record<Colour, string> = {
  black: 'Black',
  white: 'White',
  grey: 'Grey',
  beige: 'Beige',
  brown: 'Brown',
  red: 'Red',
  pink: 'Pink',
  orange: 'Orange',
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  navy: 'Navy',
  purple: 'Purple',
  multicolour: 'Multicolour',
};

/** Converts a label map into the options of tabs, pills or a select sheet. */
export function toOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
