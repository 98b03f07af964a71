import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useTryOnStore } from '@/stores/tryOnStore';
import {
  buildPage,
  fakeServices,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '@/testing';
import { buildDrop, buildProduct, mockAlertApi } from '@/testing/catalogFixtures';
import { mockCartApi } from '@/testing/orderFixtures';

import { ProductScreen } from './ProductScreen';

function renderProduct(product = buildProduct(), lookId?: string) {
  mockCartApi([]);
  mockAlertApi();
  mockApi.onGet('/products/coat').reply(200, product);
  mockApi.onGet('/products').reply(200, buildPage([]));
  return renderScreen(ProductScreen, { params: { productId: 'coat', lookId } });
}

test('the selected size is added to the cart', async () => {
  renderProduct();

  await pressControl('Size M', 'radio');
  await pressControl('Add to cart');

  await waitFor(() => expect(listRequestBodies('post', '/cart')).toEqual([{ variantId: 'coat-M', qty: 1 }]));
});

test('Add to cart asks for a size when none is selected', async () => {
  renderProduct();

  await pressControl('Add to cart');

  expect(await screen.findByRole('heading', { name: 'Choose your size' })).toBeOnTheScreen();
});

test('a sold-out size offers its back-in-stock alert', async () => {
  renderProduct();

  await pressControl('Size S, sold out', 'radio');
  await pressControl('Notify me');

  await screen.findByRole('switch', { name: 'Tell me when S is back', checked: true });
  expect(listRequestBodies('post', '/alerts')).toEqual([
    { kind: 'back_in_stock', productId: 'coat', variantId: 'coat-S', active: true },
  ]);
});

test('a sold-out product offers an alert for any size', async () => {
  const variants = buildProduct().variants.map((variant) => ({ ...variant, stock: 0 }));
  renderProduct(buildProduct({ variants }));

  await pressControl('Notify me');

  await screen.findByRole('switch', { name: "Tell me when it's back", checked: true });
  expect(listRequestBodies('post', '/alerts')).toEqual([{ kind: 'back_in_stock', productId: 'coat', active: true }]);
});

test('a price alert without the notification permission offers the system settings', async () => {
  jest.mocked(fakeServices.push.register).mockResolvedValue(null);
  renderProduct();
  const alertSwitch = await screen.findByRole('switch', { name: 'Tell me if the price drops' });

  await act(async () => fireEvent(alertSwitch, 'valueChange', true));
  await pressDialogButton('Open Settings');

  expect(fakeServices.openSettings).toHaveBeenCalled();
});

test('an alert that cannot be saved is rolled back', async () => {
  renderProduct();
  mockApi.onPost('/alerts').reply(500);

  await pressControl('Size S, sold out', 'radio');
  await pressControl('Notify me');

  await screen.findByText('Something went wrong. Please try again.');
  expect(await screen.findByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
});

test('an upcoming drop offers a reminder instead of the cart', async () => {
  renderProduct(buildDrop(3600));

  await screen.findByRole('button', { name: 'Remind me' });

  expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
});

test('a product opened from a look is attributed to that look', async () => {
  renderProduct(buildProduct(), 'look-1');

  await screen.findByText('Verified store');

  await waitFor(() =>
    expect(listRequestBodies('post', '/attributions')).toEqual([{ productId: 'coat', lookId: 'look-1' }]),
  );
});

test('Try on keeps the look that the product was opened from', async () => {
  renderProduct(buildProduct(), 'look-1');

  await pressControl('Try on');

  expect(useTryOnStore.getState()).toMatchObject({ items: [{ id: 'coat' }], lookId: 'look-1' });
});

test('a withdrawn product says that it is no longer for sale', async () => {
  renderScreen(ProductScreen, { params: { productId: 'withdrawn' } });

  expect(await screen.findByRole('heading', { name: 'No longer for sale' })).toBeOnTheScreen();
});
