const LOCALE = 'en-GB';
const MINOR_UNITS_PER_EURO = 100;

const moneyFormat = new Intl.NumberFormat(LOCALE, { style: 'currency', currency: 'EUR' });
const countFormat = new Intl.NumberFormat(LOCALE);

/** 21900 becomes "€219.00". */
export function formatMoney(amountMinor: number) {
  return moneyFormat.format(amountMinor / MINOR_UNITS_PER_EURO);
}

/** 21900 becomes "€219", and 21950 becomes "€219.50". */
export function formatShortMoney(amountMinor: number) {
  return formatMoney(amountMinor).replace(/\.00$/, '');
}

/** Parses "20", "20.5" or "20,50" into cents. Returns null for any other text. */
export function parseMoney(text: string) {
  const match = /^€?\s*(\d{1,7})(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return null;
  const [, euros, cents = ''] = match;
  return Number(euros) * MINOR_UNITS_PER_EURO + Number(cents.padEnd(2, '0'));
}

/** 2050 becomes "20.50", the initial text of an amount field. */
export function formatMoneyInput(amountMinor: number) {
  return (amountMinor / MINOR_UNITS_PER_EURO).toFixed(2);
}

/** 3204 becomes "3,204". */
export function formatCount(count: number) {
  return countFormat.format(count);
}

/** 1250 becomes "1.2k". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactCount(count: number) {
  if (count < 1000) return String(count);
  const [divisor, suffix] = count < 1_000_000 ? [1000, 'k'] : [1_000_000, 'm'];
  return `${Math.floor((count * 10) / divisor) / 10}${suffix}`;
}

/** `formatPlural(3, 'piece')` is "3 pieces". */
export function formatPlural(count: number, singular: string, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
