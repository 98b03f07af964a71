import type { Page } from '@playwright/test';

import { createAccount, expect, getButton, getSharedText, openApp, openTab, pressDialogButton, test } from './support';
import { createSharedFolder } from './support/folders';

const getUpvoteButton = (page: Page) => page.getByRole('radio', { name: /^Vote for/ });

test('acceptance 10: two members upvote an item, and a repeat leaves two votes', async ({
  page,
  account,
  openSecondDevice,
}) => {
  const { folder, item } = await createSharedFolder(account);
  await openApp(page, account, `/folders/${folder.id}`);
  await getButton(page, 'Invite').click();
  await getButton(page, 'Copy link').click();
  await getButton(page, 'Close').click();
  const friendPage = await openSecondDevice(await createAccount(), new URL((await getSharedText(page))!).pathname);
  await getButton(friendPage, 'Join folder').click();

  await getUpvoteButton(page).click();
  await getUpvoteButton(friendPage).click();
  await expect(getUpvoteButton(page)).toHaveAccessibleName(/, 2 votes$/);
  await getUpvoteButton(friendPage).click();

  await expect(getUpvoteButton(friendPage)).toHaveAccessibleName(/, 2 votes$/);
  expect((await account.api.get(`/folder-items/${item.id}`)).data.upVotes).toBe(2);
});

test('a member who is removed loses the open folder at once', async ({ page, account }) => {
  const owner = await createAccount();
  const { folder } = await createSharedFolder(owner);
  await account.api.post(`/invites/${folder.inviteCode}`);
  await openApp(page, account, `/folders/${folder.id}`);
  await getUpvoteButton(page).waitFor();

  await owner.api.delete(`/folders/${folder.id}/members/${account.id}`);

  await expect(page.getByText("This folder isn't available")).toBeVisible();
});

test('a look found by search is saved to a new folder', async ({ page, account }) => {
  await openApp(page, account, '/search');
  await page.getByLabel('Search Twirl').fill('clasic');
  await page.getByRole('tab', { name: 'Looks' }).waitFor();
  await getButton(page, /^Look by/)
    .first()
    .click();

  await getButton(page, 'Save to a folder').click();
  await page.getByLabel('Folder name').fill('Office');
  await getButton(page, 'Create and save').click();

  await expect(getButton(page, 'Saved to a folder')).toBeVisible();
});

test('a profile link opened before sign-in opens after it', async ({ page, account }) => {
  await page.goto(`/share/users/${account.handle}`);

  await getButton(page, 'Test login: Marco').click();

  await expect(getButton(page, `Follow ${account.handle}`)).toBeVisible();
});

test('after signing out, the next user sees their own profile', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await getButton(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');

  await getButton(page, 'Test login: Marco').click();
  await openTab(page, 'Profile');

  await expect(page.getByRole('heading', { name: 'marco.b' })).toBeVisible();
});
