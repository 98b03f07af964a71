import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, expect, getButton, openApp, test } from './support';
import { createScannedGarment, openCalendar, planOutfit, waitForOutfit } from './support/wardrobe';

async function openCalendarAt(page: Page, account: Account, timestamp: string) {
  await page.clock.setSystemTime(timestamp);
  await openApp(page, account);
  await openCalendar(page);
}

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
