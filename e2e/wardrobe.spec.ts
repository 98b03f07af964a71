import type { Page } from '@playwright/test';

import { type Account, expect, getButton, openApp, openTab, setOffline, test } from './support';
import {
  createScannedGarment,
  openCalendar,
  photographGarment,
  planOutfit,
  startAdding,
  waitForOutfit,
} from './support/wardrobe';

const NOW = new Date('2027-05-12T12:00:00');
const TOMORROW = 'Thursday 13 May';

/** Opens the calendar of a wardrobe with one garment, goes offline, and saves an outfit for tomorrow. */
async function planOutfitOffline(page: Page, account: Account) {
  await createScannedGarment(account, 'Linen shirt');
  await page.clock.setSystemTime(NOW);
  await openApp(page, account);
  await openTab(page, 'Wardrobe');
  await getButton(page, 'Linen shirt').waitFor();
  await getButton(page, 'Calendar').click();
  await getButton(page, TOMORROW).waitFor();
  await setOffline(page, true);
  await planOutfit(page, { day: TOMORROW, garmentName: 'Linen shirt', name: 'Picnic' });
  await getButton(page, "You're offline. 1 change waiting.").waitFor();
}

test('a photographed red jacket is detected and saved under Outerwear', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Wardrobe');

  await photographGarment(page, 'products/jacket_red.svg');

  await expect(getButton(page, 'Category: Outerwear')).toBeVisible({ timeout: 60_000 });
  await expect(getButton(page, 'Colour: Red')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Outerwear' })).toBeVisible();
  await expect(getButton(page, 'Red outerwear')).toBeVisible();
});

test('an unknown barcode switches to photo capture with a notice', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Wardrobe');
  await startAdding(page, 'Scan a barcode');

  await page.getByLabel('Fake barcode').fill('4006381333931');
  await page.keyboard.press('Enter');

  await expect(page.getByText("We don't know that barcode. Take a photo instead.")).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('an outfit added to tomorrow offline syncs to another device', async ({ page, account, openSecondDevice }) => {
  await planOutfitOffline(page, account);

  await setOffline(page, false);

  await waitForOutfit(account, { name: 'Picnic' });
  const secondDevice = await openSecondDevice(account);
  await openCalendar(secondDevice);
  await expect(getButton(secondDevice, `${TOMORROW}, Picnic`)).toBeVisible();
});

test('an outfit created and renamed offline syncs after a restart', async ({ page, account, openSecondDevice }) => {
  await planOutfitOffline(page, account);
  await getButton(page, `${TOMORROW}, Picnic`).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Beach');
  await getButton(page, 'Save outfit').click();
  await getButton(page, `${TOMORROW}, Beach`).waitFor();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');

  await waitForOutfit(account, { name: 'Beach' });
  const secondDevice = await openSecondDevice(account);
  await openCalendar(secondDevice);
  await expect(getButton(secondDevice, `${TOMORROW}, Beach`)).toBeVisible();
});

test('a garment photographed offline is uploaded and detected after reconnecting', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Wardrobe');
  await page.getByText('Your wardrobe is empty').waitFor();
  await setOffline(page, true);
  await photographGarment(page, 'products/jacket_red.svg');
  await getButton(page, 'Category: Choose one').click();
  await page.getByRole('radio', { name: 'Outerwear' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Outerwear').waitFor();

  await setOffline(page, false);

  await expect(getButton(page, 'Red outerwear')).toBeVisible({ timeout: 60_000 });
});
