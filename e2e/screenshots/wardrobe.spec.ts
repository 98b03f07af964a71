import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Garment } from '@/api/generated/api.schemas';

import {
  type Account,
  captureScreen,
  chooseFiles,
  denyPermission,
  getAccount,
  getButton,
  loadSampleImage,
  openApp,
  openTab,
  setOffline,
  stubApiState,
  test,
} from '../support';
import { photographGarment, startAdding } from '../support/wardrobe';

const LONG_PRESS = { delay: 900 };
const DETECTION_WAIT = { timeout: 90_000 };

async function openWardrobe(page: Page, account?: Account) {
  await openApp(page, account ?? (await getAccount('ines@example.com')));
  await openTab(page, 'Wardrobe');
}

async function pressAndCapture(control: Locator, name: string) {
  await control.click();
  await captureScreen(control.page(), `wardrobe-${name}`);
}

async function scrollAndCapture(target: Locator, name: string) {
  await target.evaluate((element) => element.scrollIntoView());
  await captureScreen(target.page(), `wardrobe-${name}`);
}

/** Answers every poll of a detection with `pending`, until `page.unrouteAll()`. */
async function stubPendingDetection(page: Page) {
  const json = { status: 'pending', category: null, colour: null, season: null, brand: '' };
  await page.route('**/wardrobe/photos/*', (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

test('garments', async ({ page }) => {
  const account = await getAccount('ines@example.com');
  const { results } = (await account.api.get('/wardrobe', { params: { limit: 100 } })).data;
  const { title } = results.find(({ category, wearCount }: Garment) => category === 'top' && wearCount > 0);
  await openWardrobe(page, account);
  await getButton(page, title).first().waitFor();
  await captureScreen(page, 'wardrobe-owned');
  await pressAndCapture(getButton(page, 'Add to wardrobe'), 'owned-menu');
  await getButton(page, 'Add to wardrobe').click();
  await getButton(page, title).first().click(LONG_PRESS);
  await captureScreen(page, 'wardrobe-owned-selection');
  await getButton(page, 'Cancel selection').click();
  await getButton(page, 'Search pieces').click();
  await page.keyboard.type('velvet');
  await captureScreen(page, 'wardrobe-owned-no-match');
  await pressAndCapture(page.getByRole('tab', { name: 'Most/Least worn' }), 'worn');
  await pressAndCapture(page.getByRole('tab', { name: 'Missing' }), 'missing');
  await page.getByRole('tab', { name: 'Owned' }).click();
  await pressAndCapture(getButton(page, title).first(), 'garment');
  await scrollAndCapture(getButton(page, 'Add tag'), 'garment-details');
  await pressAndCapture(getButton(page, 'Add tag'), 'garment-tags');
  await getButton(page, 'Close').click();
  await pressAndCapture(getButton(page, /^Colour:/), 'garment-colour');
  await page.getByRole('radio', { name: 'Multicolour' }).click();
  await pressAndCapture(getButton(page, /^Category:/), 'garment-category');
});

test('adding garments', async ({ page, account }) => {
  const photos = await Promise.all(
    ['jacket_red', 'jeans_blue', 'dress_floral', 'trainers_white'].map((name) =>
      loadSampleImage(`products/${name}.svg`),
    ),
  );
  await openWardrobe(page, account);
  await stubPendingDetection(page);
  await photographGarment(page, 'products/jacket_red.svg');
  await captureScreen(page, 'wardrobe-add-detecting');
  await page.unrouteAll();
  await getButton(page, 'Colour: Red').waitFor(DETECTION_WAIT);
  await captureScreen(page, 'wardrobe-add');
  await getButton(page, 'Tips for a clean cut-out').click();
  await page.getByLabel('Price paid (€)').fill('12.345');
  await getButton(page, 'Save').click();
  await scrollAndCapture(getButton(page, 'Add tag'), 'add-invalid');
  await page.getByLabel('Price paid (€)').fill('');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add to wardrobe').click();
  await stubPendingDetection(page);
  await chooseFiles(getButton(page, 'Choose photos'), ...photos);
  await captureScreen(page, 'wardrobe-add-review-progress');
  await page.unrouteAll();
  await page.getByText('4 of 4 ready').waitFor(DETECTION_WAIT);
  await captureScreen(page, 'wardrobe-add-review');
  await pressAndCapture(getButton(page, 'Edit Red outerwear'), 'add-review-details');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save 4 pieces').click();

  await startAdding(page, 'Scan a barcode');
  await captureScreen(page, 'wardrobe-add-scanner');
  await page.getByLabel('Fake barcode').fill('4006381333931');
  await page.keyboard.press('Enter');
  await getButton(page, 'Take photo').waitFor();
  await captureScreen(page, 'wardrobe-add-scanner-unknown');
  await pressAndCapture(getButton(page, 'Close camera'), 'add-scanner-paused');
  await getButton(page, 'Back').click();
  await denyPermission(page, 'camera');
  await startAdding(page, 'Scan a barcode');
  await captureScreen(page, 'wardrobe-add-scanner-denied');
});

test('outfits', async ({ page }) => {
  await openWardrobe(page);
  await pressAndCapture(getButton(page, 'Outfits'), 'outfits');
  await pressAndCapture(getButton(page, 'Gallery day'), 'outfit');
  await page.mouse.move(100, 140);
  await page.mouse.down();
  await page.mouse.move(110, 180, { steps: 5 });
  await page.mouse.up();
  await pressAndCapture(getButton(page, 'Rotate'), 'outfit-selection');
  await scrollAndCapture(getButton(page, 'Pick a date'), 'outfit-dates');
  await pressAndCapture(getButton(page, 'Plan: None'), 'outfit-plan');
  await getButton(page, 'Close').click();
  await pressAndCapture(getButton(page, 'Outfit options'), 'outfit-options');
  await getButton(page, 'Close').click();
  await pressAndCapture(getButton(page, 'Add pieces'), 'outfit-picker');
  await pressAndCapture(page.getByRole('tab', { name: 'From the shop' }), 'outfit-picker-shop');
});

test('calendar and plans', async ({ page }) => {
  await openWardrobe(page);
  await pressAndCapture(getButton(page, 'Calendar'), 'calendar');
  await scrollAndCapture(getButton(page, 'Client week'), 'calendar-plans');
  await pressAndCapture(getButton(page, 'Lisbon weekend'), 'plan');
  await pressAndCapture(page.getByRole('tab', { name: 'Packing list' }), 'plan-packing');
  await getButton(page, 'Back').click();
  await getButton(page, 'New plan').click();
  await pressAndCapture(getButton(page, 'Create plan'), 'plan-editor');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, 'Add an outfit for today'), 'outfit-new');
  await pressAndCapture(getButton(page, 'Suggest an outfit'), 'outfit-suggestion');
});

test('loading, error and empty states', async ({ page, account }) => {
  for (const state of ['loading', 'error'] as const) {
    await stubApiState(page, '/wardrobe', state);
    await openWardrobe(page, account);
    if (state === 'error') await page.getByRole('heading', { name: "We couldn't load this" }).waitFor();
    await captureScreen(page, `wardrobe-state-${state}`);
    await page.unrouteAll();
  }
  await pressAndCapture(getButton(page, 'Retry'), 'state-empty');
  await pressAndCapture(page.getByRole('tab', { name: 'Missing' }), 'state-empty-missing');
  await pressAndCapture(getButton(page, 'Outfits'), 'state-empty-outfits');
  await getButton(page, 'Back').click();
  await getButton(page, 'Calendar').click();
  await scrollAndCapture(getButton(page, 'New plan'), 'state-empty-calendar');
});

test('offline edits', async ({ page, account }) => {
  const planId = randomUUID();
  await account.api.post('/plans', {
    id: planId,
    kind: 'event',
    title: 'Wedding',
    startDate: '2040-05-13',
    endDate: '2040-05-14',
  });
  await openWardrobe(page, account);
  await getButton(page, 'Calendar').click();
  await getButton(page, 'Wedding').click();
  await setOffline(page, true);
  await getButton(page, 'Edit plan').click();
  await page.getByLabel('Plan name').fill("Ana and Maximiliano's wedding weekend in the Douro vineyards");
  await pressAndCapture(getButton(page, 'Save'), 'state-offline');
  await pressAndCapture(getButton(page, /change waiting/), 'state-offline-waiting');
  await account.api.delete(`/plans/${planId}`);
  await setOffline(page, false);
  await pressAndCapture(getButton(page, "1 change couldn't be saved"), 'state-rejected');
});
