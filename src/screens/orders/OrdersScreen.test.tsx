import { screen } from '@testing-library/react-native';

import { buildPage, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { buildOrder } from '@/testing/orderFixtures';

import { OrdersScreen } from './OrdersScreen';

it.each([
  ['Order 4F7K2M9Q from Maison Vale, Delivered', 'OrderDetail'],
  ['Request return', 'Return'],
])('opens the order from "%s"', async (controlName, expectedRoute) => {
  mockApi.onGet('/orders').reply(200, buildPage([buildOrder({ status: 'delivered', canRequestReturn: true })]));
  const { onNavigate } = renderScreen(OrdersScreen);

  await pressControl(controlName);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, { orderId: 'order-1' });
});

it('shows the empty state', async () => {
  mockApi.onGet('/orders').reply(200, buildPage([]));

  renderScreen(OrdersScreen);

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('does not claim to be empty offline', async () => {
  setOnline(false);

  renderScreen(OrdersScreen);

  await screen.findAllByText("You're offline");
  expect(screen.queryByText('No orders yet')).toBeNull();
});
