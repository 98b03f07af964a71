import type { Page } from '@playwright/test';

import { captureScreen, getAccount, getButton, openApp, openTab, setOffline, test } from '../support';
import { stubOfflineIllustration, suspendApiRequests } from '../support/apiStubs';

/** No request reaches the server, so the record need not exist. */
const RECORD_ID = '00000000-0000-4000-8000-000000000000';

/** A screen is opened by its `link` or `tab`, then by pressing each of `buttons`, then by `interact`. */
type ScreenCase = {
  apiPath: string;
  link?: string;
  tab?: Parameters<typeof openTab>[1];
  buttons?: (string | RegExp)[];
  interact?: (page: Page) => Promise<void>;
};

const SCREEN_CASES: Record<string, ScreenCase> = {
  launch: { apiPath: '/me' },
  feed: { apiPath: '/feed' },
  look: { apiPath: '/looks/*', link: `/looks/${RECORD_ID}` },
  'look-sizes': { apiPath: '/products/*', buttons: [/^Look by/, 'Shop this look'] },
  comments: { apiPath: '/looks/*/comments', buttons: [/^Look by/, /^Comments/] },
  search: { apiPath: '/search', link: '/search', interact: (page) => page.getByLabel('Search Twirl').fill('coat') },
  inbox: { apiPath: '/notifications', link: '/alerts' },
  shop: { apiPath: '/products', tab: 'Shop' },
  product: { apiPath: '/products/*', link: `/products/${RECORD_ID}` },
  drops: { apiPath: '/drops', link: '/drops' },
  cart: { apiPath: '/cart', link: '/cart' },
  orders: { apiPath: '/orders', link: '/orders' },
  order: { apiPath: '/orders/*', link: `/orders/${RECORD_ID}` },
  earnings: { apiPath: '/earnings', link: '/earnings' },
  studio: { apiPath: '/avatars', tab: 'Try-On' },
  picker: { apiPath: '/products', tab: 'Try-On', buttons: ['Add top'] },
  history: { apiPath: '/tryon', tab: 'Try-On', buttons: ['Try-on history'] },
  avatars: { apiPath: '/avatars', tab: 'Profile', buttons: ['Avatars'] },
  wardrobe: { apiPath: '/wardrobe', tab: 'Wardrobe' },
  outfits: { apiPath: '/outfits', tab: 'Wardrobe', buttons: ['Outfits'] },
  calendar: { apiPath: '/outfits', tab: 'Wardrobe', buttons: ['Calendar'] },
  'own-profile': { apiPath: '/users/*/looks', tab: 'Profile' },
  profile: { apiPath: '/users/noor', link: '/users/noor' },
  follows: { apiPath: '/users/*/following', tab: 'Profile', buttons: [/Following$/] },
  'follow-requests': { apiPath: '/me/follow-requests', link: '/follow-requests' },
  folders: { apiPath: '/folders', link: '/folders' },
  folder: { apiPath: '/folders/*', link: `/folders/${RECORD_ID}` },
  invitation: { apiPath: '/invites/*', link: `/invites/${RECORD_ID}` },
  blocked: { apiPath: '/me/blocks', link: '/settings', buttons: ['Blocked accounts'] },
  export: { apiPath: '/me/export', link: '/my-data' },
  deletion: { apiPath: '/me/deletion', link: '/settings', buttons: ['Delete account'] },
};

for (const [name, { apiPath, link, tab, buttons = [], interact }] of Object.entries(SCREEN_CASES)) {
  test(`loading, error and offline states of ${name}`, async ({ page }) => {
    // Every screen shows the same error and offline text, so one capture with large text suffices.
    const options = { includesLargeText: name === 'cart' };
    await stubOfflineIllustration(page);
    const failRequests = await suspendApiRequests(page, apiPath);
    // The feed beneath another screen would otherwise load all of its images.
    if (link || tab) await suspendApiRequests(page, '/feed');
    await openApp(page, await getAccount('ines@example.com'), link);
    if (tab) await openTab(page, tab);
    for (const button of buttons) await getButton(page, button).first().click();
    await interact?.(page);
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    await captureScreen(page, `state-${name}-loading`, options);

    failRequests();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `state-${name}-error`, options);

    const failRetries = await suspendApiRequests(page, apiPath);
    await getButton(page, 'Retry').click();
    await setOffline(page, true);
    failRetries();
    await page.getByRole('heading', { name: "You're offline" }).waitFor();
    await captureScreen(page, `state-${name}-offline`, options);
  });
}
