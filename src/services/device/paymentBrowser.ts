import * as WebBrowser from 'expo-web-browser';

import type { PaymentBrowserService } from '../types';

export const paymentBrowserService: PaymentBrowserService = {
  async openPaymentPage(url, returnUrl) {
    // An ephemeral session shares no cookies, so iOS shows no sign-in prompt before the page.
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
