import { captureScreen, getButton, test } from '../support';

test('sign-in', async ({ page, account }) => {
  await page.goto('/');
  await getButton(page, 'Continue with email').waitFor();
  await captureScreen(page, 'auth-welcome');

  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill(account.email);
  await captureScreen(page, 'auth-email');

  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('402');
  await captureScreen(page, 'auth-code');

  await page.getByLabel('Six-digit code').fill('402917');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-code-error');
});
