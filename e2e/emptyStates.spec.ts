import { expect, getButton, openApp, SMALL_VIEWPORT, test } from './support';

test.use({ viewport: SMALL_VIEWPORT });

test("an empty state's action is in view below a tall header on a small phone", async ({ page, account }) => {
  await openApp(page, account, '/earnings');

  await expect(getButton(page, 'Post a look')).toBeInViewport({ ratio: 1 });
});
