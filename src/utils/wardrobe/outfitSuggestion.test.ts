import { buildGarment } from '@/testing/wardrobe';

import { suggestOutfit } from './outfitSuggestion';

const JEANS = buildGarment('Jeans', { category: 'bottom', colour: 'navy' });

function suggestTitles(garments, options = {}) {
  return suggestOutfit(garments, { season: 'winter', getRandom: () => 0, ...options }).map((garment) => garment.title);
}

test('leaves out garments of another season', () => {
  expect(suggestTitles([buildGarment('Vest', { season: 'summer' }), buildGarment('Jumper'), JEANS])).toEqual([
    'Jumper',
    'Jeans',
  ]);
});

test('prefers the least worn garment', () => {
  expect(suggestTitles([buildGarment('Favourite', { wearCount: 9 }), buildGarment('Unworn'), JEANS])).toEqual([
    'Unworn',
    'Jeans',
  ]);
});

test('prefers a worn neutral to an unworn colour that clashes', () => {
  const garments = [
    buildGarment('Top', { colour: 'orange' }),
    buildGarment('Skirt', { category: 'bottom', colour: 'purple' }),
    { ...JEANS, wearCount: 30 },
  ];

  expect(suggestTitles(garments)).toEqual(['Top', 'Jeans']);
});

test('adds no bottom to a dress', () => {
  expect(suggestTitles([buildGarment('Dress', { category: 'dress' }), JEANS])).toEqual(['Dress']);
});

test('adds no outerwear in summer', () => {
  const garments = [buildGarment('Top'), JEANS, buildGarment('Coat', { category: 'outerwear' })];

  expect(suggestTitles(garments, { season: 'summer' })).toEqual(['Top', 'Jeans']);
});

test('a repeated request proposes other garments', () => {
  expect(
    suggestTitles([buildGarment('First'), buildGarment('Second'), JEANS], { previousIds: ['first', 'jeans'] }),
  ).toEqual(['Second', 'Jeans']);
});
