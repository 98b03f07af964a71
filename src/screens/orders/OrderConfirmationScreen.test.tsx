import { screen } from '@testing-library/react-native';

import type { CheckoutStatus } from '@/api/generated/api.schemas';
import { useOrdersSession } from '@/hooks/orders/useOrdersSession';
import { buildPage, emitSocketEvent, mockApi, renderScreen } from '@/testing';
import { buildCheckout, buildOrder } from '@/testing/orderFixtures';
import type { RootScreenProps } from '@/types/navigation';

import { OrderConfirmationScreen } from './OrderConfirmationScreen';

function ScreenWithSession(props: RootScreenProps<'OrderConfirmation'>) {
  useOrdersSession();
  return <OrderConfirmationScreen {...props} />;
}

function mockCheckoutStatus(status: CheckoutStatus) {
  mockApi.onPost('/checkout/checkout-1/close').reply(200, buildCheckout({ status }));
}

function renderConfirmation() {
  mockApi.onGet('/orders').reply(200, buildPage([buildOrder()]));
  renderScreen(ScreenWithSession, { params: { checkoutId: 'checkout-1' } });
}

it('shows the orders when the result arrives as an order:tracking event', async () => {
  mockCheckoutStatus('open');
  renderConfirmation();
  await screen.findByText('Checking your payment');
  mockCheckoutStatus('paid');

  emitSocketEvent('order:tracking', { id: 'order-1', checkoutId: 'checkout-1', status: 'paid' });

  expect(await screen.findByText('No. 4F7K2M9Q')).toBeOnTheScreen();
});

it('says so when the payment turns out not to have happened', async () => {
  mockCheckoutStatus('expired');

  renderConfirmation();

  expect(await screen.findByText('Payment not completed')).toBeOnTheScreen();
});
