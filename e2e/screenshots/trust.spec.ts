import type { Page } from '@playwright/test';

import { captureDialog, captureScreen, getAccount, getButton, openApp, test } from '../support';

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

test('privacy notice', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Privacy notice');
  await captureScreen(page, 'trust-notice');
});

test('account deletion', async ({ page }) => {
  const creator = await getAccount('ines@example.com');
  await openApp(page, creator, '/settings');
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trust-settings');
  await pressButtons(page, 'Delete account');
  await captureScreen(page, 'trust-delete');
  await getButton(page, 'Download my data first').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trust-delete-scrolled');
  await pressButtons(page, 'Delete my account');
  await page.getByLabel('Username').fill(creator.handle);
  await captureScreen(page, 'trust-delete-confirmation');
});

test('data export', async ({ page, account }) => {
  await openApp(page, account, '/my-data');
  await getButton(page, 'Request my data').waitFor();
  await captureScreen(page, 'trust-export');
  await pressButtons(page, 'Request my data');
  await captureScreen(page, 'trust-export-preparing');
  await page.getByText('Your copy is ready').waitFor();
  await captureScreen(page, 'trust-export-ready');
});

test('report and block', async ({ page, account }) => {
  const blockedUser = await getAccount('jonas@example.com');
  const reportedUser = await getAccount('noor@example.com');
  await account.api.put(`/me/blocks/${blockedUser.handle}`);
  await openApp(page, account, `/users/${reportedUser.handle}`);
  await pressButtons(page, 'More options');
  await captureScreen(page, 'trust-options');
  await pressButtons(page, 'Report profile');
  await captureScreen(page, 'trust-report');
  await pressButtons(page, 'Spam or a scam');
  await captureScreen(page, 'trust-report-details');
  await pressButtons(page, 'Send report');
  await captureScreen(page, 'trust-report-sent');
  await captureDialog(getButton(page, /^Block /), 'trust-block');
  await page.goto('/settings');
  await pressButtons(page, 'Blocked accounts');
  await captureScreen(page, 'trust-blocked');
  await pressButtons(page, `Unblock ${blockedUser.handle}`);
  await captureScreen(page, 'trust-blocked-empty');
});
