import type { Locator, Page } from '@playwright/test';

import type { Account } from './accounts';
import type { TestFile } from './server';

/** Loads the app at `path`, signed in to `account`. */
export async function openApp(page: Page, account: Account, path = '/') {
  // An empty page on the app's origin gives access to its localStorage.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate((session) => localStorage.setItem('secure:session.v1', JSON.stringify(session)), {
    token: account.token,
    userId: account.id,
  });
  await page.goto(path);
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, label: 'Feed' | 'Shop' | 'Try-On' | 'Wardrobe' | 'Profile') {
  await page.getByTestId(`tab-${label}`).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await getButton(page.getByTestId('confirm-dialog'), name).click();
}

/** Presses a control that opens the gallery, or the fake camera's shutter, and picks `files`. */
export async function chooseFiles(control: Locator, ...files: TestFile[]) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

export async function denyPermission(page: Page, permission: 'camera' | 'notifications') {
  await page.evaluate((name) => localStorage.setItem(`fake:${name}-permission`, 'denied'), permission);
}

/** Resolves to the last link or text that the app shared or copied. */
export function getSharedText(page: Page) {
  return page.evaluate(() => localStorage.getItem('fake:shared-text'));
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  // NetInfo listens for this event, which Chromium's emulation does not always send.
  await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
}
