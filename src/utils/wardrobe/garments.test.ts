import { buildGarment } from '@/testing/wardrobe';

import { EMPTY_FILTERS, filterGarments, getSeason, listMissingCategories } from './garments';

test.each([
  ['2027-02-28', 'winter'],
  ['2027-03-01', 'spring'],
  ['2027-06-01', 'summer'],
  ['2027-11-30', 'autumn'],
  ['2027-12-01', 'winter'],
])('%s is in %s', (date, expected) => {
  expect(getSeason(date)).toBe(expected);
});

test('search matches every word, in any field, without accents', () => {
  const coat = buildGarment('Coat', { brand: 'Sézane', colour: 'red' });
  const garments = [coat, buildGarment('Shirt', { brand: 'Sézane' })];

  expect(filterGarments(garments, { ...EMPTY_FILTERS, searchText: 'RED sezane' })).toEqual([coat]);
});

test.each([
  ['winter', false],
  ['all', false],
  ['summer', true],
])('with a %s dress, dresses are missing in winter: %s', (season, expected) => {
  const missingGroups = listMissingCategories([buildGarment('Dress', { category: 'dress', season })], 'winter');

  expect(missingGroups.some((group) => group.category === 'dress')).toBe(expected);
});
