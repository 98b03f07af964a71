import { openAuthSessionAsync } from 'expo-web-browser';

import { paymentBrowserService } from './paymentBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('the page opens in an ephemeral session that ends at the return URL', async () => {
  await paymentBrowserService.openPaymentPage('https://example.com/pay', 'twirl://payment-return');

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://example.com/pay', 'twirl://payment-return', {
    preferEphemeralSession: true,
  });
});
