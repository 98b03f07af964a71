import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, getButton, openApp, test } from './support';
import { MAIL_DIRECTORY } from './support/environment';

function readSignInCode(email: string) {
  const mails = readdirSync(MAIL_DIRECTORY).map((name) => readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8'));
  const code = mails.find((mail) => mail.includes(`To: ${email}`))?.match(/^Subject: .*\b(\d{6})\b/m)?.[1];
  if (!code) throw new Error(`no sign-in code for ${email} in ${MAIL_DIRECTORY}`);
  return code;
}

async function signInWithCode(page: Page, email: string) {
  await page.goto('/');
  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(readSignInCode(email));
}

test('the emailed code starts a session that survives a restart', async ({ page, account }) => {
  await signInWithCode(page, account.email);
  await page.getByTestId('tab-Feed').waitFor();

  await page.reload();

  await expect(page.getByTestId('tab-Feed')).toBeVisible();
});

test('revoking the token returns the app to the welcome screen', async ({ page, account }) => {
  await account.api.post('/auth/sign-out');

  await openApp(page, account);

  await expect(getButton(page, 'Continue with email')).toBeVisible();
});
