import { screen, waitFor } from '@testing-library/react-native';

import { listRequestBodies, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { buildDrop } from '@/testing/catalogFixtures';
import { buildCartLine, COAT, JEANS, mockCartApi } from '@/testing/orderFixtures';

import { CartScreen } from './CartScreen';

it.each(['Store total: €119.00', 'Total: €308.00'])('shows "%s" for two stores', async (expectedLabel) => {
  mockCartApi([buildCartLine(COAT), buildCartLine(JEANS, { qty: 2 })]);

  renderScreen(CartScreen);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('sends a changed quantity as an absolute value', async () => {
  mockCartApi([buildCartLine(COAT)]);
  renderScreen(CartScreen);

  await pressControl('One more Wool coat');

  await waitFor(() => expect(listRequestBodies('post', '/cart')).toEqual([{ variantId: 'coat-M', qty: 2 }]));
});

it('does not offer more units than are in stock', async () => {
  mockCartApi([buildCartLine(COAT, { qty: 2 })]);

  renderScreen(CartScreen);

  expect(await screen.findByRole('button', { name: 'One more Wool coat' })).toBeDisabled();
});

it('applies an edit offline without a request', async () => {
  mockCartApi([buildCartLine(COAT)]);
  renderScreen(CartScreen);
  await screen.findByText('Wool coat');
  setOnline(false);

  await pressControl('One more Wool coat');

  expect(screen.getByLabelText('Store total: €378.00')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/cart')).toEqual([]);
});

it('shows the empty state after the last line is removed', async () => {
  mockCartApi([buildCartLine(COAT)]);
  renderScreen(CartScreen);

  await pressControl('Remove Wool coat');

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

it('restores a removed line on Undo', async () => {
  mockCartApi([buildCartLine(COAT, { qty: 2 })]);
  renderScreen(CartScreen);
  await pressControl('Remove Wool coat');

  await pressControl('Undo');

  expect(await screen.findByLabelText('Store total: €378.00')).toBeOnTheScreen();
});

it('leaves Checkout enabled with a sold-out line', async () => {
  mockCartApi([buildCartLine(COAT, { stock: 0 })]);

  renderScreen(CartScreen);

  expect(await screen.findByText('Size sold out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled();
});

it('replaces a sold-out size with another', async () => {
  const cart = mockCartApi([buildCartLine(COAT, { stock: 0 })]);
  renderScreen(CartScreen);

  await pressControl('Choose another size, Wool coat');
  await pressControl('Size L', 'radio');

  await waitFor(() => expect(cart.lines.map((line) => line.variantId)).toEqual(['coat-L']));
});

it('offers Retry when the cart cannot load', async () => {
  mockApi.onGet('/cart').reply(500);

  renderScreen(CartScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it("does not offer more units than a drop's limit across sizes", async () => {
  const drop = buildDrop(-60);
  mockCartApi([buildCartLine(drop), buildCartLine(drop, { variantId: 'coat-L', size: 'L', stock: 9 })]);

  renderScreen(CartScreen);

  expect(await screen.findAllByRole('button', { name: 'One more Wool coat', disabled: true })).toHaveLength(2);
});

it('says when a new size has fewer units than the line', async () => {
  mockCartApi([buildCartLine(COAT, { variantId: 'coat-L', size: 'L', stock: 9, qty: 3 })]);
  renderScreen(CartScreen);

  await pressControl('Size L, Wool coat');
  await pressControl('Size M', 'radio');

  expect(await screen.findByText('We could only add 2 in M')).toBeOnTheScreen();
});

it('keeps a line when the cart already holds every unit of its new size', async () => {
  mockCartApi([buildCartLine(COAT, { qty: 2 }), buildCartLine(COAT, { variantId: 'coat-L', size: 'L', stock: 9 })]);
  renderScreen(CartScreen);

  await pressControl('Size L, Wool coat');
  await pressControl('Size M', 'radio');

  expect(screen.getByLabelText('Store total: €567.00')).toBeOnTheScreen();
});

it('names the size of a sold-out line', async () => {
  mockCartApi([buildCartLine(COAT, { stock: 0 })]);

  renderScreen(CartScreen);

  expect(await screen.findByText('Size M')).toBeOnTheScreen();
});
