import { buildGarment, buildOutfit } from '@/testing/wardrobe';

import { predictWearTotals } from './wears';

const SHIRT = buildGarment('Shirt', { wearCount: 2, lastWornAt: '2027-05-13' });
const OUTFIT = buildOutfit([SHIRT], { wornDates: ['2027-05-01', '2027-05-13'] });

test.each([
  { date: '2027-05-20', isWorn: true, wearCount: 3, lastWornAt: '2027-05-20' },
  { date: '2027-05-02', isWorn: true, wearCount: 3, lastWornAt: '2027-05-13' },
  { date: '2027-05-13', isWorn: false, wearCount: 1, lastWornAt: '2027-05-01' },
])('isWorn=$isWorn on $date gives $wearCount wears, last on $lastWornAt', ({ date, isWorn, ...expected }) => {
  expect(predictWearTotals({ outfit: OUTFIT, date, isWorn }, [SHIRT], [OUTFIT])).toEqual([
    { id: 'shirt', ...expected },
  ]);
});
