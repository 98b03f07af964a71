import { readFile } from 'node:fs/promises';

import { createAccount, expect, getAccount, getButton, openApp, pressDialogButton, test } from './support';
import { postLook } from './support/looks';

test('the privacy notice can be read before sign-in', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Privacy notice').click();

  await expect(page.getByRole('heading', { name: 'Your rights' })).toBeVisible();
});

test('a requested copy of the data downloads as a ZIP file', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await getButton(page, 'Download my data').click();
  await getButton(page, 'Request my data').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Download (1 MB)').click()]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*profile\.json/s);
});

test('deleting the account signs out every device', async ({ page, account, openSecondDevice }) => {
  const secondPage = await openSecondDevice(await getAccount(account.email), '/settings');
  await openApp(page, account, '/settings');
  await getButton(page, 'Delete account').click();

  await getButton(page, 'Delete my account').click();
  await page.getByLabel('Username').fill(account.handle);
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await expect(getButton(secondPage, 'Continue with email')).toBeVisible();
});

test("a look's author can be reported, blocked and unblocked", async ({ page, account }) => {
  const author = await createAccount();
  const look = await postLook(author);
  await openApp(page, account, `/looks/${look.id}`);

  for (const name of ['More options', 'Report look', 'Spam or a scam', 'Send report', `Block ${author.handle}`]) {
    await getButton(page, name).click();
  }
  await pressDialogButton(page, 'Block');
  await expect(page.getByTestId('tab-Feed')).toBeVisible();
  await expect(account.api.get(`/looks/${look.id}`)).rejects.toMatchObject({ status: 404 });

  await page.goto('/settings');
  await getButton(page, 'Blocked accounts').click();
  await getButton(page, `Unblock ${author.handle}`).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});
