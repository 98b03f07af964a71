import * as WebBrowser from 'expo-web-browser';

import type { PaymentBrowserService } from '../types';

export const paymentBrowserService: PaymentBrowserService = {
  async openPaymentPage(url, returnUrl) {
    // An ephemeral session shares no cookies, so iOS shows no sign-in prompt before the page.
    await WebBrowser.openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },
};
