import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { listRequestBodies, mockApi, pressControl, renderScreen } from '@/testing';
import { buildDrop } from '@/testing/catalogFixtures';
import { buildCartLine, COAT, mockCartApi } from '@/testing/orderFixtures';

import { CartButton } from './CartButton';
import { ChooseSizesSheet } from './ChooseSizesSheet';

function renderSheet(lookId?: string) {
  renderScreen(
    <>
      <CartButton />
      <ChooseSizesSheet isOpen onClose={jest.fn()} productIds={['coat', 'withdrawn', 'jeans']} lookId={lookId} />
    </>,
  );
}

async function selectSize(title: string, name: string) {
  fireEvent.press(within(await screen.findByLabelText(title)).getByRole('radio', { name }));
}

it('adds the chosen sizes to the units already in the cart', async () => {
  mockCartApi([buildCartLine(COAT)]);
  renderSheet();
  await selectSize('Wool coat', 'Size M');
  await selectSize('Blue jeans', 'Size L');

  await pressControl('Add 2 to cart · €248.50');

  const expected = [
    { variantId: 'coat-M', qty: 2 },
    { variantId: 'jeans-L', qty: 1 },
  ];
  await waitFor(() => expect(listRequestBodies('post', '/cart')).toEqual(expected));
});

it('attributes the chosen products to the look', async () => {
  mockCartApi([]);
  mockApi.onPost('/attributions').reply(204);
  renderSheet('look-1');
  await selectSize('Wool coat', 'Size M');

  await pressControl(/^Add 1 to cart/);

  await waitFor(() =>
    expect(listRequestBodies('post', '/attributions')).toEqual([{ productId: 'coat', lookId: 'look-1' }]),
  );
});

it('does not select a sold-out size', async () => {
  mockCartApi([]);
  renderSheet();

  await selectSize('Wool coat', 'Size S, sold out');

  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

it('warns when the chosen size is low in stock', async () => {
  mockCartApi([]);
  renderSheet();

  await selectSize('Wool coat', 'Size M');

  expect(screen.getByText('Only 2 left in M')).toBeOnTheScreen();
});

it('offers no size of a drop that has not started', async () => {
  mockCartApi([]);
  mockApi.onGet('/products/coat').reply(200, buildDrop(3600));

  renderSheet();

  expect(within(await screen.findByLabelText('Wool coat')).queryByRole('radio')).toBeNull();
});

it('names a product that could not be added', async () => {
  mockCartApi([buildCartLine(COAT, { qty: 2 })]);
  renderSheet();
  await selectSize('Wool coat', 'Size M');

  await pressControl(/^Add 1 to cart/);

  expect(await screen.findByText("You can't add any more of Wool coat")).toBeOnTheScreen();
});
