import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, expect, getButton, openApp, openTab, setOffline, test } from './support';
import {
  createScannedGarment,
  openCalendar,
  photographGarment,
  planOutfit,
  saveNewOutfit,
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

async function openCalendarAt(page: Page, account: Account, timestamp: string) {
  await page.clock.setSystemTime(timestamp);
  await openApp(page, account);
  await openCalendar(page);
}

test('acceptance 2: a photographed red jacket is detected and saved under Outerwear', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Wardrobe');

  await photographGarment(page, 'products/jacket_red.svg');

  await expect(getButton(page, 'Category: Outerwear')).toBeVisible({ timeout: 60_000 });
  await expect(getButton(page, 'Colour: Red')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Outerwear' })).toBeVisible();
  await expect(getButton(page, 'Red outerwear')).toBeVisible();
});

test('acceptance 3: an unknown barcode switches to photo capture with a notice', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Wardrobe');
  await startAdding(page, 'Scan a barcode');

  await page.getByLabel('Fake barcode').fill('4006381333931');
  await page.keyboard.press('Enter');

  await expect(page.getByText("We don't know that barcode. Take a photo instead.")).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('acceptance 12: an outfit added to tomorrow offline syncs to another device', async ({
  page,
  account,
  openSecondDevice,
}) => {
  await planOutfitOffline(page, account);

  await setOffline(page, false);

  await waitForOutfit(account, { name: 'Picnic' });
  const secondDevice = await openSecondDevice(account);
  await secondDevice.clock.setSystemTime(NOW);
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
  await secondDevice.clock.setSystemTime(NOW);
  await openCalendar(secondDevice);
  await expect(getButton(secondDevice, `${TOMORROW}, Beach`)).toBeVisible();
});

test('a day with one outfit takes a second one', async ({ page, account }) => {
  await planOutfitOffline(page, account);
  await getButton(page, `${TOMORROW}, Picnic`).click();

  await getButton(page, 'Add another outfit').click();
  await saveNewOutfit(page, { garmentName: 'Linen shirt', name: 'Dinner' });

  await expect(getButton(page, `${TOMORROW}, Dinner, Picnic`)).toBeVisible();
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

test.describe(() => {
  test.use({ timezoneId: 'Australia/Brisbane' });

  test('13 May planned in Brisbane is 13 May in Los Angeles', async ({ page, account, browser }) => {
    await createScannedGarment(account, 'Linen shirt');
    await openCalendarAt(page, account, '2027-05-10T00:00:00Z');
    await planOutfit(page, { day: 'Thursday 13 May', garmentName: 'Linen shirt', name: 'Picnic' });
    await waitForOutfit(account, { name: 'Picnic' });
    const secondDevice = await browser.newPage({ timezoneId: 'America/Los_Angeles' });

    await openCalendarAt(secondDevice, account, '2027-05-10T00:00:00Z');

    await expect(getButton(secondDevice, 'Thursday 13 May, Picnic')).toBeVisible();
    await secondDevice.close();
  });
});

test.describe(() => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a trip across the end of summer time in Berlin has four distinct days', async ({ page, account }) => {
    await account.api.post('/plans', {
      id: randomUUID(),
      kind: 'trip',
      title: 'Berlin',
      startDate: '2027-10-30',
      endDate: '2027-11-02',
    });
    await openCalendarAt(page, account, '2027-10-20T12:00:00Z');

    await getButton(page, 'Berlin').click();

    await expect(page.getByRole('heading', { name: /day \d/ })).toHaveText([
      'Saturday 30 October',
      'Sunday 31 October',
      'Monday 1 November',
      'Tuesday 2 November',
    ]);
  });
});

test.describe(() => {
  test.use({ timezoneId: 'Pacific/Tongatapu' });

  test('an outfit marked worn at 00:30 in UTC+13 gets the local date', async ({ page, account }) => {
    await account.api.post('/outfits', {
      id: randomUUID(),
      name: 'Party',
      itemRefs: [],
      dates: ['2026-01-14', '2026-01-15'],
    });
    await openCalendarAt(page, account, '2026-01-15T00:30:00+13:00');

    await getButton(page, 'Mark Party as worn').click();

    await waitForOutfit(account, { wornDates: ['2026-01-15'] });
  });
});
