import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { format } from 'date-fns';

import type { Garment, Outfit } from '@/api/generated/api.schemas';

import {
  type Account,
  captureDialog,
  captureScreen,
  captureSheet,
  chooseFiles,
  denyPermission,
  getAccount,
  getButton,
  loadSampleImage,
  openApp,
  openTab,
  pressAndCapture,
  scrollAndCapture,
  setOffline,
  test,
} from '../support';
import { stubApiFields, stubApiResponse } from '../support/apiStubs';
import { photographGarment, startAdding } from '../support/wardrobe';

const LONG_PRESS = { delay: 900 };
const DETECTION_WAIT = { timeout: 90_000 };

async function openWardrobe(page: Page, account?: Account) {
  await openApp(page, account ?? (await getAccount('ines@example.com')));
  await openTab(page, 'Wardrobe');
}

/** Answers every poll of a detection with `pending`, until `page.unrouteAll()`. */
async function stubPendingDetection(page: Page) {
  const json = { status: 'pending', isDetecting: true, category: null, colour: null, season: null, brand: '' };
  await stubApiResponse(page, '/wardrobe/photos/*', { json });
}

test('garments', async ({ page }) => {
  const account = await getAccount('ines@example.com');
  const { results } = (await account.api.get('/wardrobe', { params: { limit: 100 } })).data;
  const { title } = results.find(({ category, wearCount }: Garment) => category === 'top' && wearCount > 0);
  await openWardrobe(page, account);
  await getButton(page, title).first().waitFor();
  await captureScreen(page, 'wardrobe-owned');
  await pressAndCapture(getButton(page, 'Add to wardrobe'), 'wardrobe-owned-menu');
  await getButton(page, 'Add to wardrobe').click();
  await getButton(page, title).first().click(LONG_PRESS);
  await captureScreen(page, 'wardrobe-owned-selection');
  await captureDialog(getButton(page, 'Delete'), 'wardrobe-owned-deletion');
  await getButton(page, 'Cancel selection').click();
  await getButton(page, 'Search pieces').click();
  await page.keyboard.type('velvet');
  await captureScreen(page, 'wardrobe-owned-no-match');
  await pressAndCapture(page.getByRole('tab', { name: 'Most/Least worn' }), 'wardrobe-worn');
  await pressAndCapture(page.getByRole('tab', { name: 'Missing' }), 'wardrobe-missing');
  await page.getByRole('tab', { name: 'Owned' }).click();
  await pressAndCapture(getButton(page, title).first(), 'wardrobe-garment');
  await scrollAndCapture(getButton(page, 'Add tag'), 'wardrobe-garment-details');
  await captureSheet(getButton(page, 'Add tag'), 'wardrobe-garment-tags');
  await captureSheet(getButton(page, /^Season:/), 'wardrobe-garment-season');
  await pressAndCapture(getButton(page, /^Colour:/), 'wardrobe-garment-colour');
  await page.getByRole('radio', { name: 'Multicolour' }).click();
  await pressAndCapture(getButton(page, /^Category:/), 'wardrobe-garment-category');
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
  await scrollAndCapture(getButton(page, 'Add tag'), 'wardrobe-add-invalid');
  await page.getByLabel('Price paid (€)').fill('');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add to wardrobe').click();
  await stubPendingDetection(page);
  await chooseFiles(getButton(page, 'Choose photos'), ...photos);
  await captureScreen(page, 'wardrobe-add-review-progress');
  await page.unrouteAll();
  await page.getByText('4 of 4 ready').waitFor(DETECTION_WAIT);
  await captureScreen(page, 'wardrobe-add-review');
  await pressAndCapture(getButton(page, 'Edit Red outerwear'), 'wardrobe-add-review-details');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save 4 pieces').click();

  await startAdding(page, 'Scan a barcode');
  await captureScreen(page, 'wardrobe-add-scanner');
  await page.getByLabel('Fake barcode').fill('4006381333931');
  await page.keyboard.press('Enter');
  await getButton(page, 'Take photo').waitFor();
  await captureScreen(page, 'wardrobe-add-scanner-unknown');
  await pressAndCapture(getButton(page, 'Close camera'), 'wardrobe-add-scanner-paused');
  await getButton(page, 'Back').click();
  await denyPermission(page, 'camera');
  await startAdding(page, 'Scan a barcode');
  await captureScreen(page, 'wardrobe-add-scanner-denied');
});

test('outfits', async ({ page }) => {
  await openWardrobe(page);
  await pressAndCapture(getButton(page, 'Outfits'), 'wardrobe-outfits');
  await pressAndCapture(getButton(page, 'Gallery day'), 'wardrobe-outfit');
  await page.mouse.move(100, 140);
  await page.mouse.down();
  await page.mouse.move(110, 180, { steps: 5 });
  await page.mouse.up();
  await pressAndCapture(getButton(page, 'Rotate'), 'wardrobe-outfit-selection');
  await scrollAndCapture(getButton(page, 'Pick a date'), 'wardrobe-outfit-dates');
  await captureSheet(getButton(page, 'Pick a date'), 'wardrobe-outfit-date-picker');
  await captureSheet(getButton(page, 'Plan: None'), 'wardrobe-outfit-plan');
  await captureSheet(getButton(page, 'Outfit options'), 'wardrobe-outfit-options');
  await pressAndCapture(getButton(page, 'Add pieces'), 'wardrobe-outfit-picker');
  await pressAndCapture(page.getByRole('tab', { name: 'From the shop' }), 'wardrobe-outfit-picker-shop');
});

test('calendar and plans', async ({ page }) => {
  await openWardrobe(page);
  await pressAndCapture(getButton(page, 'Calendar'), 'wardrobe-calendar');
  await scrollAndCapture(getButton(page, 'Client week'), 'wardrobe-calendar-plans');
  await pressAndCapture(getButton(page, 'Lisbon weekend'), 'wardrobe-plan');
  await pressAndCapture(page.getByRole('tab', { name: 'Packing list' }), 'wardrobe-plan-packing');
  await getButton(page, 'Back').click();
  await getButton(page, 'New plan').click();
  await pressAndCapture(getButton(page, 'Create plan'), 'wardrobe-plan-editor');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, 'Add an outfit for today'), 'wardrobe-outfit-new');
  await pressAndCapture(getButton(page, 'Suggest an outfit'), 'wardrobe-outfit-suggestion');
});

test('a day with one outfit', async ({ page }) => {
  await openWardrobe(page);
  await getButton(page, 'Calendar').click();
  await pressAndCapture(getButton(page, /, Gallery day/).first(), 'wardrobe-outfit-from-calendar');
});

test('a day with two outfits', async ({ page }) => {
  const account = await getAccount('ines@example.com');
  const outfits: Outfit[] = (await account.api.get('/outfits', { params: { limit: 2 } })).data.results;
  const results = outfits.map((outfit) => ({ ...outfit, dates: [format(new Date(), 'yyyy-MM-dd')] }));
  await stubApiFields(page, '/outfits', { results, nextCursor: null });
  await openWardrobe(page, account);
  await getButton(page, 'Calendar').click();
  await pressAndCapture(getButton(page, new RegExp(`^${format(new Date(), 'EEEE d MMMM')},`)), 'wardrobe-calendar-day');
  await getButton(page, 'Add another outfit').click();
  await pressAndCapture(getButton(page, 'Use a saved outfit'), 'wardrobe-outfit-choice');
});

test('empty states', async ({ page, account }) => {
  await openWardrobe(page, account);
  await captureScreen(page, 'wardrobe-state-empty');
  await pressAndCapture(page.getByRole('tab', { name: 'Missing' }), 'wardrobe-state-empty-missing');
  await pressAndCapture(getButton(page, 'Shop tops'), 'catalog-product-list');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, 'Outfits'), 'wardrobe-state-empty-outfits');
  await getButton(page, 'Back').click();
  await getButton(page, 'Calendar').click();
  await scrollAndCapture(getButton(page, 'New plan'), 'wardrobe-state-empty-calendar');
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
  await pressAndCapture(page.getByRole('tab', { name: 'Packing list' }), 'wardrobe-plan-packing-empty');
  await page.getByRole('tab', { name: 'Outfits' }).click();
  await setOffline(page, true);
  await getButton(page, 'Edit plan').click();
  await page.getByLabel('Plan name').fill("Ana and Maximiliano's wedding weekend in the Douro vineyards");
  await pressAndCapture(getButton(page, 'Save'), 'wardrobe-state-offline');
  await pressAndCapture(getButton(page, /change waiting/), 'wardrobe-state-offline-waiting');
  await account.api.delete(`/plans/${planId}`);
  await setOffline(page, false);
  await pressAndCapture(getButton(page, "1 change couldn't be saved"), 'wardrobe-state-rejected');
});
