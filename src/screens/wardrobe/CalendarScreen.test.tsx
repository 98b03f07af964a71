import { screen } from '@testing-library/react-native';

import { garmentsQuery } from '@/hooks/wardrobe/queries';
import { pressControl, renderScreen, setOnline } from '@/testing';
import { buildGarment, buildOutfit, buildPlan, seedWardrobe } from '@/testing/wardrobe';

import { CalendarScreen } from './CalendarScreen';

jest.mock('@/hooks/wardrobe/useToday', () => ({ useToday: () => '2027-10-13' }));

const SHIRT = buildGarment('Shirt');

function renderCalendar() {
  const outfits = [
    buildOutfit([SHIRT], { dates: ['2027-10-13', '2027-10-20'] }),
    buildOutfit([SHIRT], { id: 'outfit-2', name: 'Dinner', dates: ['2027-10-20'] }),
  ];
  seedWardrobe({ garments: [SHIRT], outfits, plans: [buildPlan()] });
  setOnline(false);
  return renderScreen(CalendarScreen);
}

test.each([
  ['Thursday 14 October', { date: '2027-10-14' }],
  ['Saturday 30 October, Berlin', { date: '2027-10-30', planId: 'plan-1' }],
  ['Wednesday 13 October, Gallery day', { outfitId: 'outfit-1', calendarDay: { date: '2027-10-13' } }],
])('tapping "%s" opens the editor', async (label, expected) => {
  const { onNavigate } = renderCalendar();

  await pressControl(label);

  expect(onNavigate).toHaveBeenCalledWith('OutfitEditor', expected);
});

test('a day with two outfits asks which one to open', async () => {
  const { onNavigate } = renderCalendar();
  await pressControl('Wednesday 20 October, Gallery day, Dinner');

  await pressControl('Dinner');

  expect(onNavigate).toHaveBeenCalledWith('OutfitEditor', { outfitId: 'outfit-2' });
});

test('pages to the next month', async () => {
  renderCalendar();

  await pressControl('Next month');

  expect(screen.getByLabelText('Monday 1 November, Berlin')).toBeOnTheScreen();
});

test("marking today's outfit as worn updates its garments", async () => {
  renderCalendar();

  await pressControl('Mark Gallery day as worn');

  expect(garmentsQuery.getData()).toMatchObject([{ wearCount: 1, lastWornAt: '2027-10-13' }]);
});

test('unmarking restores the garments', async () => {
  renderCalendar();
  await pressControl('Mark Gallery day as worn');

  await pressControl('Mark Gallery day as not worn');

  expect(garmentsQuery.getData()).toMatchObject([{ wearCount: 0, lastWornAt: null }]);
});
