import type { PaymentBrowserService } from '@/services/types';

const POLL_INTERVAL_MS = 100;

/** Returns null while the popup shows another origin, whose URL the browser does not reveal. */
function readUrl(popup: Window) {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

/** Opens the page in a popup, and closes it at `returnUrl` as a phone closes its in-app browser. */
export const fakePaymentBrowserService: PaymentBrowserService = {
  async openPaymentPage(url, returnUrl) {
    const popup = window.open(url, 'payment', 'width=420,height=720');
    while (popup && !popup.closed) {
      if (readUrl(popup)?.startsWith(returnUrl)) {
        popup.close();
        return;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  },
};
