import type { FeedPage } from '@/api/generated/api.schemas';

import {
  captureDialog,
  captureScreen,
  captureSheet,
  expect,
  getAccount,
  getButton,
  openApp,
  pressAndCapture,
  scrollAndCapture,
  test,
} from '../support';
import { stubApiFields, stubApiResponse } from '../support/apiStubs';
import { addComposerPhotos, chooseTagProduct, LOOK_SAMPLE_PATH, tapComposerPhoto } from '../support/looks';

test('feed', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  await getButton(page, /^Look by/)
    .first()
    .waitFor();
  await captureScreen(page, 'looks-feed');
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Boho' }).click();
  await page.getByRole('checkbox', { name: 'Workout' }).click();
  await captureScreen(page, 'looks-feed-filters');
  await getButton(page, 'Show looks').click();
  await expect(page.getByText('No looks match')).toBeVisible();
  await captureScreen(page, 'looks-feed-empty');
  await page.getByRole('checkbox', { name: 'Workout' }).click();
  await scrollAndCapture(getButton(page, 'Browse the shop'), 'looks-feed-end');
});

test('look detail', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, /^Look by/)
    .first()
    .click();
  await expect(getButton(page, 'Try on this look')).toBeVisible();
  await captureScreen(page, 'looks-detail');
  await captureSheet(getButton(page, /^Tag: /).first(), 'looks-detail-tag');
  await captureSheet(getButton(page, 'More options'), 'looks-detail-options');
  await captureSheet(getButton(page, 'Shop this look'), 'looks-detail-sizes');
  await scrollAndCapture(page.getByRole('heading', { name: 'In this look' }), 'looks-detail-scrolled');
  await captureSheet(getButton(page, 'Save to a folder'), 'looks-detail-first-folder');
  await getButton(page, /^Comments/).click();
  await page.getByLabel('Add a comment').fill('Tried this on and I am sold.');
  await captureScreen(page, 'looks-comments');
  await getButton(page, 'Post comment').click();
  await pressAndCapture(getButton(page, `Options for ${account.handle}'s comment`), 'looks-comments-options');
  await pressAndCapture(getButton(page, 'Edit comment'), 'looks-comments-edit');
  await getButton(page, 'Back').click();
  await page.getByRole('link').first().click();
  await captureScreen(page, 'looks-hashtag');
});

test('video look', async ({ page, account }) => {
  const { data: feed } = await account.api.get<FeedPage>('/feed?limit=100');
  const results = feed.results.filter((look) => look.mediaType === 'video');
  await stubApiResponse(page, '/feed', { json: { results, nextCursor: null } });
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
  await captureSheet(getButton(page, 'Add photos or a video'), 'looks-composer-sources');
  await addComposerPhotos(page, LOOK_SAMPLE_PATH, 'looks/classic_2.svg');
  await tapComposerPhoto(page, 0.42, 0.4);
  await captureScreen(page, 'looks-composer-picker');
  await pressAndCapture(page.getByRole('tab', { name: 'My wardrobe' }), 'looks-composer-picker-empty');
  await page.getByRole('dialog').getByRole('tab', { name: 'Shop' }).click();
  await chooseTagProduct(page, 'trench');
  await captureScreen(page, 'looks-composer-tagged');
  await page.getByLabel('Caption').fill('First trench of the season.');
  await page.getByRole('checkbox', { name: 'Classic' }).click();
  await getButton(page, /^Who can see it/).click();
  await captureScreen(page, 'looks-composer-visibility');
  await page.getByRole('radio', { name: 'Followers' }).click();
  await stubApiResponse(page, '/looks', { status: 500 });
  await getButton(page, 'Post look').click();
  await expect(page.getByText('Your draft is still here.')).toBeVisible();
  await captureScreen(page, 'looks-composer-error');
  await captureDialog(getButton(page, 'Back'), 'looks-composer-discard');
  await page.unrouteAll();
  await getButton(page, 'Post look').click();
  await getButton(page, /Next photo/).click();
  await captureScreen(page, 'looks-detail-carousel');
  await captureSheet(getButton(page, 'More options'), 'looks-detail-own-options');
  await pressAndCapture(getButton(page, /^Comments/), 'looks-comments-empty');
});

test('own look that a moderator has hidden', async ({ page }) => {
  const account = await getAccount('ines@example.com');
  const [look] = (await account.api.get(`/users/${account.handle}/looks`)).data.results;
  await stubApiFields(page, '/looks/*', { status: 'hidden' });
  await openApp(page, account, `/looks/${look.id}`);
  await scrollAndCapture(page.getByRole('alert'), 'looks-detail-hidden');
  await getButton(page, 'More options').click();
  await pressAndCapture(getButton(page, 'Edit look'), 'looks-composer-edit');
  await getButton(page, 'Add a tag').click();
  await pressAndCapture(page.getByRole('tab', { name: 'My wardrobe' }), 'looks-composer-picker-wardrobe');
});
