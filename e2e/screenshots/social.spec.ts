import type { Page } from '@playwright/test';

import {
  API_URL,
  captureScreen,
  createAccount,
  getAccount,
  getButton,
  openApp,
  openTab,
  setOffline,
  stubApiState,
  test,
} from '../support';
import { createSharedFolder } from '../support/folders';

async function pressAndCapture(page: Page, buttonName: string | RegExp, screenName: string) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, `social-${screenName}`);
}

const selectTab = (page: Page, name: string) => page.getByRole('tab', { name }).first().click();

test('onboarding', async ({ page }) => {
  await openApp(page, await getAccount());
  await page.getByLabel('Name', { exact: true }).fill(`Robin ${Date.now() % 100_000}`);
  await captureScreen(page, 'social-onboarding-1');
  await getButton(page, 'Continue').click();
  for (const name of ['Romantic', 'Boho', 'Minimalist']) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'social-onboarding-2');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Search brands').waitFor();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'social-onboarding-3');
  await pressAndCapture(page, 'Continue', 'onboarding-4');
  await pressAndCapture(page, 'Continue', 'onboarding-5');
});

test('profile and settings', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  await openTab(page, 'Profile');
  await captureScreen(page, 'social-profile');
  await pressAndCapture(page, /Following$/, 'profile-following');
  await pressAndCapture(page, 'noor', 'profile-other');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await pressAndCapture(page, 'Settings', 'settings');
  await pressAndCapture(page, 'Edit profile', 'settings-profile');
  await getButton(page, 'Back').click();
  await pressAndCapture(page, /^Who sees your wardrobe/, 'settings-visibility');
  await getButton(page, 'Close').click();
  await pressAndCapture(page, 'Sign out', 'settings-sign-out');
});

test('new profile', async ({ page, account }) => {
  const requester = await createAccount('Alexandra Wolkenstein-Rodrigues de Almeida');
  for (const { api } of [account, requester]) await api.patch('/me', { profileVisibility: 'followers' });
  await requester.api.put(`/users/${account.handle}/follow`);
  await openApp(page, account, `/invites/${(await createSharedFolder(requester)).folder.inviteCode}`);
  await getButton(page, 'Join folder').waitFor();
  await captureScreen(page, 'social-folder-invitation');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await captureScreen(page, 'social-profile-empty');
  await pressAndCapture(page, 'Folders', 'folders-empty');
  await getButton(page, 'Back').click();
  await pressAndCapture(page, '1 follow request', 'profile-requests');
  await pressAndCapture(page, requester.handle, 'profile-restricted');
});

test('folders', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'), '/folders');
  await getButton(page, 'Summer wedding').waitFor();
  await captureScreen(page, 'social-folders');
  await pressAndCapture(page, 'Summer wedding', 'folder');
  await pressAndCapture(page, /^Comments on/, 'folder-comments');
  await getButton(page, 'Back').click();
  await getButton(page, '3 members').click();
  await pressAndCapture(page, 'Invite', 'folder-members');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Look by/)
    .first()
    .click();
  await pressAndCapture(page, 'Saved to a folder', 'folder-save');
});

test('search', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'), '/search');
  const field = page.getByLabel('Search Twirl');
  for (const [tab, query] of Object.entries({ Looks: 'clasic', Users: 'mar', Products: 'jakcet', Hashtags: '#we' })) {
    await field.fill(query);
    await field.press('Enter');
    await selectTab(page, tab);
    await captureScreen(page, `social-search-${tab.toLowerCase()}`);
  }
  await field.fill('xylophone');
  await captureScreen(page, 'social-search-empty');
  await pressAndCapture(page, 'Clear search', 'search');
  await stubApiState(page, '/search', 'error');
  await field.fill('coat');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'social-search-error');
  await setOffline(page, true);
  await captureScreen(page, 'social-search-offline');
});

test('share page', async ({ page }) => {
  await page.goto(`${API_URL}/share/users/ines.wears`);
  await captureScreen(page, 'social-share-page');
});
