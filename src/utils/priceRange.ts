import { formatShortMoney } from './format';

export type PriceRange = { priceMin: number; priceMax: number };

export function formatPriceRange({ priceMin, priceMax }: PriceRange) {
  const maximum = formatShortMoney(priceMax);
  return priceMin === 0 ? `Up to ${maximum}` : `${formatShortMoney(priceMin)} to ${maximum}`;
}
