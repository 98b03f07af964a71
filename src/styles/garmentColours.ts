import type { Colour } from '@/api/generated/api.schemas';

export const SWATCH_COLORS: Record<Exclude<Colour, 'multicolour'>, string> = {
  black: '#1E1E1E',
  white: '#FFFFFF',
  grey: '#9A9A9A',
  beige: '#DCC9A6',
  brown: '#7A5133',
  red: '#C8302B',
  pink: '#EFA3BA',
  orange: '#EC8433',
  yellow: '#F3CE3E',
  green: '#3C7D4F',
  blue: '#4A86CF',
  navy: '#1F2F57',
  purple: '#7B519F',
};
