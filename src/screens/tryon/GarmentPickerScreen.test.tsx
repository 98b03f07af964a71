import { screen, waitFor } from '@testing-library/react-native';

import { replaceSelection, useTryOnStore } from '@/stores/tryOnStore';
import { buildPage, mockApi, pressControl, renderScreen } from '@/testing';
import { COAT } from '@/testing/orderFixtures';
import { buildSelectionItem } from '@/testing/tryOnFixtures';
import { buildGarment, buildOutfit, seedWardrobe } from '@/testing/wardrobe';
import { TRY_ON_SLOTS } from '@/utils/tryOnSlots';

import { GarmentPickerScreen } from './GarmentPickerScreen';

const listSelectedItems = () => useTryOnStore.getState().items;

beforeEach(() => {
  replaceSelection([]);
  mockApi.onGet('/products').reply(
    200,
    buildPage([
      { ...COAT, category: 'outerwear' },
      { ...COAT, id: 'tote', title: 'Tote', category: 'bag' },
    ]),
  );
  const shirt = buildGarment('Linen shirt', { id: 'shirt', category: 'top' });
  seedWardrobe({ garments: [shirt], outfits: [buildOutfit([shirt], { name: 'Gallery day' })] });
});

test('selects a product', async () => {
  renderScreen(GarmentPickerScreen);

  await pressControl('Wool coat', 'checkbox');

  expect(listSelectedItems()).toMatchObject([{ source: 'product', id: 'coat' }]);
});

test('offers no bags', async () => {
  renderScreen(GarmentPickerScreen);

  await screen.findByRole('checkbox', { name: 'Wool coat' });

  expect(screen.queryByRole('checkbox', { name: 'Tote' })).toBeNull();
});

test('refuses a fifth garment with the limit message', async () => {
  replaceSelection(TRY_ON_SLOTS.map((slot) => buildSelectionItem(slot, slot)));
  renderScreen(GarmentPickerScreen);

  await pressControl('Wool coat', 'checkbox');

  expect(screen.getByText('You can try on up to 4 garments at once. Remove one first.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Wool coat' })).not.toBeChecked();
});

test('selects a wardrobe garment', async () => {
  renderScreen(GarmentPickerScreen);
  await pressControl('Wardrobe', 'tab');

  await pressControl('Linen shirt', 'checkbox');

  expect(listSelectedItems()).toMatchObject([{ source: 'garment', id: 'shirt' }]);
});

test('an outfit replaces the whole selection', async () => {
  replaceSelection([buildSelectionItem('boots', 'shoes')]);
  renderScreen(GarmentPickerScreen);
  await pressControl('Outfits', 'tab');

  await pressControl(/Gallery day/);

  expect(listSelectedItems()).toMatchObject([{ id: 'shirt' }]);
});

test('selects an uploaded photo in the chosen category', async () => {
  mockApi.onPost('/media').reply(201, { id: 'media-1' });
  renderScreen(GarmentPickerScreen);
  await pressControl('Photo', 'tab');
  await pressControl('Dress', 'radio');

  await pressControl('Add a garment photo');
  await pressControl('Choose from gallery');

  await waitFor(() =>
    expect(listSelectedItems()).toMatchObject([{ source: 'photo', id: 'media-1', category: 'dress' }]),
  );
});
