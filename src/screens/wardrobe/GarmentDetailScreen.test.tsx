import { screen, waitFor } from '@testing-library/react-native';

import { outfitsQuery } from '@/hooks/wardrobe/queries';
import { useTryOnStore } from '@/stores/tryOnStore';
import {
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildGarment, buildOutfit, seedWardrobe } from '@/testing/wardrobe';

import { GarmentDetailScreen } from './GarmentDetailScreen';

const COAT = buildGarment('Coat', { category: 'outerwear', priceMinor: 20000, wearCount: 8 });

function renderGarment(garment = COAT) {
  seedWardrobe({ garments: [garment], outfits: [buildOutfit([garment])] });
  return renderScreen(GarmentDetailScreen, { params: { garmentId: 'coat' } });
}

test('shows the cost per wear', async () => {
  renderGarment();

  expect(await screen.findByLabelText('Cost per wear: €25.00')).toBeOnTheScreen();
});

test('Save is disabled until something changes', async () => {
  renderGarment();

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saving a new tag sends only that change', async () => {
  mockApi.onPatch('/wardrobe/coat').reply(200, COAT);
  renderGarment();
  await pressControl('Add tag');
  await fillField('Tag', ' Vintage');
  await pressControl('Add');

  await pressControl('Save');

  await waitFor(() => expect(listRequestBodies('patch', '/wardrobe/coat')).toEqual([{ tags: ['vintage'] }]));
});

test('an invalid price is reported at its field', async () => {
  renderGarment();
  await fillField('Price paid (€)', '12.345');

  await pressControl('Save');

  expect(screen.getByText('Enter an amount, such as 49.90.')).toBeOnTheScreen();
});

test('a related outfit opens in the editor', async () => {
  const { onNavigate } = renderGarment();

  await pressControl('Gallery day');

  expect(onNavigate).toHaveBeenCalledWith('OutfitEditor', { outfitId: 'outfit-1' });
});

test('Try on selects the garment in the studio', async () => {
  renderGarment();

  await pressControl('Try on');

  expect(useTryOnStore.getState().items).toMatchObject([{ source: 'garment', id: 'coat' }]);
});

test('a bag has no Try on button', () => {
  renderGarment({ ...COAT, category: 'bag' });

  expect(screen.queryByRole('button', { name: 'Try on' })).toBeNull();
});

test('deleting the garment takes it out of its outfits', async () => {
  setOnline(false);
  renderGarment();

  await pressControl('Delete piece');
  await pressDialogButton('Delete');

  expect(outfitsQuery.getData()).toMatchObject([{ itemRefs: [] }]);
});

test('a garment that was deleted elsewhere says so', () => {
  renderGarment(buildGarment('Shirt'));

  expect(screen.getByText('This piece is no longer here')).toBeOnTheScreen();
});

test('Save names the invalid field, which may be out of view', async () => {
  renderGarment();
  await fillField('Price paid (€)', '12.345');

  await pressControl('Save');

  expect(screen.getByText('Check the price before you save.')).toBeOnTheScreen();
});

test.each([
  ['Winter', 'radio', 'winter'],
  ['Remove season', 'button', null],
])('"%s" changes the season', async (name, role, expectedSeason) => {
  mockApi.onPatch('/wardrobe/coat').reply(200, COAT);
  renderGarment();
  await pressControl('Season: All year');
  await pressControl(name, role);

  await pressControl('Save');

  await waitFor(() => expect(listRequestBodies('patch', '/wardrobe/coat')).toEqual([{ season: expectedSeason }]));
});
