import type { Page } from '@playwright/test';

import {
  API_URL,
  captureScreen,
  captureSheet,
  createAccount,
  getAccount,
  getButton,
  openApp,
  openTab,
  pressAndCapture,
  scrollAndCapture,
  test,
} from '../support';
import { createSharedFolder } from '../support/folders';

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
  await pressAndCapture(getButton(page, 'Continue'), 'social-onboarding-4');
  await pressAndCapture(getButton(page, 'Continue'), 'social-onboarding-5');
});

test('profile and settings', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  await openTab(page, 'Profile');
  await captureScreen(page, 'social-profile');
  await pressAndCapture(getButton(page, /Following$/), 'social-profile-following');
  await pressAndCapture(getButton(page, 'noor'), 'social-profile-other');
  await pressAndCapture(page.getByRole('tab', { name: 'Wardrobe' }), 'social-profile-other-wardrobe');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, 'Settings'), 'social-settings');
  await pressAndCapture(getButton(page, 'Edit profile'), 'social-settings-profile');
  await captureSheet(getButton(page, 'Change profile photo'), 'social-settings-photo');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, /^Price range/), 'social-settings-price');
  await getButton(page, 'Back').click();
  await captureSheet(getButton(page, /^Who sees your wardrobe/), 'social-settings-visibility');
  await scrollAndCapture(page.getByText('Back in stock'), 'social-settings-notifications');
  await pressAndCapture(getButton(page, 'Sign out'), 'social-settings-sign-out');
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
  await pressAndCapture(getButton(page, 'Folders'), 'social-folders-empty');
  await pressAndCapture(getButton(page, 'Create a folder'), 'social-folder-new');
  await page.getByLabel('Folder name').fill("Ana and Maximiliano's wedding weekend in the Douro vineyards");
  await pressAndCapture(getButton(page, 'Create folder'), 'social-folder-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, '0 Followers'), 'social-profile-followers-empty');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, '1 follow request'), 'social-profile-requests');
  await pressAndCapture(getButton(page, requester.handle), 'social-profile-restricted');
  await pressAndCapture(page.getByRole('tab', { name: 'Wardrobe' }), 'social-profile-private-wardrobe');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, `Accept ${requester.handle}`), 'social-profile-requests-empty');
});

test('folders', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'), '/folders');
  await getButton(page, 'Summer wedding').waitFor();
  await captureScreen(page, 'social-folders');
  await pressAndCapture(getButton(page, 'Summer wedding'), 'social-folder');
  await captureSheet(getButton(page, 'Folder options'), 'social-folder-options');
  await pressAndCapture(getButton(page, /^Comments on/).first(), 'social-folder-comments');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, '3 members'), 'social-folder-members');
  await captureSheet(getButton(page, 'Invite'), 'social-folder-invite');
  await getButton(page, 'Back').click();
  await getButton(page, /^Look by/)
    .first()
    .click();
  await pressAndCapture(getButton(page, 'Saved to a folder'), 'social-folder-save');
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
  await field.fill('noor');
  await selectTab(page, 'Looks');
  await captureScreen(page, 'social-search-other-tab');
  await pressAndCapture(getButton(page, 'Clear search'), 'social-search');
});

test('share page', async ({ page }) => {
  await page.goto(`${API_URL}/share/users/ines.wears`);
  await captureScreen(page, 'social-share-page');
});
