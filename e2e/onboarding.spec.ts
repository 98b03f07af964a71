import type { Page } from '@playwright/test';

import type { FeedPage } from '@/api/generated/api.schemas';

import { chooseFiles, expect, getAccount, getButton, loadSampleImage, openApp, SMALL_VIEWPORT, test } from './support';
import { createSharedFolder } from './support/folders';
import { JOB_TIMEOUT_MS } from './support/tryOn';

const CHOSEN_STYLES = ['boho', 'sporty', 'romantic'];

async function submitStep(page: Page, nextHeading: string) {
  await getButton(page, 'Continue').click();
  await page.getByRole('heading', { name: nextHeading }).waitFor();
}

async function submitName(page: Page) {
  await page.getByLabel('Name', { exact: true }).fill(`Robin ${Date.now()}`);
  await submitStep(page, "What's your style?");
}

async function advanceToAvatarStep(page: Page) {
  await submitName(page);
  for (const style of CHOSEN_STYLES) await page.getByRole('checkbox', { name: style }).click();
  await submitStep(page, 'Any favourite brands?');
  await submitStep(page, 'What do you usually spend?');
  await submitStep(page, 'See clothes on you');
}

test('acceptance 1: a new account reaches a feed of its chosen styles', async ({ page }) => {
  const photo = await loadSampleImage('people/figure_1.svg');
  await openApp(page, await getAccount());
  await advanceToAvatarStep(page);
  await getButton(page, 'Add a photo').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), photo);
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  const feedResponse = page.waitForResponse(/\/feed\?/, { timeout: JOB_TIMEOUT_MS });

  await getButton(page, 'Save avatar').click();

  const { results }: FeedPage = await (await feedResponse).json();
  await expect(getButton(page, /^Look by/).first()).toBeVisible();
  expect(CHOSEN_STYLES).toEqual(expect.arrayContaining(results.map((look) => look.style)));
});

test('saving an avatar without consent brings the checkbox into view on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openApp(page, await getAccount());
  await advanceToAvatarStep(page);
  await getButton(page, 'Add a photo').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), await loadSampleImage('people/figure_1.svg'));

  await getButton(page, 'Save avatar').click();

  await expect(page.getByRole('checkbox', { name: /^I agree/ })).toBeInViewport({ ratio: 1 });
});

test('onboarding resumes at the same step after a restart', async ({ page }) => {
  await openApp(page, await getAccount());
  await submitName(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: "What's your style?" })).toBeVisible();
});

test('a link opened before sign-in opens after a restart and onboarding', async ({ page, account }) => {
  const { folder } = await createSharedFolder(account);
  await page.goto(`/share/invites/${folder.inviteCode}`);
  await getButton(page, 'Continue with email').waitFor();
  await page.goto('/');

  await getButton(page, 'Test login: New').click();
  await advanceToAvatarStep(page);
  await getButton(page, 'Not now').click();

  await expect(page.getByRole('heading', { name: 'Summer wedding' })).toBeVisible();
});
