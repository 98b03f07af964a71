import { openAuthSessionAsync } from 'expo-web-browser';

import { paymentBrowserService } from './paymentBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  [{ type: 'success', url: 'twirl://payment-return?status=paid' }, 'twirl://payment-return?status=paid'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the browser result %j resolves to %j', async (result, expected) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

  const url = await paymentBrowserService.openPaymentPage('https://example.com/pay', 'twirl://payment-return');

  expect(url).toBe(expected);
});
