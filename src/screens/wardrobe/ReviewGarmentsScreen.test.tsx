import { screen, waitFor } from '@testing-library/react-native';

import { listRequestBodies, mockApi, pressControl, renderScreen, TEST_PHOTO } from '@/testing';
import { buildGarment, buildGarmentPhoto } from '@/testing/wardrobe';

import { ReviewGarmentsScreen } from './ReviewGarmentsScreen';

beforeEach(async () => {
  mockApi.onPost('/media').reply(201, { id: 'media-1' });
  for (const category of ['top', null, 'shoes']) {
    mockApi.onPost('/wardrobe/photos').replyOnce(201, buildGarmentPhoto({ status: 'ready', category }));
  }
  mockApi.onPost('/wardrobe').reply(201, buildGarment('Saved'));
  renderScreen(ReviewGarmentsScreen, { params: { files: [TEST_PHOTO, TEST_PHOTO, TEST_PHOTO] } });
  await screen.findByText('2 of 3 ready');
});

test('saving opens the photo that has no category', async () => {
  await pressControl('Save 3 pieces');

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});

test('a removed photo is not saved', async () => {
  await pressControl('Remove Photo 2');

  await pressControl('Save 2 pieces');

  await waitFor(() =>
    expect(listRequestBodies('post', '/wardrobe').map((body) => body.category)).toEqual(['top', 'shoes']),
  );
});
