import { z } from 'zod';

import { type AddressRequest, DeliveryCountry } from '@/api/generated/api.schemas';

export const COUNTRY_LABELS: Record<DeliveryCountry, string> = {
  AT: 'Austria',
  BE: 'Belgium',
  BG: 'Bulgaria',
  HR: 'Croatia',
  CY: 'Cyprus',
  CZ: 'Czechia',
  DK: 'Denmark',
  EE: 'Estonia',
  FI: 'Finland',
  FR: 'France',
  DE: 'Germany',
  GR: 'Greece',
  HU: 'Hungary',
  IE: 'Ireland',
  IT: 'Italy',
  LV: 'Latvia',
  LT: 'Lithuania',
  LU: 'Luxembourg',
  MT: 'Malta',
  NL: 'Netherlands',
  PL: 'Poland',
  PT: 'Portugal',
  RO: 'Romania',
  SK: 'Slovakia',
  SI: 'Slovenia',
  ES: 'Spain',
  SE: 'Sweden',
};

export const addressSchema = z.object({
  name: z.string().trim().min(1, 'Enter the name for the parcel.'),
  street: z.string().trim().min(1, 'Enter your street and number.'),
  unit: z.string().trim(),
  postcode: z.string().trim().min(3, 'Enter your postcode.'),
  city: z.string().trim().min(1, 'Enter your town or city.'),
  country: z.enum(DeliveryCountry, 'Choose a country.'),
});

export type AddressValues = z.infer<typeof addressSchema>;

/** Returns the address without the recipient's name, on two lines. */
export function formatAddress({ street, unit, postcode, city, country }: AddressRequest) {
  return `${unit ? `${street}, ${unit}` : street}\n${postcode} ${city}, ${COUNTRY_LABELS[country]}`;
}
