import type { Page } from '@playwright/test';

import type { FeedPage } from '@/api/generated/api.schemas';

import { captureScreen, expect, getAccount, getButton, openApp, setOffline, stubApiState, test } from '../support';
import { addComposerPhotos, chooseTagProduct, LOOK_SAMPLE_PATH, tapComposerPhoto } from '../support/looks';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

test('feed', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  await expect(getButton(page, /^Look by/).first()).toBeVisible();
  await captureScreen(page, 'looks-feed');
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Boho' }).click();
  await page.getByRole('checkbox', { name: 'Workout' }).click();
  await captureScreen(page, 'looks-feed-filters');
  await getButton(page, 'Show looks').click();
  await expect(page.getByText('No looks match')).toBeVisible();
  await captureScreen(page, 'looks-feed-empty');
  await stubApiState(page, '/feed', 'loading');
  await page.getByRole('radio', { name: 'Trending' }).click();
  await captureScreen(page, 'looks-feed-loading');
  await stubApiState(page, '/feed', 'error');
  await page.getByRole('radio', { name: 'Newest' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'looks-feed-error');
  await setOffline(page, true);
  await getButton(page, 'Clear').click();
  await captureScreen(page, 'looks-feed-offline');
});

test('look detail', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, /^Look by/)
    .first()
    .click();
  await expect(getButton(page, 'Try on this look')).toBeVisible();
  await captureScreen(page, 'looks-detail');
  await getButton(page, /^Tag: /)
    .first()
    .click();
  await captureScreen(page, 'looks-detail-tag');
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await captureScreen(page, 'looks-detail-options');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await scrollDown(page, 440);
  await captureScreen(page, 'looks-detail-scrolled');
  await getButton(page, /^Comments/).click();
  await page.getByLabel('Add a comment').fill('Tried this on and I am sold.');
  await captureScreen(page, 'looks-comments');
  await getButton(page, 'Back').click();
  await page.getByRole('link').first().click();
  await captureScreen(page, 'looks-hashtag');
});

test('video look', async ({ page, account }) => {
  const { data: feed } = await account.api.get<FeedPage>('/feed?limit=100');
  const results = feed.results.filter((look) => look.mediaType === 'video');
  await page.route('**/feed?*', (route) => route.fulfill({ json: { results, nextCursor: null } }));
  await openApp(page, account);
  await getButton(page, /^Look by/)
    .first()
    .click();
  await expect(getButton(page, 'Turn sound on')).toBeVisible();
  await captureScreen(page, 'looks-detail-video');
});

test('composer', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'New look').click();
  await captureScreen(page, 'looks-composer-empty');
  await addComposerPhotos(page, LOOK_SAMPLE_PATH, 'looks/classic_2.svg');
  await tapComposerPhoto(page, 0.42, 0.4);
  await captureScreen(page, 'looks-composer-picker');
  await chooseTagProduct(page, 'trench');
  await captureScreen(page, 'looks-composer-tagged');
  await page.getByLabel('Caption').fill('First trench of the season.');
  await page.getByRole('checkbox', { name: 'Classic' }).click();
  await getButton(page, /^Who can see it/).click();
  await captureScreen(page, 'looks-composer-visibility');
  await page.getByRole('radio', { name: 'Followers' }).click();
  await stubApiState(page, '/looks', 'error');
  await getButton(page, 'Post look').click();
  await expect(page.getByText('Your draft is still here.')).toBeVisible();
  await captureScreen(page, 'looks-composer-error');
  await page.unrouteAll();
  await getButton(page, 'Post look').click();
  await getButton(page, /Next photo/).click();
  await captureScreen(page, 'looks-detail-carousel');
});
