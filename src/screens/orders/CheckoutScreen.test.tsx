import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { checkoutKeys } from '@/hooks/orders/useCheckout';
import { fakeServices, fillField, listRequestBodies, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { ADDRESS, buildCartLine, buildCheckout, COAT, mockCartApi } from '@/testing/orderFixtures';

import { CheckoutScreen } from './CheckoutScreen';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `twirl://${path}` }));

const PAYMENT_URL = 'https://pay.example.com/session';
const CLOSE_PATH = '/checkout/checkout-1/close';

beforeEach(() => {
  mockCartApi([buildCartLine(COAT)]);
  mockApi.onGet('/checkout/address').reply(200, { address: ADDRESS });
  mockApi.onPost('/checkout').reply(201, { id: 'checkout-1', paymentUrl: PAYMENT_URL });
  mockApi.onPost(CLOSE_PATH).reply(200, buildCheckout({ status: 'expired' }));
});

async function renderCheckout() {
  const result = renderScreen(CheckoutScreen);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Pay €189.00' })).toBeEnabled());
  return result;
}

it('pays the shown total with the remembered address', async () => {
  await renderCheckout();

  await pressControl('Pay €189.00');

  expect(listRequestBodies('post', '/checkout')).toEqual([
    { address: ADDRESS, expectedTotalMinor: 18900, appReturnUrl: 'twirl://payment-return' },
  ]);
  expect(fakeServices.paymentBrowser.openPaymentPage).toHaveBeenCalledWith(PAYMENT_URL, 'twirl://payment-return');
});

it('opens the confirmation after a payment', async () => {
  mockApi.onPost(CLOSE_PATH).reply(200, buildCheckout({ status: 'paid' }));
  const { onNavigate } = await renderCheckout();

  await pressControl('Pay €189.00');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('OrderConfirmation', { checkoutId: 'checkout-1' }));
});

it('does not offer a second payment while the first result is unknown', async () => {
  mockApi.onPost(CLOSE_PATH).networkError();
  await renderCheckout();

  await pressControl('Pay €189.00');

  await waitFor(() => expect(screen.queryByText('Pay €189.00')).toBeNull());
});

it('says that a cancelled payment charged nothing', async () => {
  await renderCheckout();

  await pressControl('Pay €189.00');

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
});

it('shows the decline message', async () => {
  mockApi
    .onPost(CLOSE_PATH)
    .reply(200, buildCheckout({ status: 'expired', declineMessage: 'Your card was declined.' }));
  await renderCheckout();

  await pressControl('Pay €189.00');

  expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();
});

it('opens no payment page for a sold-out size', async () => {
  mockApi.onPost('/checkout').reply(409, { code: 'size_sold_out', message: 'Size sold out' });
  await renderCheckout();

  await pressControl('Pay €189.00');

  expect(await screen.findByText('Size sold out')).toBeOnTheScreen();
  expect(fakeServices.paymentBrowser.openPaymentPage).not.toHaveBeenCalled();
});

it('asks for confirmation of a changed price', async () => {
  await renderCheckout();
  mockCartApi([buildCartLine({ ...COAT, priceMinor: 19900 })]);
  mockApi.onPost('/checkout').reply(409, { code: 'price_changed', message: 'Your total has changed.' });

  await pressControl('Pay €189.00');

  expect(await screen.findByRole('button', { name: 'Pay €199.00' })).toBeEnabled();
  expect(screen.getByText('Check the new total')).toBeOnTheScreen();
});

it('refuses to pay offline', async () => {
  await renderCheckout();
  setOnline(false);

  await pressControl('Pay €189.00');

  expect(await screen.findByText('Reconnect to pay. Your cart is saved.')).toBeOnTheScreen();
});

it('shows missing address fields at the field', async () => {
  mockApi.onGet('/checkout/address').reply(200, { address: null });
  await renderCheckout();

  await pressControl('Pay €189.00');

  expect(await screen.findByText('Enter your postcode.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a country.')).toBeOnTheScreen();
});

it('keeps a changed address after a failure', async () => {
  mockApi.onPost('/checkout').reply(503);
  await renderCheckout();
  await pressControl('Change');
  await fillField('Town or city', 'Porto');

  await pressControl('Pay €189.00');

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByText(/1200-195 Porto, Portugal/)).toBeOnTheScreen();
});

it('opens the countries when only the country is missing', async () => {
  mockApi.onGet('/checkout/address').reply(200, { address: null });
  await renderCheckout();
  await fillField('Full name', ADDRESS.name);
  await fillField('Street and number', ADDRESS.street);
  await fillField('Postcode', ADDRESS.postcode);
  await fillField('Town or city', ADDRESS.city);

  await pressControl('Pay €189.00');

  expect(await screen.findByRole('radio', { name: 'Portugal' })).toBeOnTheScreen();
});

it('keeps a typed address when the remembered one arrives late', async () => {
  mockApi.onGet('/checkout/address').reply(400);
  await renderCheckout();
  await fillField('Town or city', 'Porto');
  mockApi.onGet('/checkout/address').reply(200, { address: ADDRESS });

  await act(() => queryClient.refetchQueries({ queryKey: checkoutKeys.address }));

  expect(screen.getByDisplayValue('Porto')).toBeOnTheScreen();
});
