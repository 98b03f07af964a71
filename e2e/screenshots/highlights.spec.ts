import { captureScreen, getAccount, getButton, openApp, openTab, test } from '../support';
import { getResultImage, JOB_TIMEOUT_MS } from '../support/tryOn';

// docs/images/screens.webp shows these captures.
test('from a look to a try-on', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  const lookCard = getButton(page, /^Look by giulia/).first();
  await lookCard.waitFor();
  await captureScreen(page, 'highlights-feed');

  await lookCard.click();
  await getButton(page, 'Try on this look').waitFor();
  await captureScreen(page, 'highlights-look');

  await getButton(page, 'Try on this look').click();
  await getButton(page, 'Generate').waitFor();
  await page.getByRole('tab', { name: 'Background' }).click();
  await page.getByRole('radio', { name: 'Terrace' }).click();
  await captureScreen(page, 'highlights-studio');

  await getButton(page, 'Generate').click();
  await getResultImage(page).waitFor({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, 'highlights-result');

  await getButton(page, 'Back').click();
  await openTab(page, 'Wardrobe');
  await page.getByRole('radio', { name: /^Tops/ }).waitFor();
  await captureScreen(page, 'highlights-wardrobe');

  await openTab(page, 'Shop');
  await captureScreen(page, 'highlights-shop');
});
