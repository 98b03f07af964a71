import { screen, waitFor } from '@testing-library/react-native';

import { garmentsQuery } from '@/hooks/wardrobe/queries';
import { listRequestBodies, mockApi, pressControl, renderScreen, setOnline, TEST_PHOTO } from '@/testing';
import { buildGarment, buildGarmentPhoto, seedWardrobe } from '@/testing/wardrobe';

import { AddGarmentScreen } from './AddGarmentScreen';

const RED_JACKET = buildGarmentPhoto({ status: 'ready', category: 'outerwear', colour: 'red', brand: 'Norda' });

const renderWithPhoto = () => renderScreen(AddGarmentScreen, { params: { file: TEST_PHOTO } });

async function waitForCreation(expected) {
  await waitFor(() => expect(listRequestBodies('post', '/wardrobe')).toMatchObject([expected]));
}

async function chooseCategory(label: string) {
  await pressControl('Category: Choose one');
  await pressControl(label, 'radio');
}

beforeEach(() => {
  seedWardrobe();
  mockApi.onPost('/media').reply(201, { id: 'media-1' });
  mockApi.onPost('/wardrobe/photos').reply(201, buildGarmentPhoto({ status: 'rejected', reason: 'no_garment' }));
  mockApi.onPost('/wardrobe').reply(201, buildGarment('Saved'));
});

test('saves the detected fields', async () => {
  mockApi.onPost('/wardrobe/photos').reply(201, RED_JACKET);
  renderWithPhoto();
  await screen.findByText('We filled these in. Tap any to change it.');

  await pressControl('Save');

  await waitForCreation({ category: 'outerwear', colour: 'red', brand: 'Norda', season: null });
});

test('a colour that is edited before detection returns stays', async () => {
  let finishDetection;
  const detection = new Promise((resolve) => (finishDetection = () => resolve([201, RED_JACKET])));
  mockApi.onPost('/wardrobe/photos').reply(() => detection);
  renderWithPhoto();
  await pressControl('Colour: Add colour');
  await pressControl('Pink', 'radio');

  finishDetection();
  await screen.findByRole('button', { name: 'Category: Outerwear' });

  expect(screen.getByRole('button', { name: 'Colour: Pink' })).toBeOnTheScreen();
});

test('saving without a category asks for one', async () => {
  renderWithPhoto();
  await screen.findByText(/couldn't tell what this is/);

  await pressControl('Save');

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

test('after failed detection a category is enough', async () => {
  renderWithPhoto();
  await screen.findByText(/couldn't tell what this is/);
  await chooseCategory('Bag');

  await pressControl('Save');

  await waitForCreation({ category: 'bag', colour: null, brand: '', season: null });
});

test("an unreadable file shows the server's message and cannot be saved", async () => {
  mockApi.onPost('/media').reply(400, { code: 'unreadable_media', message: "We couldn't read this photo." });

  renderWithPhoto();

  await screen.findByText("We couldn't read this photo.");
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('offline, the garment is saved with a copy of its photo in the document directory', async () => {
  setOnline(false);
  renderWithPhoto();
  await chooseCategory('Top');

  await pressControl('Save');

  await waitFor(() => expect(garmentsQuery.getData()).toMatchObject([{ thumbnailUrl: 'file:///documents/photo.jpg' }]));
});

test("a scanned garment is saved with its product's details", async () => {
  const product = {
    id: 'product-1',
    title: 'Wool coat',
    brand: 'Norda',
    category: 'outerwear',
    colour: 'beige',
    season: 'winter',
    priceMinor: 21900,
  };
  renderScreen(AddGarmentScreen, { params: { product } });

  await pressControl('Save');

  await waitForCreation({ productId: 'product-1', name: 'Wool coat', season: 'winter', priceMinor: 21900 });
});

test('stops showing progress when detection is overdue', async () => {
  mockApi.onPost('/wardrobe/photos').reply(201, buildGarmentPhoto({ isDetecting: false }));

  renderWithPhoto();

  expect(await screen.findByText(/We couldn't look at this photo just now/)).toBeOnTheScreen();
});
