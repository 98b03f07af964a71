import { waitFor } from '@testing-library/react-native';

import { buildPage, emitSocketEvent, fakeServices, mockApi, renderScreen } from '@/testing';
import { buildGarment, seedWardrobe } from '@/testing/wardrobe';

import { garmentsQuery } from './queries';
import { useWardrobeSession } from './useWardrobeSession';

const COAT = buildGarment('Coat');

function Session() {
  useWardrobeSession();
  return null;
}

test('an order update brings delivered garments into the wardrobe', async () => {
  seedWardrobe();
  renderScreen(Session);
  mockApi.onGet('/wardrobe').reply(200, buildPage([COAT]));

  emitSocketEvent('order:tracking', {});

  await waitFor(() => expect(garmentsQuery.getData()).toEqual([COAT]));
});

test('thumbnails are cached with the session token', () => {
  seedWardrobe({ garments: [COAT] });

  renderScreen(Session);

  expect(fakeServices.files.cacheImage).toHaveBeenCalledWith({
    uri: 'https://api.test/wardrobe/coat/image?size=list',
    headers: { Authorization: 'Bearer test-token' },
  });
});
