import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildPage,
  fakeServices,
  fillField,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
  setFontScale,
  setOnline,
  TEST_PHOTO,
} from '@/testing';
import { buildGarment, seedWardrobe } from '@/testing/wardrobe';

import { WardrobeScreen } from './WardrobeScreen';

const SHIRT = buildGarment('Shirt', { tags: ['work'], wearCount: 2 });
const COAT = buildGarment('Coat', { category: 'outerwear', season: 'winter', wearCount: 8 });
const SANDALS = buildGarment('Sandals', { category: 'shoes', season: 'summer', brand: 'Solenne' });

function renderWardrobe() {
  seedWardrobe({ garments: [SANDALS, COAT, SHIRT] });
  return renderScreen(WardrobeScreen);
}

function listGarmentLabels() {
  return screen
    .queryAllByRole('button', { name: /^(Shirt|Coat|Sandals)/ })
    .map((tile) => tile.props.accessibilityLabel);
}

test('loads every page of the wardrobe', async () => {
  mockApi
    .onGet('/wardrobe')
    .reply(({ params }) => [200, params.cursor ? buildPage([COAT]) : buildPage([SHIRT], 'next')]);

  renderScreen(WardrobeScreen);

  expect(await screen.findByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
});

test('an empty wardrobe offers to add photos', async () => {
  seedWardrobe();

  renderScreen(WardrobeScreen);

  expect(await screen.findByRole('button', { name: 'Add from photos' })).toBeOnTheScreen();
});

test('a wardrobe that could not load offers Retry', async () => {
  mockApi.onGet('/wardrobe').reply(500);

  renderScreen(WardrobeScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  ['All 3', 'radio', ['Shirt', 'Coat', 'Sandals']],
  ['Shoes 1', 'radio', ['Sandals']],
  ['Winter', 'checkbox', ['Shirt', 'Coat']],
  ['work', 'checkbox', ['Shirt']],
])('the filter "%s" shows its garments by category', async (name, role, expected) => {
  renderWardrobe();

  await pressControl(name, role);

  expect(listGarmentLabels()).toEqual(expected);
});

test('search finds a brand while offline', async () => {
  setOnline(false);
  renderWardrobe();
  await pressControl('Search pieces');

  await fillField('Search pieces', 'solen');

  expect(listGarmentLabels()).toEqual(['Sandals']);
});

test.each([
  ['Most worn', ['Coat, 8 wears', 'Shirt, 2 wears', 'Sandals, 0 wears']],
  ['Least worn', ['Sandals, 0 wears', 'Shirt, 2 wears', 'Coat, 8 wears']],
])('%s ranks by wear count', async (order, expected) => {
  renderWardrobe();
  await pressControl('Most/Least worn', 'tab');

  await pressControl(order, 'radio');

  expect(listGarmentLabels()).toEqual(expected);
});

test('large text shortens the tab labels, so that they fit side by side', async () => {
  setFontScale(1.6);

  renderWardrobe();

  expect(await screen.findByRole('tab', { name: 'Worn' })).toBeOnTheScreen();
});

test('a missing category opens its products for the season', async () => {
  const { onNavigate } = renderWardrobe();
  await pressControl('Missing', 'tab');

  await pressControl('Shop dresses');

  expect(onNavigate).toHaveBeenCalledWith('ProductList', { category: 'dress', season: expect.any(String) });
});

test('a long press starts a selection that can be deleted', async () => {
  setOnline(false);
  renderWardrobe();
  fireEvent(await screen.findByRole('button', { name: 'Shirt' }), 'longPress');
  await pressControl('Coat', 'checkbox');

  await pressControl('Delete');
  await pressDialogButton('Delete');

  expect(listGarmentLabels()).toEqual(['Sandals']);
});

test('up to 30 gallery photos open the review list', async () => {
  fakeServices.gallery.pickPhotos.mockImplementation(async (maxCount) => Array(maxCount).fill(TEST_PHOTO));
  const { onNavigate } = renderWardrobe();
  await pressControl('Add to wardrobe');

  await pressControl('Choose photos');

  expect(onNavigate).toHaveBeenCalledWith('ReviewGarments', { files: Array(30).fill(TEST_PHOTO) });
});
