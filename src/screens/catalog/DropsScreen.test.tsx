import { screen, waitFor } from '@testing-library/react-native';

import type { Product } from '@/api/generated/api.schemas';
import { buildPage, listRequestBodies, mockApi, pressControl, renderScreen } from '@/testing';
import { buildDrop, mockAlertApi } from '@/testing/catalogFixtures';

import { DropsScreen } from './DropsScreen';

function renderDrops(drops: Product[]) {
  mockAlertApi();
  mockApi.onGet('/drops').reply(200, buildPage(drops));
  return renderScreen(DropsScreen);
}

test('Remind me turns the drop alert on', async () => {
  renderDrops([buildDrop(3600)]);

  await pressControl('Remind me');

  await waitFor(() =>
    expect(listRequestBodies('post', '/alerts')).toEqual([{ kind: 'drop', productId: 'coat', active: true }]),
  );
});

test('a drop takes no reminder in its last 15 minutes', async () => {
  renderDrops([buildDrop(600)]);

  expect(await screen.findByRole('button', { name: 'Starting soon' })).toBeDisabled();
});

test('a drop goes live when its countdown ends', async () => {
  renderDrops([buildDrop(2)]);

  expect(await screen.findByText('Live now')).toBeOnTheScreen();
});

test('a live drop opens its product', async () => {
  const { onNavigate } = renderDrops([buildDrop(-60)]);

  await pressControl('Shop now');

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: 'coat' });
});

test('an empty list explains where drops come from', async () => {
  renderDrops([]);

  expect(await screen.findByRole('heading', { name: 'No drops coming up' })).toBeOnTheScreen();
});
