import { screen } from '@testing-library/react-native';

import { outfitsQuery } from '@/hooks/wardrobe/queries';
import { pressControl, pressDialogButton, renderScreen, setOnline } from '@/testing';
import { buildGarment, buildOutfit, buildPlan, seedWardrobe } from '@/testing/wardrobe';

import { PlanDetailScreen } from './PlanDetailScreen';

function renderPlan() {
  const [shirt, jeans, coat] = ['Shirt', 'Jeans', 'Coat'].map((name) => buildGarment(name));
  const outfits = [
    buildOutfit([shirt, jeans], { planId: 'plan-1', dates: ['2027-10-30'] }),
    buildOutfit([jeans], { id: 'outfit-2', planId: 'plan-1' }),
    buildOutfit([coat], { id: 'outfit-3' }),
  ];
  seedWardrobe({ garments: [shirt, jeans, coat], outfits, plans: [buildPlan()] });
  setOnline(false);
  return renderScreen(PlanDetailScreen, { params: { planId: 'plan-1' } });
}

test('adding an outfit to a day prefills the date and the plan', async () => {
  const { onNavigate } = renderPlan();

  await pressControl('Add outfit for Sunday 31 October');

  expect(onNavigate).toHaveBeenCalledWith('OutfitEditor', { date: '2027-10-31', planId: 'plan-1' });
});

test('an outfit without a day in the plan is still listed', () => {
  renderPlan();

  expect(screen.getByText('No day yet')).toBeOnTheScreen();
});

test("the packing list has each piece of the plan's outfits once", async () => {
  renderPlan();

  await pressControl('Packing list', 'tab');

  expect(screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel)).toEqual(['Shirt', 'Jeans']);
});

test('ticking a piece advances the progress', async () => {
  renderPlan();
  await pressControl('Packing list', 'tab');

  await pressControl('Jeans', 'checkbox');

  expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
});

test('deleting the plan keeps its outfits', async () => {
  renderPlan();

  await pressControl('Delete plan');
  await pressDialogButton('Delete');

  expect(outfitsQuery.getData().map((outfit) => outfit.planId)).toEqual([null, null, null]);
});

test('an outfit can be marked as worn from its day in the plan', async () => {
  const outfit = buildOutfit([], { planId: 'plan-1', dates: ['2020-05-01'] });
  seedWardrobe({ outfits: [outfit], plans: [buildPlan({ startDate: '2020-05-01', endDate: '2020-05-02' })] });
  setOnline(false);
  renderScreen(PlanDetailScreen, { params: { planId: 'plan-1' } });

  await pressControl('Mark Gallery day as worn');

  expect(outfitsQuery.getData()[0].wornDates).toEqual(['2020-05-01']);
});
